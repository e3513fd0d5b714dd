import { ensureBrowser } from '../../scripts/lib/ensureBrowser';
import { ensureWebBuild } from '../../scripts/lib/ensureWebBuild';
import { bundleTestBackend } from './bundleTestBackend';

export default async function globalSetup() {
  process.env.CHROME_PATH = await ensureBrowser();
  process.env.WEB_DIR ??= await ensureWebBuild();
  return bundleTestBackend();
}
