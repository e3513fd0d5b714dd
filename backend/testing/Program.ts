import {
  spawn,
  type ChildProcessWithoutNullStreams,
  type SpawnOptionsWithoutStdio,
} from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const START_MS = 90_000;

/** A child process whose output is kept. */
export class Program {
  output = '';
  /** The exit code, or null after a signal. */
  readonly ended: Promise<number | null>;
  private readonly child: ChildProcessWithoutNullStreams;
  private isRunning = true;

  constructor(command: string, args: string[], options: SpawnOptionsWithoutStdio = {}) {
    const child = spawn(command, args, options);
    const kill = (): boolean => child.kill('SIGKILL');
    process.on('exit', kill).setMaxListeners(0);
    for (const stream of [child.stdout, child.stderr]) {
      // Only the end is kept, as a server under load logs without bound.
      stream
        .setEncoding('utf8')
        .on('data', (text) => (this.output = this.output.slice(-50_000) + text));
    }
    child.on('error', (error) => (this.output += error.message));
    this.child = child;
    this.ended = new Promise((resolve) =>
      child.on('close', (code) => {
        this.isRunning = false;
        process.off('exit', kill);
        resolve(code);
      }),
    );
  }

  /** Polls until `check` gives something. A failure counts as not yet. */
  async waitFor<T>(check: () => T | Promise<T>): Promise<NonNullable<T>> {
    for (const deadline = Date.now() + START_MS; this.isRunning && Date.now() < deadline;) {
      const result = await Promise.resolve()
        .then(check)
        .catch(() => undefined);
      if (result) return result;
      await delay(50);
    }
    await this.stop();
    throw new Error(`${this.child.spawnfile} did not start:\n${this.output}`);
  }

  stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    this.child.kill(signal);
    return this.ended;
  }
}

/** Waits until a Chagok server has printed its address, and gives that. */
export function addressOf(server: Program): Promise<string> {
  return server.waitFor(() => /running at .*?(http:\/\/127\.0\.0\.1:\d+)/.exec(server.output)?.[1]);
}
