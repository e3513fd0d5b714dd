import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { onFreePorts } from './ports';
import { Program } from './Program';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  /** Ends the server with no checkpoint, as a crash would. */
  crash(): Promise<unknown>;
  restart(): Promise<void>;
  stop(): Promise<void>;
}

function binFolder(): string {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed: initdb is not on the PATH.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Makes an empty database on the server, and gives its address. */
export async function newDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}

/** Starts a throwaway server on loopback. */
export async function startPostgres(): Promise<Postgres> {
  const bin = binFolder();
  const folder = mkdtempSync(join(tmpdir(), 'chagok-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { PATH: process.env.PATH, LC_ALL: 'C' } };
  execFileSync(
    join(bin, 'initdb'),
    ['-D', folder, '-U', 'chagok', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
    options,
  );

  async function start(port: number | undefined): Promise<Program> {
    const args = ['-D', folder, '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300'];
    const program = new Program(join(bin, 'postgres'), args, options);
    await program.waitFor(() => program.output.includes('ready to accept connections'));
    return program;
  }

  let server: Program;
  const port = await onFreePorts(1, async ([free]) => {
    server = await start(free);
    return free;
  });
  return {
    url: `postgres://chagok@127.0.0.1:${port}/postgres`,
    crash: () => server.stop('SIGQUIT'),
    async restart() {
      server = await start(port);
    },
    async stop() {
      await server.stop('SIGQUIT');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
