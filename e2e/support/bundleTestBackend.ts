import fs from 'node:fs/promises';
import path from 'node:path';
import { bundleBackend } from '../../scripts/lib/bundleBackend';
import { BACKEND_CLI, CACHE_DIR, ROOT } from '../../scripts/lib/paths';

/** Each test starts a backend of its own, and a bundle starts several times faster. Gives its removal. */
export async function bundleTestBackend() {
  const dir = (process.env.TEST_BACKEND_DIR = path.join(CACHE_DIR, `backend-${process.pid}`));
  const shiftDate = path.join(ROOT, 'e2e/support/shiftBackendDate.ts');
  await bundleBackend({ cli: BACKEND_CLI, shiftDate }, dir);
  return () => fs.rm(dir, { recursive: true });
}
