import { type Changes, LIMITS, type RecordKind } from '@chagok/contract';
import {
  type DeviceState,
  filterMap,
  NO_RECORDS,
  type RecordOf,
  type Records,
} from '@/lib/store/deviceState';
import { keyOf } from '@/lib/store/overlay';
import { isOverPlanLimit } from '@/lib/store/queuedWrite';
import { asWaiting } from './settle';
import { tidy } from './tidy';

function recordsAfter(before: Records, changes: Changes): Records {
  const known = changes.full ? NO_RECORDS : before;
  const deletedPlans = changes.deleted.filter(({ kind }) => kind === 'plan').map(({ id }) => id);

  function merge<Kind extends RecordKind>(
    kind: Kind,
    changed: RecordOf[Kind][],
  ): ReadonlyMap<string, RecordOf[Kind]> {
    const deleted = changes.deleted.filter((it) => it.kind === kind);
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

function noticesAfter(state: DeviceState, { plans }: Changes): DeviceState['notices'] {
  const ownRevisions = state.queue.map(
    ({ write }) => write.type === 'saveSchedule' && write.body.revision,
  );
  const savedElsewhere = plans.filter(({ id, status, revision }) => {
    const known = state.confirmed.plan.get(id);
    const isNews = known && known.revision !== revision && !ownRevisions.includes(revision);
    return isNews && status === 'saved' && !state.notices.has(id);
  });
  const notices = savedElsewhere.map(({ id }) => [id, 'savedElsewhere'] as const);
  return notices.length === 0 ? state.notices : new Map([...state.notices, ...notices]);
}

/** Takes in a refresh, which is null when nothing changed. It began after every accepted write. */
export function adoptChanges(state: DeviceState, changes: Changes | null): DeviceState {
  const unsettled = state.queue.filter((queued) => queued.state !== 'accepted');
  if (!changes) {
    return unsettled.length === state.queue.length ? state : tidy({ ...state, queue: unsettled });
  }
  const confirmed = recordsAfter(state.confirmed, changes);
  const hasRoom = confirmed.plan.size < LIMITS.plans;
  return tidy({
    ...state,
    user: changes.user,
    cursor: changes.cursor,
    confirmed,
    queue: unsettled.map((it) => (hasRoom && isOverPlanLimit(it) ? asWaiting(it) : it)),
    notices: noticesAfter(state, changes),
  });
}
