import { ensureWebBuild } from './lib/ensureWebBuild';
import { stopWithParent } from './lib/stopWithParent';

stopWithParent();
process.env.WEB_DIR = await ensureWebBuild();
// In this process, so that signals and the exit code are the backend's own.
await import('../backend/src/cli');
