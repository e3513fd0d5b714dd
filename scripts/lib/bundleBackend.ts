import { build } from 'esbuild';
import manifest from '../../package.json';

/** Writes each entry point into `outdir` under its name. */
export async function bundleBackend(
  entryPoints: Record<string, string>,
  outdir: string,
): Promise<void> {
  await build({
    entryPoints,
    outdir,
    bundle: true,
    // The S3 client and each command stay in files of their own, read only when they are used.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Native modules cannot be bundled. They are the package's only dependencies.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS libraries still `require` Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
}
