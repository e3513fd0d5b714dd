import { LIMITS, PROTOCOL_VERSION, type RecordKind } from '@chagok/contract';
import {
  type DeviceState,
  filterMap,
  NO_RECORDS,
  type RecordOf,
  type Records,
} from '@/lib/store/deviceState';
import { keyOf } from '@/lib/store/overlay';
import { isOverPlanLimit } from '@/lib/store/queuedWrite';
import { recordsIn } from './news';
import type { ReadChanges } from './readChanges';
import { asWaiting } from './settle';

function recordsAfter(before: Records, changes: ReadChanges): Records {
  const known = changes.full ? NO_RECORDS : before;
  const deletedPlans = changes.deleted.filter(({ kind }) => kind === 'plan').map(({ id }) => id);

  function merge<Kind extends RecordKind>(
    kind: Kind,
    changed: RecordOf[Kind][],
  ): ReadonlyMap<string, RecordOf[Kind]> {
    const deleted = [...changes.deleted.filter((it) => it.kind === kind), ...changes.unread];
    if (changed.length + deleted.length + deletedPlans.length === 0) return known[kind];
    const records = new Map(known[kind]);
    for (const { id } of deleted) records.delete(id);
    for (const record of changed) records.set(keyOf(record), record);
    return filterMap(records, (_, it) => !('planId' in it && deletedPlans.includes(it.planId)));
  }

  return {
    plan: merge('plan', changes.plans),
    process: merge('process', changes.processes),
    expense: merge('expense', changes.expenses),
    defect: merge('defect', changes.defects),
    share: merge('share', changes.shares),
    offDay: merge('offDay', changes.offDays),
    quote: merge('quote', changes.quotes),
    payment: merge('payment', changes.payments),
    tick: merge('tick', changes.ticks),
    call: merge('call', changes.calls),
  };
}

function unreadAfter({ unread }: DeviceState, changes: ReadChanges): DeviceState['unread'] {
  if (unread.size + changes.unread.length === 0) return unread;
  const settled = new Set([...changes.deletedIds, ...recordsIn(changes).map(({ id }) => id)]);
  const still = [...unread.values()].filter(
    ({ id, planId = '' }) =>
      !changes.full && !settled.has(id) && !changes.deletedIds.includes(planId),
  );
  return new Map([...still, ...changes.unread].map((it) => [it.id, it]));
}

/** Updates the server's copy from a refresh, which is null when nothing changed. It began after every accepted write. */
export function adoptChanges(state: DeviceState, changes: ReadChanges | null): DeviceState {
  const unsettled = state.queue.filter((queued) => queued.state !== 'accepted');
  if (!changes) {
    return unsettled.length === state.queue.length ? state : { ...state, queue: unsettled };
  }
  const confirmed = recordsAfter(state.confirmed, changes);
  const hasRoom = confirmed.plan.size < LIMITS.plans;
  return {
    ...state,
    user: changes.user,
    cursor: changes.cursor,
    confirmed,
    protocol: changes.full ? PROTOCOL_VERSION : state.protocol,
    unread: unreadAfter(state, changes),
    queue: unsettled.map((it) => (hasRoom && isOverPlanLimit(it) ? asWaiting(it) : it)),
  };
}
