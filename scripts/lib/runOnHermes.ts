import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';
import { APP_DIR, CACHE_DIR, ROOT } from './paths';
import { finished, launch } from './run';

const BINARIES: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform} ${process.arch}`];

/** The package has no build for Linux on Arm. */
export const CAN_RUN_HERMES = binary !== undefined;

/** Babel is slow on a large object, and quick on a string. */
const jsonAsText: Plugin = {
  name: 'json-as-text',
  setup(bundler) {
    bundler.onLoad({ filter: /\.json$/ }, async (file) => {
      const text = JSON.stringify(await fs.readFile(file.path, 'utf8'));
      return { contents: `module.exports = JSON.parse(${text})` };
    });
  },
};

/**
 * Runs a program on the Hermes of `hermes-engine-cli`, and gives what it logged. That Hermes is
 * older than the app's, so the app's Babel preset lowers the syntax further.
 */
export async function runOnHermes(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2019',
    banner: { js: 'var console = { log: print };' },
    plugins: [jsonAsText],
  });
  const preset = createRequire(path.join(APP_DIR, 'package.json')).resolve('babel-preset-expo');
  const lowered = await transformAsync(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [
      [
        preset,
        {
          enableBabelRuntime: false,
          unstable_transformProfile: 'hermes-v0',
          worklets: false,
          reanimated: false,
        },
      ],
    ],
  });
  const script = path.join(CACHE_DIR, 'hermes', `${path.relative(ROOT, entry)}.js`);
  await fs.mkdir(path.dirname(script), { recursive: true });
  await fs.writeFile(script, lowered?.code ?? '');
  const hermes = path.join(ROOT, 'node_modules/hermes-engine-cli', binary ?? '');
  return finished(launch(hermes, ['-O', '-w', script], { stdio: 'pipe' }));
}
