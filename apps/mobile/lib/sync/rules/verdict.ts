import type { ApiError } from '@chagok/contract';
import { isDelete, type Rejection } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';

/** What came back for a request. */
export type Reply =
  /** `cursor` is where the account then stood. A repeat says nothing of what came between. */
  | { type: 'ok'; cursor?: string; isRepeat?: boolean }
  | { type: 'silence' }
  | { type: 'error'; status: number; error?: ApiError; retryAfterMs?: number; cursor?: string }
  | { type: 'photoLost' };

/** Why syncing has paused. It goes on by itself, unless the session has ended. */
export interface Stall {
  cause: 'unreachable' | 'serverBusy' | 'serverFull' | 'deviceFailed' | 'needsUpdate' | 'signedOut';
  retryAfterMs?: number;
}

export type Verdict =
  | { type: 'accepted' }
  | { type: 'stale' }
  | { type: 'behind' }
  | { type: 'rejected'; rejection: Rejection }
  | { type: 'stalled'; stall: Stall };

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;
const LONGEST_ASKED_DELAY_MS = 10 * 60_000;

/** Doubles with each failure. `random`, from 0 to 1, keeps devices from coming back in step. */
export function retryDelayMs(stall: Stall, failures: number, random: number): number {
  const backoff = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS);
  const asked = Math.min(stall.retryAfterMs ?? 0, LONGEST_ASKED_DELAY_MS);
  return Math.max(asked, backoff * (1 - random / 4));
}

/** Only a 401 ends a session. No outage does. */
export function stallOf(reply: Reply): Stall {
  if (reply.type !== 'error') return { cause: 'unreachable' };
  const { status, retryAfterMs } = reply;
  if (status === 401) return { cause: 'signedOut' };
  if (status === 426) return { cause: 'needsUpdate' };
  return { cause: status === 507 ? 'serverFull' : 'serverBusy', retryAfterMs };
}

export function verdictOn(write: Write, reply: Reply): Verdict {
  if (reply.type === 'ok') return { type: 'accepted' };
  if (reply.type === 'photoLost') return { type: 'rejected', rejection: { code: 'photo_lost' } };
  if (
    reply.type === 'silence' ||
    reply.status >= 500 ||
    [401, 408, 426, 429].includes(reply.status)
  ) {
    return { type: 'stalled', stall: stallOf(reply) };
  }
  const { code = 'refused', field } = reply.error ?? {};
  if (code === 'unseen_changes') return { type: 'behind' };
  if (code === 'stale_revision' && write.type === 'saveSchedule') return { type: 'stale' };
  if (isDelete(write) && (code === 'deleted' || code === 'not_found')) return { type: 'accepted' };
  return { type: 'rejected', rejection: { code, field } };
}
