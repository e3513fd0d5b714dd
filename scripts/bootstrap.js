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

const [script] = process.argv.splice(2, 1);

// npm also calls `prepare` after a plain install in the checkout, which needs no package.
const {
  npm_command: command,
  npm_config_local_prefix: project,
  npm_config_global: isGlobal,
} = process.env;
const isInCheckout = project && fs.realpathSync(project) === fs.realpathSync(root) && !isGlobal;
if (
  script === 'build-package' &&
  isInCheckout &&
  !['pack', 'publish', 'run', 'run-script'].includes(command)
)
  process.exit();

ensureInstalled();
const { register } = await import('tsx/esm/api');
register();
try {
  await import(`./${script}.ts`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
