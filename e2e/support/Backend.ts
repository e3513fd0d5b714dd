import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client } from '@chagok/backend/testing';
import { Account } from './Account';

export const DEFAULT_NAME = 'Homeowner';

export interface BackendOptions {
  /** The program and its arguments. */
  command: string[];
  cwd: string;
  env?: Record<string, string | undefined>;
}

/** Runs the backend that `globalSetup` has bundled, on a shifted clock. */
export function fromSources(clockOffsetMs: number, args: string[] = []) {
  return {
    command: [process.execPath, '--import', './shiftDate.js', 'cli.js', ...args],
    cwd: process.env.TEST_BACKEND_DIR!,
    env: { TEST_CLOCK_OFFSET_MS: String(clockOffsetMs), WEB_DIR: process.env.WEB_DIR },
  };
}

async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A real backend process with a loopback port and a data folder of its own. */
export class Backend {
  readonly dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'chagok-test-'));
  readonly url: string;
  log = '';
  private child?: ChildProcess;

  private constructor(
    private readonly options: BackendOptions,
    private readonly port: number,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async launch(options: BackendOptions) {
    const backend = new Backend(options, await freePort());
    await backend.start();
    return backend;
  }

  /** Starts again on the same port and data, with any settings changed. */
  async start(settings: Record<string, string> = {}) {
    const [program, ...args] = this.options.command;
    // Only these are passed on, so a developer's DATABASE_URL or Kakao keys never reach a test.
    const { PATH, HOME, SystemRoot } = process.env;
    const child = spawn(program, args, {
      cwd: this.options.cwd,
      env: {
        ...{ PATH, HOME, SystemRoot },
        // On its shifted clock, it would clear other tests' uploads as abandoned.
        TMPDIR: this.dataDir,
        ...{
          HOST: '127.0.0.1',
          PORT: String(this.port),
          PUBLIC_URL: this.url,
          DATA_DIR: this.dataDir,
        },
        RATE_LIMIT_PER_MINUTE: '0',
        ...this.options.env,
        ...settings,
      },
    });
    this.child = child;
    child.stdout.on('data', (text) => (this.log += text));
    child.stderr.on('data', (text) => (this.log += text));
    while (!(await fetch(`${this.url}/health`).catch(() => undefined))?.ok) {
      if (!this.isRunning) throw new Error(`The backend did not start:\n${this.log}`);
      await sleep(50);
    }
  }

  /** SIGKILL is a crash. Gives the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.child && this.isRunning) {
      this.child.kill(signal);
      await once(this.child, 'close');
    }
    return this.child?.exitCode;
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  /** Signs in over HTTP. The same name is the same account, here and in the app. */
  account(name = DEFAULT_NAME) {
    return Account.signIn(this.url, name);
  }

  /** Moves the stand-in's clock on. */
  async advanceClock(advanceMs: number) {
    await new Client(this.url).ok('POST', '/stand-in/clock', { advanceMs });
  }

  async dispose() {
    await this.stop();
    fs.rmSync(this.dataDir, { recursive: true, force: true });
  }

  private get isRunning() {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }
}
