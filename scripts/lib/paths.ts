import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIR = path.join(ROOT, 'apps/mobile');
export const CACHE_DIR = path.join(ROOT, '.cache');
export const BACKEND_CLI = path.join(ROOT, 'backend/src/cli.ts');
