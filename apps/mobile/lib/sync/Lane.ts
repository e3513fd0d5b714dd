import pLimit from 'p-limit';
import { retryDelayMs, type Stall } from './rules/verdict';

export interface Timers {
  /** Gives the function that cancels it. */
  after(delayMs: number, callback: () => void): () => void;
  random(): number;
}

/** Runs a pass over the queue, one at a time, and again with backoff while it stalls. */
export class Lane {
  private readonly inTurn = pLimit(1);
  private nextRun?: Promise<Stall | null>;
  private failures = 0;
  private cancelRetry?: () => void;
  private isStopped = false;

  constructor(
    private readonly pass: () => Promise<Stall | null>,
    private readonly timers: Timers,
    private readonly report: (stall: Stall | null) => void,
  ) {}

  /** Resolves after a pass that began after this call. Calls made during one pass share the next. */
  run(): Promise<Stall | null> {
    this.nextRun ??= this.inTurn(() => {
      this.nextRun = undefined;
      return this.attempt();
    });
    return this.nextRun;
  }

  /** Runs, unless it is backing off. */
  nudge(): void {
    if (this.failures === 0) void this.run();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelRetry?.();
  }

  private async attempt(): Promise<Stall | null> {
    if (this.isStopped) return { cause: 'signedOut' };
    this.cancelRetry?.();
    // The transport never rejects, so what is thrown comes from the device's own storage.
    const stall = await this.pass().catch((): Stall => ({ cause: 'deviceFailed' }));
    if (this.isStopped) return { cause: 'signedOut' };

    this.failures = stall ? this.failures + 1 : 0;
    if (stall) {
      const delayMs = retryDelayMs(stall, this.failures, this.timers.random());
      this.cancelRetry = this.timers.after(delayMs, () => void this.run());
    }
    this.report(stall);
    return stall;
  }
}
