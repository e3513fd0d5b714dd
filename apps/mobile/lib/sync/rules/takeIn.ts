import type { Changes } from '@chagok/contract';
import type { DeviceState } from '@/lib/store/deviceState';
import { uploadIdsOf } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';
import { adoptChanges } from './adoptChanges';
import { keepReplaced, undoBlindDeletes, undoBlindRemovals } from './crossings';
import { mergeExcerpts } from './excerpts';
import { widerFinderOf } from './finder';
import type { Stamps } from './keep';
import { withholdLost } from './lostHistory';
import { newsBeneath, newsIn } from './news';
import { keepOrphanedDrafts, keepOrphanedEdits } from './orphans';
import type { ReadChanges } from './readChanges';
import { noteSavesElsewhere } from './savedElsewhere';
import { takeBackSaves } from './takeBackSaves';
import { tidy } from './tidy';
import { beneathResent, yieldWithheld } from './withheld';

export interface Refresh {
  /** Null when nothing changed. */
  changes: ReadChanges | null;
  /** Only when the server has gone back in time: what it has been sent since. */
  sinceFork?: Changes;
  /** What open forms would write. */
  forms: readonly Write[];
  /** Photos that the server lacks and this device holds. */
  sparePhotoIds: readonly string[];
  /** A save that the server has just refused as stale. */
  staleId?: string;
}

function withUploads(state: DeviceState, ids: readonly string[], stamps: Stamps): DeviceState {
  const queue = [...state.queue];
  const waiting = uploadIdsOf(queue);
  for (const id of ids.filter((it) => !waiting.includes(it))) {
    const defect = [...state.confirmed.defect.values()].find(({ photoPaths }) =>
      photoPaths.some((path) => path.endsWith(id)),
    );
    if (!defect) continue;
    queue.push({
      id: stamps.newId(),
      order: (queue.at(-1)?.order ?? 0) + 1,
      queuedAt: stamps.now,
      write: { type: 'uploadPhoto', planId: defect.planId, id },
      about: {},
      state: 'waiting',
    });
  }
  return queue.length === state.queue.length ? state : { ...state, queue };
}

/**
 * Every conflict is decided here. The server takes no write from a device that has not seen all its
 * changes, so each unsent write passes through this before it can overwrite or delete any of them.
 */
export function takeIn(before: DeviceState, refresh: Refresh, stamps: Stamps): DeviceState {
  const { changes, sinceFork, forms, sparePhotoIds, staleId } = refresh;
  let state = adoptChanges(before, changes);
  if (state === before && !staleId) return before;

  const [findBefore, findAfter] = [widerFinderOf(before), widerFinderOf(state)];
  const keeping = {
    ...stamps,
    find: ((ref) => findBefore(ref) ?? findAfter(ref)) as typeof findBefore,
  };
  if (sinceFork) state = withholdLost(state, before, sinceFork, keeping);
  const latest = sinceFork ?? changes;
  if (latest) {
    const hasUnsent = state.queue.length > 0 || [...state.drafts.values()].some((it) => it.change);
    const news = hasUnsent ? newsIn(latest, before) : [];
    state = noteSavesElsewhere(state, before, latest);
    state = yieldWithheld(state, latest, keeping);
    state = undoBlindDeletes(state, news, keeping);
    state = undoBlindRemovals(state, news, keeping);
    state = keepReplaced(state, mergeExcerpts([...news, ...beneathResent(state, latest)]), keeping);
    state = keepOrphanedEdits(state, before, forms, keeping);
  }
  if (staleId) {
    state = undoBlindDeletes(state, newsBeneath(staleId, state), keeping);
    state = takeBackSaves(state, staleId, 'offeredAsDraft');
  }
  state = keepOrphanedDrafts(state, before, keeping);
  return tidy(withUploads(state, sparePhotoIds, stamps), stamps);
}
