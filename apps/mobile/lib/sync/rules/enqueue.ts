import { RECORD_LISTS } from '@chagok/contract';
import { composeChanges } from '@chagok/scheduler';
import { type AccountData, planDataOf } from '@/lib/store/accountData';
import { type DeviceState, filterMap } from '@/lib/store/deviceState';
import type { RecordRef, Values } from '@/lib/store/kept';
import type { Snapshot } from '@/lib/store/overlay';
import { isDelete, planIdOf, type QueuedWrite, refOf } from '@/lib/store/queuedWrite';
import {
  actionOf,
  type Commit,
  type FormWrite,
  withPhotoChanges,
  type Write,
} from '@/lib/store/write';
import { ENTERED_FIELDS, excerptsOf, hasValues, lackedBy, replacedBy, valuesOf } from './excerpts';
import { type Finder, finderOf, namingOf, planNameOf } from './finder';
import { keep, keepFields, type Keeping, type Stamps } from './keep';
import { tidy } from './tidy';

export interface WriteStamps extends Stamps {
  /** Whether a write is sure never to have left the device. */
  isUntried(id: string): boolean;
}

/** Far quicker than laying the queue over thousands of records again. */
function findShown(data: AccountData, { kind, id, planId }: RecordRef): Values | undefined {
  if (kind === 'user') return data.user;
  const planData = planDataOf(data, kind === 'plan' ? id : (planId ?? ''));
  if (kind === 'plan') return planData?.plan;
  const records: readonly Values[] | undefined =
    kind === 'offDay' ? data.offDays : planData?.[RECORD_LISTS[kind]];
  return records?.find((record) => (record.token ?? record.id) === id);
}

/** A plan that was never saved stores its whole schedule at each tick. One save will do for a run. */
function withSavesMerged(earlier: Write, later: Write): Write | undefined {
  if (earlier.type !== 'saveSchedule' || later.type !== 'saveSchedule') return undefined;
  if (earlier.body.revision !== later.body.baseRevision) return undefined;
  if (earlier.body.status === 'saved') return undefined;
  // The server would keep the details of a process that it never saw leave.
  if (later.change.added.some(({ id }) => earlier.change.removed.includes(id))) return undefined;
  return {
    ...later,
    body: { ...later.body, baseRevision: earlier.body.baseRevision },
    change: composeChanges(earlier.change, later.change),
  };
}

function append(
  state: DeviceState,
  write: Write,
  more: Pick<QueuedWrite, 'about' | 'state' | 'rejection'>,
  stamps: WriteStamps,
): DeviceState {
  const last = state.queue.at(-1);
  const merged = last && stamps.isUntried(last.id) && withSavesMerged(last.write, write);
  if (merged) return { ...state, queue: [...state.queue.slice(0, -1), { ...last, write: merged }] };
  const order = (last?.order ?? 0) + 1;
  const queued = { id: stamps.newId(), order, queuedAt: stamps.now, write, ...more };
  return { ...state, queue: [...state.queue, queued] };
}

function withWrite(
  state: DeviceState,
  { seen, ...sent }: FormWrite,
  stamps: WriteStamps & Keeping,
): DeviceState {
  const { find } = stamps;
  const ref = refOf(sent);
  const isToRecord = actionOf(sent) === 'update' || isDelete(sent);
  const record = ref && isToRecord ? find(ref) : undefined;
  const shown = { ...record, ...seen };
  const write = withPhotoChanges(sent, shown);

  const planId = planIdOf(write);
  const isNewPlan = write.type === 'createPlan';
  const planName = isNewPlan ? write.body.name : planNameOf(planId, find);
  const about = { planName, naming: ref && isToRecord ? namingOf(ref, shown, find) : undefined };
  const isGone = isToRecord ? !record : planId && planName === undefined;
  if (ref && isGone && !isDelete(write) && state.cursor !== null) {
    return append(
      state,
      write,
      { about, state: 'rejected', rejection: { code: 'deleted' } },
      stamps,
    );
  }

  const queued = append(state, write, { about, state: 'waiting' }, stamps);
  if (!ref || !record || !seen) return queued;
  // What another device changed while the form was open.
  const unseen = { ...ref, values: lackedBy(shown, valuesOf(record, ENTERED_FIELDS[ref.kind])) };
  if (!hasValues(unseen)) return queued;
  if (isDelete(write)) return keep(state, 'removalUndone', [unseen], stamps, { write });
  const values = replacedBy(excerptsOf(write)[0]?.values ?? {}, unseen.values);
  return keepFields(queued, 'replaced', { ...unseen, values }, stamps);
}

export function enqueue(
  { state, data }: Snapshot,
  commit: Commit,
  stamps: WriteStamps,
): DeviceState {
  const { writes = [], drafts = {} } = commit;
  if (writes.length === 0 && Object.keys(drafts).length === 0) return state;

  // Saving or discarding a draft answers what the notice said.
  const notices = filterMap(state.notices, (planId) => drafts[planId]?.change !== null);
  let next = {
    ...state,
    notices,
    drafts: new Map([...state.drafts, ...Object.entries(drafts)]),
  } as DeviceState;
  if (writes.length === 0) return next;

  // A record that is not on screen may have been made earlier in this commit.
  const find: Finder = (ref) => findShown(data, ref) ?? finderOf(next)(ref);
  const isPhoto = ({ type }: Write): number => Number(type === 'uploadPhoto');
  for (const write of [...writes].sort((first, second) => isPhoto(first) - isPhoto(second))) {
    next = withWrite(next, write, { ...stamps, find });
  }
  return tidy(next, stamps);
}
