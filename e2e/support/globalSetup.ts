import fs from 'node:fs/promises';
import path from 'node:path';
import { bundleBackend } from '../../scripts/lib/bundleBackend';
import { ensureBrowser } from '../../scripts/lib/ensureBrowser';
import { ensureWebBuild } from '../../scripts/lib/ensureWebBuild';
import { BACKEND_CLI, CACHE_DIR, ROOT } from '../../scripts/lib/paths';

export default async function globalSetup() {
  process.env.CHROME_PATH = await ensureBrowser();
  process.env.WEB_DIR ??= await ensureWebBuild();

  // Each test starts a backend of its own, and a bundle starts several times faster.
  const dir = (process.env.TEST_BACKEND_DIR = path.join(CACHE_DIR, `backend-${process.pid}`));
  const shiftDate = path.join(ROOT, 'e2e/support/shiftBackendDate.ts');
  await bundleBackend({ cli: BACKEND_CLI, shiftDate }, dir);
  return () => fs.rm(dir, { recursive: true });
}
