import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { PlainError } from './PlainError';
import { readSettings, type Settings } from './settings';

const HELP = `Chagok plans a home renovation. This command serves its API and its web app.

Usage
  chagok                   serve, keeping data in DATA_DIR or in PostgreSQL and S3
  chagok --demo            serve a sample plan, and store nothing
  chagok stand-in          serve from memory, with a clock that tests can move
  chagok backup <folder>   copy all rows and photos to a new folder, also while serving
  chagok restore <folder>  load a backup into empty storage
    --skip-missing-photos  even if some of its photo files are missing or cut short
  chagok --help | --version

Settings, from the environment
  PORT, HOST               where to listen (3000, 127.0.0.1)
  PUBLIC_URL               the address that users open
  DATA_DIR                 the folder for SQLite and photos (./data)
  DATABASE_URL             PostgreSQL in place of SQLite
  S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY
                           S3-compatible storage in place of the photo folder
  KAKAO_CLIENT_ID, KAKAO_CLIENT_SECRET, KAKAO_ADMIN_KEY, KAKAO_APP_ID
                           without them, sign-in is local to this machine
  KAKAO_AUTH_URL, KAKAO_API_URL, TRUST_PROXY, RATE_LIMIT_PER_MINUTE, LOG_LEVEL, WEB_DIR
                           see docs/running.md`;

function misuse(message: string): never {
  throw new PlainError(`${message}\nRun "chagok --help" for usage.`);
}

type Flag = 'help' | 'version' | 'demo' | 'skip-missing-photos';

function readArguments(): { words: string[] } & Partial<Record<Flag, boolean>> {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
        demo: { type: 'boolean' },
        'skip-missing-photos': { type: 'boolean' },
      },
    });
    return { ...values, words: positionals };
  } catch (error) {
    return misuse(`${(error as Error).message.split('. ')[0]}.`);
  }
}

/** The web build lies beside the bundled command, or in the app's folder in a checkout. */
function withWebDir(settings: Settings): Settings {
  const hasApp = (folder: string): boolean => existsSync(join(folder, 'index.html'));
  if (settings.webDir) {
    if (hasApp(settings.webDir)) return settings;
    throw new PlainError('WEB_DIR must be a folder that holds the web build, with its index.html.');
  }
  const webDir = ['web', '../../apps/mobile/dist']
    .map((path) => fileURLToPath(new URL(path, import.meta.url)))
    .find(hasApp);
  if (!webDir) console.error('The web app is not built, so only the API is served.');
  return { ...settings, webDir };
}

// Commands load on demand, so that help and a wrong setting are answered at once.
async function main(): Promise<void> {
  const { words, ...flags } = readArguments();
  if (flags.help) return console.log(HELP);
  if (flags.version) return console.log(version);

  const [command, ...rest] = words;
  if (flags.demo && command) misuse(`--demo does not go with "${command}".`);
  const skipMissingPhotos = flags['skip-missing-photos'];
  if (skipMissingPhotos && command !== 'restore')
    misuse('--skip-missing-photos goes with "restore".');
  if (command === 'backup' || command === 'restore') {
    const [folder, extra] = rest;
    if (!folder || extra) misuse(`"${command}" takes one folder.`);
    return (await import('./commands/backup'))[command](
      readSettings(process.env),
      resolve(folder),
      { skipMissingPhotos },
    );
  }
  if (command === undefined) {
    const settings = withWebDir(readSettings(process.env));
    return (await import('./commands/serve'))[flags.demo ? 'serveDemo' : 'serve'](settings);
  }
  if (command === 'stand-in' && rest.length === 0) {
    return (await import('./commands/serve')).serveStandIn(withWebDir(readSettings(process.env)));
  }
  misuse(`Unknown command "${words.join(' ')}".`);
}

main().catch((error: unknown) => {
  console.error(error instanceof PlainError ? error.message : error);
  process.exit(1);
});
