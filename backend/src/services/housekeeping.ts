import { setTimeout as delay } from 'node:timers/promises';
import { MINUTE } from '../clock';
import { emptyWriteAheadLog } from '../database/openDatabase';
import { clearOldData } from './clearOldData';
import type { Context } from './Context';
import { sendNextUnlink } from './eraseAccount';
import { emptyTrash } from './photoTrash';

const INTERVAL_MS = 10 * MINUTE;
const PATIENCE_MS = 2_000;
const LOG_RETRY_MS = 250;

export interface Housekeeping {
  /** Does a round now and at every interval. */
  start(): void;
  /** Clears old data and finishes deletions. */
  round(): Promise<void>;
  /** Finishes deletions. Resolves when done, or after a moment with the work going on behind. */
  afterDeletion(): Promise<void>;
  stop(): Promise<void>;
}

/** Says whether to try again, as a backup was reading the log. */
async function emptyLog({ db }: Context): Promise<boolean> {
  if (await emptyWriteAheadLog(db)) return false;
  return delay(LOG_RETRY_MS, true);
}

/** The work that no request waits for. It is safe on several instances at once. */
export function housekeeping(context: Context): Housekeeping {
  const running = new Set<Promise<void>>();
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function track(job: Promise<void>): Promise<void> {
    const done = job.catch((err: unknown) => context.log.warn({ err }, 'housekeeping will retry'));
    running.add(done);
    await done;
    running.delete(done);
  }

  async function drain(step: (context: Context) => Promise<boolean>): Promise<void> {
    let hasMore = true;
    while (hasMore && !isStopped) hasMore = await step(context);
  }

  async function finishDeletions(): Promise<void> {
    await Promise.all([emptyTrash, sendNextUnlink, emptyLog].map((step) => track(drain(step))));
  }

  async function round(): Promise<void> {
    await track(clearOldData(context));
    await finishDeletions();
  }

  return {
    round,
    start() {
      void round();
      timer = setInterval(round, INTERVAL_MS).unref();
    },
    afterDeletion: () =>
      Promise.race([finishDeletions(), delay(PATIENCE_MS, undefined, { ref: false })]),
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await Promise.all(running);
    },
  };
}
