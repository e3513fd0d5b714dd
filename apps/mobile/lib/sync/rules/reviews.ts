import { photoPathOf } from '@chagok/contract';
import { visibleRecords } from '@/lib/store/applyWrite';
import type { DeviceState } from '@/lib/store/deviceState';
import type { Excerpt, Kept, RecordRef, Values } from '@/lib/store/kept';
import {
  isDelete,
  planIdOf,
  type QueuedWrite,
  refOf,
  type Rejection,
} from '@/lib/store/queuedWrite';
import { dependentsOf, setAsideGroups } from './dependencies';
import { excerptsOf, excerptsOfChange, mergeExcerpts, valuesOf } from './excerpts';
import { type Finder, finderOf, named, widerFinderOf } from './finder';
import { canRestore } from './keep';

/** One thing that the user is asked about: what was kept, or writes that are set aside. */
export interface Review {
  /** What the engine's `retry` and `discard` take. */
  id: string;
  cause: Kept['reason'] | Rejection;
  at: string;
  planName?: string;
  /** All that would be lost with it. */
  excerpts: readonly Excerpt[];
  /** What stands in the place of a replaced or superseded value. */
  standing?: Values;
  canRetry: boolean;
  /** What its button would remove after all. It may be far more than the excerpts. */
  removes?: RecordRef['kind'];
}

export function reviewCount({ kept, queue }: DeviceState): number {
  return kept.size + setAsideGroups(queue).length;
}

function keptReview(kept: Kept, state: DeviceState, find: Finder): Review {
  const { id, reason, keptAt, planName, excerpts } = kept;
  const [first] = excerpts;
  const record = first && (reason === 'replaced' || reason === 'superseded') && find(first);
  const standing = record ? valuesOf(record, Object.keys(first.values)) : undefined;
  const canRetry = canRestore(kept, state, find);
  const removed = kept.write ? refOf(kept.write)?.kind : 'process';
  const removes = reason === 'removalUndone' ? removed : undefined;
  return { id, cause: reason, at: keptAt, planName, excerpts, standing, canRetry, removes };
}

function shownOf({ write, about }: QueuedWrite, state: DeviceState): Excerpt[] {
  if (write.type === 'uploadPhoto') {
    const path = photoPathOf(write.id);
    return [...visibleRecords('defect', state).values()]
      .filter(({ photoPaths }) => photoPaths.includes(path))
      .map(({ id, planId }) => ({ kind: 'defect', id, planId, values: { photoPaths: [path] } }));
  }
  const ref = refOf(write);
  if (!ref) return [];
  if (isDelete(write)) return [{ ...ref, naming: about.naming, values: { isRemoved: true } }];
  if (write.type !== 'saveSchedule') {
    return excerptsOf(write).map((it) => ({ ...it, naming: about.naming }));
  }
  const { planId, change } = write;
  const removed = change.removed.map((id): Excerpt => ({
    kind: 'process',
    id,
    planId,
    values: { isRemoved: true },
  }));
  return [{ ...ref, values: {} }, ...excerptsOf(write), ...removed];
}

/** A draft goes with the plan or the processes that it is made on. */
function draftsOn(family: readonly QueuedWrite[], { drafts }: DeviceState): Excerpt[] {
  return family.flatMap(({ write }) => {
    const planId = planIdOf(write) ?? '';
    const change = drafts.get(planId)?.change;
    return change && write.type === 'createPlan' ? excerptsOfChange(planId, change) : [];
  });
}

export function reviewsOf(state: DeviceState): Review[] {
  const [find, findWider] = [finderOf(state), widerFinderOf(state)];
  const setAside = setAsideGroups(state.queue).map((group): Review => {
    const [{ id, rejection, queuedAt, about }] = group;
    const family = [...group, ...dependentsOf(state.queue, group)].sort(
      (a, b) => a.order - b.order,
    );
    const shown = [...family.flatMap((it) => shownOf(it, state)), ...draftsOn(family, state)];
    const { code = 'refused', field } = rejection ?? {};
    return {
      id,
      cause: { code, field },
      at: queuedAt,
      planName: group.length === 1 ? about.planName : undefined,
      excerpts: mergeExcerpts(shown).map((it) => named(it, findWider)),
      canRetry: !['deleted', 'photo_lost', 'not_an_image', 'photo_too_large'].includes(code),
    };
  });
  return [...setAside, ...[...state.kept.values()].map((kept) => keptReview(kept, state, find))];
}
