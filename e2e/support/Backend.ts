import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { addressOf, Client, Program } from '@chagok/backend/testing';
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

/** A real backend process with a loopback port and a data folder of its own. */
export class Backend {
  readonly dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'chagok-test-'));
  url = '';
  private program!: Program;

  private constructor(private readonly options: BackendOptions) {}

  static async launch(options: BackendOptions) {
    const backend = new Backend(options);
    await backend.start();
    return backend;
  }

  /** The end of what it has printed since it last started. */
  get log() {
    return this.program.output;
  }

  /** Takes any free port. Later it starts on the same port and data, with any settings changed. */
  async start(settings: Record<string, string> = {}) {
    const [command, ...args] = this.options.command;
    // Only these are passed on, so a developer's DATABASE_URL or Kakao keys never reach a test.
    const { PATH, HOME, SystemRoot } = process.env;
    this.program = new Program(command, args, {
      cwd: this.options.cwd,
      env: {
        ...{ PATH, HOME, SystemRoot },
        // On its shifted clock, it would clear other tests' uploads as abandoned.
        TMPDIR: this.dataDir,
        PORT: this.url ? new URL(this.url).port : '0',
        DATA_DIR: this.dataDir,
        RATE_LIMIT_PER_MINUTE: '0',
        ...this.options.env,
        ...settings,
      },
    });
    this.url = await addressOf(this.program);
  }

  /** SIGKILL is a crash. Gives the exit code. */
  stop(signal?: NodeJS.Signals) {
    return this.program.stop(signal);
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
}
