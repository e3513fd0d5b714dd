import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { APP_DIR } from './paths';

/** Adds to Expo's export what a server needs: the service worker, and compressed copies. */
export async function finishWebBuild(dir: string): Promise<void> {
  await fs.rm(path.join(dir, 'metadata.json'));
  await addServiceWorker(dir);
  const compressible = await glob('**/*.{js,css,wasm,ttf}', { cwd: dir, absolute: true });
  await Promise.all(compressible.map(addGzipCopy));
}

async function addServiceWorker(dir: string): Promise<void> {
  const files = (await glob('**', { cwd: dir })).sort().map((file) => `/${file}`);
  const page = await fs.readFile(path.join(dir, 'index.html'));
  const id = createHash('sha256').update(page).update(files.join()).digest('hex').slice(0, 16);
  await build({
    entryPoints: [path.join(APP_DIR, 'web/serviceWorker.ts')],
    outfile: path.join(dir, 'sw.js'),
    format: 'iife',
    define: { BUILD: JSON.stringify({ id, files, routeRoots: await routeRoots() }) },
  });
}

/** The first path segment of each of the app's routes: `(app)/plan/[id].tsx` gives `plan`. */
async function routeRoots(): Promise<string[]> {
  const routes = await glob('**/*.tsx', { cwd: path.join(APP_DIR, 'app'), ignore: '**/[_+]*.tsx' });
  const roots = routes.map((route) => route.replace(/\(.*?\)\//g, '').split(/[/.]/)[0] ?? '');
  return [...new Set(roots.map((root) => (root === 'index' ? '' : root)))].sort();
}

async function addGzipCopy(file: string): Promise<void> {
  await fs.writeFile(
    `${file}.gz`,
    await promisify(zlib.gzip)(await fs.readFile(file), { level: 9 }),
  );
}
