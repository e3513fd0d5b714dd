import { type Changes, RECORD_LISTS } from '@chagok/contract';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Reply } from './rules/verdict';
import type { Refresh } from './rules/takeIn';
import type { Transport } from './transport';

type Fetched = Pick<Refresh, 'changes' | 'sinceFork'> | Reply;

function withoutRecords(changes: Changes): Changes {
  const lists = Object.values(RECORD_LISTS).map((name) => [name, []]);
  return { ...changes, ...Object.fromEntries(lists) };
}

async function fetchOtherHistory(transport: Transport, fork: string | undefined): Promise<Fetched> {
  const whole = await transport.refresh({});
  if (!('changes' in whole) || !whole.changes) return whole;
  const since = await transport.refresh({ since: fork });
  if (!('changes' in since)) return since;
  return { changes: whole.changes, sinceFork: since.changes ?? withoutRecords(whole.changes) };
}

/** Also asks whether the server still has all that this device has seen it hold or accept. */
export async function fetchChanges(
  transport: Transport,
  { cursor, queue }: DeviceState,
  needsAll: boolean,
): Promise<Fetched> {
  const since = needsAll ? undefined : (cursor ?? undefined);
  const seen = queue.findLast((queued) => queued.cursor)?.cursor ?? cursor ?? undefined;
  const reply = await transport.refresh({ since, seen });
  if ('changes' in reply) {
    // The whole account, unasked, is from another history too.
    return since && reply.changes?.full ? { ...reply, sinceFork: reply.changes } : reply;
  }
  const isLost = reply.type === 'error' && reply.error?.code === 'history_lost';
  return isLost ? fetchOtherHistory(transport, reply.cursor) : reply;
}
