import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { APP_DIR, BACKEND_CLI, ROOT } from './paths';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts a program on this terminal. `env` is added to the current environment. */
export function launch(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
}

export function launchExpo(args: string[], options: SpawnOptions = {}): ChildProcess {
  return launch(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_DIR,
    ...options,
    env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}

/** Waits for a program to succeed, and gives what it wrote to any piped output. */
export async function finished(child: ChildProcess): Promise<string> {
  let output = '';
  let errors = '';
  child.stdout?.setEncoding('utf8').on('data', (text: string) => (output += text));
  child.stderr?.setEncoding('utf8').on('data', (text: string) => (errors += text));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) {
    throw new Error(`${output}${errors}${child.spawnargs.join(' ')} ended with ${code ?? signal}`);
  }
  return output;
}

export function launchBackend(args: string[], options: SpawnOptions = {}): ChildProcess {
  return launch(process.execPath, ['--import', 'tsx', BACKEND_CLI, ...args], options);
}

/** Runs a command line as a package script would, with the project's tools on the path. */
export async function shell(commandLine: string, options: SpawnOptions = {}): Promise<string> {
  const PATH = [path.join(ROOT, 'node_modules/.bin'), process.env.PATH].join(path.delimiter);
  return finished(
    launch(commandLine, [], { shell: true, ...options, env: { PATH, ...options.env } }),
  );
}
