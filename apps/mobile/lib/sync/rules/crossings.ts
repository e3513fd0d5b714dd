import { NO_CHANGE, type ScheduleChange } from '@chagok/scheduler';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Excerpt } from '@/lib/store/kept';
import { isDelete, isWithheld, refOf } from '@/lib/store/queuedWrite';
import { actionOf } from '@/lib/store/write';
import { excerptsOf, keyOfRef, mergeExcerpts, replacedBy } from './excerpts';
import { keep, keepFields, type Keeping, subjectOf } from './keep';
import { takeBackSaves, withDraftCutTo } from './takeBackSaves';

// What this device's unsent work would do to another device's, which has just arrived as `news`.

/** The unsent edit is the later one, and will stand. What it replaces is kept. */
export function keepReplaced(state: DeviceState, news: Excerpt[], keeping: Keeping): DeviceState {
  const patches = state.queue.filter((it) => actionOf(it.write) === 'update' && !isWithheld(it));
  const unsent = mergeExcerpts(patches.flatMap(({ write }) => excerptsOf(write)));
  const byRecord = new Map(unsent.map((it) => [keyOfRef(it), it.values]));
  return news.reduce((all, theirs) => {
    const mine = byRecord.get(keyOfRef(theirs));
    if (!mine) return all;
    return keepFields(
      all,
      'replaced',
      { ...theirs, values: replacedBy(mine, theirs.values) },
      keeping,
    );
  }, state);
}

/** An unsent delete leaves the queue, so its record comes back. */
export function undoBlindDeletes(
  state: DeviceState,
  news: Excerpt[],
  keeping: Keeping,
): DeviceState {
  return state.queue.reduce((all, queued) => {
    const { write } = queued;
    const ref = isDelete(write) && refOf(write);
    if (!ref) return all;
    const unseen = news.filter((it) =>
      ref.kind === 'plan' ? it.planId === ref.id : keyOfRef(it) === keyOfRef(ref),
    );
    if (unseen.length === 0) return all;
    const queue = all.queue.filter((other) => other !== queued);
    return keep({ ...all, queue }, 'removalUndone', unseen, keeping, { write });
  }, state);
}

function undoRemoval(
  state: DeviceState,
  unseen: Excerpt[],
  id: string,
  keeping: Keeping,
): DeviceState {
  const planId = unseen[0]?.planId ?? '';
  const removes = (change: ScheduleChange | null): boolean => change?.removed.includes(id) === true;
  const save = state.queue.find(
    ({ write }) => write.type === 'saveSchedule' && removes(write.change),
  );
  const drafted = save ? takeBackSaves(state, save.id, 'removalUndone') : state;
  const change = drafted.drafts.get(planId)?.change;
  if (!change || !removes(change)) return drafted;

  const rest = { ...change, removed: change.removed.filter((other) => other !== id) };
  const process: Excerpt = { kind: 'process', id, planId, values: {} };
  return keep(
    withDraftCutTo(drafted, planId, rest),
    'removalUndone',
    mergeExcerpts([process, ...unseen]),
    keeping,
    {
      change: { ...NO_CHANGE, removed: [id] },
    },
  );
}

/** A process leaves by a save, so that save becomes a draft again, without the removal. */
export function undoBlindRemovals(
  state: DeviceState,
  news: Excerpt[],
  keeping: Keeping,
): DeviceState {
  const changes = [
    ...state.queue.map(({ write }) => (write.type === 'saveSchedule' ? write.change : null)),
    ...[...state.drafts.values()].map(({ change }) => change),
  ];
  const removed = new Set(changes.flatMap((change) => change?.removed ?? []));
  return [...removed].reduce((all, id) => {
    const unseen = news.filter((it) => keyOfRef(subjectOf(it, keeping.find)) === `process/${id}`);
    const isBlind = unseen.length > 0 && state.confirmed.process.has(id);
    return isBlind ? undoRemoval(all, unseen, id, keeping) : all;
  }, state);
}
