import fs from 'node:fs';
import path from 'node:path';
import { CACHE_DIR } from './paths';
import { finished, launchExpo } from './run';

const PLATFORMS = ['ios', 'android'];

/** Hermes' compiler has no build for Linux on Arm, so there the bundles stay JavaScript. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface PhoneExport {
  /** The bundle's file, by platform. */
  bundles: Record<string, string>;
  fonts: string[];
}

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

export async function exportForPhones(apiUrl: string): Promise<PhoneExport> {
  const dir = path.join(CACHE_DIR, 'phones');
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  await finished(
    launchExpo(['export', ...options, '--output-dir', dir], {
      stdio: 'pipe',
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    }),
  );

  const metadata: Metadata = JSON.parse(fs.readFileSync(path.join(dir, 'metadata.json'), 'utf8'));
  const exported = Object.entries(metadata.fileMetadata);
  const fonts = exported.flatMap(([, { assets }]) => assets.filter(({ ext }) => ext === 'ttf'));
  return {
    bundles: Object.fromEntries(
      exported.map(([name, { bundle }]) => [name, path.join(dir, bundle)]),
    ),
    fonts: [...new Set(fonts.map((font) => path.join(dir, font.path)))],
  };
}
