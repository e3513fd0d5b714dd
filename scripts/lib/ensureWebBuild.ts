import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { globSync } from 'tinyglobby';
import { finishWebBuild } from './finishWebBuild';
import { APP_DIR, CACHE_DIR, ROOT } from './paths';
import { finished, launchExpo } from './run';

const BUILDS_DIR = path.join(CACHE_DIR, 'web');
const CURRENT_LINK = path.join(APP_DIR, 'dist');
const KEEP_OLD_BUILDS_MS = 60 * 60 * 1000;
const SOURCES = [
  'package-lock.json',
  'packages/*/src/**',
  'apps/mobile/*.{js,json,ts}',
  'apps/mobile/{app,assets,components,config,constants,lib,public,web}/**',
  'scripts/lib/**',
];

/**
 * Gives a folder with the web app built from the current sources, and links apps/mobile/dist to
 * it. A finished folder never changes, so a running server or test can keep using it.
 */
export async function ensureWebBuild(): Promise<string> {
  fs.mkdirSync(BUILDS_DIR, { recursive: true });
  const wanted = buildDirForSources();
  if (isBuilt(wanted) && isCurrent(wanted)) return wanted;

  const askedAt = Date.now();
  const release = await lockfile.lock(BUILDS_DIR, {
    stale: 20_000,
    retries: { forever: true, minTimeout: 250, maxTimeout: 250 },
  });
  try {
    // A build that began while this caller waited already holds this caller's changes.
    const dir = builds().find((build) => startedAt(build) > askedAt) ?? buildDirForSources();
    if (!isBuilt(dir)) await buildInto(dir);
    makeCurrent(dir);
    removeOldBuilds();
    return dir;
  } finally {
    await release();
  }
}

function buildDirForSources(): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: ROOT }).sort()) {
    const stats = fs.statSync(path.join(ROOT, file), { throwIfNoEntry: false });
    hash.update(`${file} ${stats?.size} ${stats?.mtimeMs}\n`);
  }
  return path.join(BUILDS_DIR, hash.digest('hex').slice(0, 16));
}

async function buildInto(dir: string): Promise<void> {
  console.error('Building the web app…');
  const start = new Date();
  const unfinished = path.join(CACHE_DIR, 'web-unfinished');
  await finished(
    launchExpo(['export', '--platform', 'web', '--output-dir', unfinished], {
      stdio: 'pipe',
      // The web app always talks to the server that it came from.
      env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', NODE_ENV: 'production' },
    }),
  );
  await finishWebBuild(unfinished);
  fs.renameSync(unfinished, dir);
  fs.utimesSync(dir, start, start);
}

function builds(): string[] {
  return fs.readdirSync(BUILDS_DIR).map((name) => path.join(BUILDS_DIR, name));
}

function startedAt(dir: string): number {
  return fs.statSync(dir).mtimeMs;
}

function isBuilt(dir: string): boolean {
  return fs.existsSync(dir);
}

function isCurrent(dir: string): boolean {
  return fs.existsSync(CURRENT_LINK) && fs.realpathSync(CURRENT_LINK) === fs.realpathSync(dir);
}

function makeCurrent(dir: string): void {
  fs.rmSync(CURRENT_LINK, { recursive: true, force: true });
  fs.symlinkSync(dir, CURRENT_LINK, 'junction');
}

function removeOldBuilds(): void {
  const newestFirst = builds().sort((a, b) => startedAt(b) - startedAt(a));
  for (const dir of newestFirst.slice(5)) {
    const isOld = Date.now() - startedAt(dir) > KEEP_OLD_BUILDS_MS;
    if (isOld && !isCurrent(dir)) fs.rmSync(dir, { recursive: true });
  }
}
