import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/lib/paths';
import { finished, launch } from '../../scripts/lib/run';

function run(cwd: string, program: string, ...args: string[]) {
  return finished(launch(program, args, { cwd, stdio: 'pipe' }));
}

/** Each prepares something under `dir`, and gives what `npm install` should be told. */
export const SOURCES = {
  async tarball(dir: string) {
    const name = await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', dir);
    return path.join(dir, name.trim());
  },

  /** A repository of the files as they are now, committed or not. */
  async 'git URL'(dir: string) {
    const repository = path.join(dir, 'chagok.git');
    await run(dir, 'git', 'init', '--bare', repository);
    const git = [
      '--git-dir',
      repository,
      '--work-tree',
      ROOT,
      '-c',
      'user.name=test',
      '-c',
      'user.email=test@example.invalid',
    ];
    await run(ROOT, 'git', ...git, 'add', '--all');
    await run(ROOT, 'git', ...git, 'commit', '--no-gpg-sign', '--message', 'Snapshot');
    return `git+${pathToFileURL(repository)}`;
  },
};

/** Installs into an empty project, and gives the path of its `chagok` command. */
export async function installPackage(source: string, project: string) {
  fs.mkdirSync(project);
  fs.writeFileSync(path.join(project, 'package.json'), '{}');
  await run(project, 'npm', 'install', '--no-audit', '--no-fund', source);
  return path.join(project, 'node_modules/.bin/chagok');
}
