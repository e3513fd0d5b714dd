import fs from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../package.json';
import { ensureWebBuild } from './lib/ensureWebBuild';
import { BACKEND_CLI, ROOT } from './lib/paths';

const dist = path.join(ROOT, 'dist');

await fs.rm(dist, { recursive: true, force: true });
await fs.cp(await ensureWebBuild(), path.join(dist, 'web'), { recursive: true });
await build({
  entryPoints: [BACKEND_CLI],
  outdir: dist,
  bundle: true,
  // The S3 and PostgreSQL clients stay in files of their own, read only when they are configured.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // Native modules cannot be bundled. They are the package's only dependencies.
  external: Object.keys(dependencies),
  // Bundled CommonJS libraries still `require` Node's own modules.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
});
