// Installs the dependencies if they are missing or out of date, then runs the TypeScript script
// named by its first argument. It is JavaScript because it runs before anything is installed.
import { execSync } from 'node:child_process';
import fs from 'node:fs';

const root = new URL('..', import.meta.url);

function packagesIn(lockFile) {
  const file = new URL(lockFile, root);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')).packages : undefined;
}

/** Standard output stays clean, since `npm pack` prints the tarball's name there. */
function ensureInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isCurrent = Object.entries(packagesIn('package-lock.json')).every(
    ([name, { version, optional, devOptional }]) =>
      name === '' ||
      optional ||
      (installed?.[name] ? installed[name].version === version : devOptional),
  );
  if (isCurrent) return;
  console.error('Installing dependencies. The first time takes a few minutes…');
  execSync(
    `npm ${installed ? 'install' : 'ci'} --include=dev --global=false --dry-run=false --no-audit --no-fund`,
    {
      cwd: root,
      stdio: ['ignore', 2, 2],
    },
  );
}

/** npm calls `prepare` to pack and to install from git, but also after any install in a checkout. */
function wantsPackage() {
  const { env } = process;
  const isGlobal = env.npm_config_global === 'true';
  const isGitInstall = '_PACOTE_NO_PREPARE_' in env;
  if (isGlobal && isGitInstall && env.npm_config_install_links !== 'true') {
    // npm would report success, and leave only a link to a temporary folder that it has removed.
    console.error('To install globally from git, add --install-links to the npm command.');
    process.exit(1);
  }
  const isThisProject =
    fs.realpathSync(env.npm_config_local_prefix ?? '.') === fs.realpathSync(root);
  return (
    isGlobal || !isThisProject || ['pack', 'publish', 'run', 'run-script'].includes(env.npm_command)
  );
}

const [script] = process.argv.splice(2, 1);
if (script === 'build-package' && !wantsPackage()) process.exit();

ensureInstalled();
const { register } = await import('tsx/esm/api');
register();
try {
  await import(`./${script}.ts`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
