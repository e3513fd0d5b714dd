import { fileURLToPath } from 'node:url';
import { Program } from './Program';

export type Environment = Record<string, string>;

const CLI = fileURLToPath(new URL('../src/cli.ts', import.meta.url));

/** Starts the command from its sources. The caller's own settings never reach it. */
export function chagok(
  args: string[],
  settings: Environment = {},
  launcher: string[] = [],
): Program {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const cwd = fileURLToPath(new URL('..', import.meta.url));
  const [command = '', ...rest] = [...launcher, process.execPath, '--import', 'tsx', CLI, ...args];
  return new Program(command, rest, { env, cwd });
}
