import fs from 'node:fs/promises';
import path from 'node:path';
import { bundleBackend } from './lib/bundleBackend';
import { ensureWebBuild } from './lib/ensureWebBuild';
import { BACKEND_CLI, ROOT } from './lib/paths';

const dist = path.join(ROOT, 'dist');

await fs.rm(dist, { recursive: true, force: true });
await fs.cp(await ensureWebBuild(), path.join(dist, 'web'), { recursive: true });
await bundleBackend({ cli: BACKEND_CLI }, dist);
