import { onTestFinished } from 'vitest';
import { buildServer } from '../../src/buildServer';
import { movableClock } from '../../src/clock';
import { migrate } from '../../src/database/migrate';
import { readSettings } from '../../src/settings';
import { openStorage } from '../../src/storage/openStorage';
import { chagok } from '../../testing/chagok';
import { Client } from '../../testing/client';
import { furnish, NOW } from '../../testing/furnish';
import { addressOf } from '../../testing/Program';
import { signIn } from '../../testing/signIn';
import { allRows, newStorage, photoFilesIn } from './storage';

export async function signedIn(target, name = 'Homeowner') {
  return new Client(target, (await signIn(target, name)).token);
}

/** The backend in this process, on real storage and a clock that stands still until moved. */
export async function startBackend({
  env = {},
  storage = undefined,
  wrap = (opened) => opened,
} = {}) {
  storage ??= await newStorage();
  const settings = readSettings({ RATE_LIMIT_PER_MINUTE: '0', ...storage, ...env });
  const opened = await openStorage(settings);
  await migrate(opened.db);
  const clock = movableClock(() => new Date(NOW));
  const logs = [];
  const log = { level: 'debug', stream: { write: (line) => logs.push(line) } };
  const api = await buildServer({ ...settings, ...opened, ...wrap(opened), clock: clock.now, log });
  onTestFinished(() => api.close());
  return {
    ...opened,
    api,
    clock,
    logs,
    storage,
    visitor: new Client(api),
    user: (name = undefined) => signedIn(api, name),
    rows: () => allRows(opened.db),
    photoFiles: () => photoFilesIn(storage),
  };
}

/** The `chagok` command, serving. */
export async function startCommand(env, args = [], launcher = []) {
  const program = chagok(args, env, launcher);
  onTestFinished(() => program.stop());
  return { program, url: await addressOf(program) };
}

export async function runCommand(args, env = {}) {
  const program = chagok(args, env);
  onTestFinished(() => program.stop());
  return { code: await program.ended, output: program.output };
}

/** A backend with one furnished account. */
export async function furnishedBackend(options = undefined) {
  const backend = await startBackend(options);
  const owner = await backend.user();
  return { ...backend, owner, ...(await furnish(owner)) };
}

export function refusal(status, code, field = undefined) {
  return { status, body: { code, ...(field && { field }) } };
}
