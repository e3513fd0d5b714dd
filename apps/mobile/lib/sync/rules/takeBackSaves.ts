import {
  EMPTY_DRAFT,
  isEmptyChange,
  type ScheduleChange,
  type ScheduleDraft,
  withDraftedDetails,
  withRefusedChanges,
} from '@chagok/scheduler';
import type { DeviceState, Notice } from '@/lib/store/deviceState';
import type { QueuedWrite } from '@/lib/store/queuedWrite';
import { dependentsOf } from './dependencies';

/**
 * Puts back a draft that something was taken out of. In order, starts only follow from the choices,
 * so a draft with nothing else left is closed.
 */
export function withDraftCutTo(
  state: DeviceState,
  planId: string,
  rest: ScheduleChange,
): DeviceState {
  const isInOrder = state.confirmed.plan.get(planId)?.arrangement === 'inOrder';
  const hasChoices = Object.values(rest.changed).some(
    ({ start, ...choices }) => !isInOrder || Object.keys(choices).length > 0,
  );
  const change = hasChoices || !isEmptyChange({ ...rest, changed: {} }) ? rest : null;
  const draft = { ...(state.drafts.get(planId) ?? EMPTY_DRAFT), change };
  return { ...state, drafts: new Map(state.drafts).set(planId, draft) };
}

/**
 * Another device got there first. This device's save, and those chained on it, go back into the draft,
 * to be reviewed on top of the newer schedule, which `state` already holds.
 */
export function takeBackSaves(state: DeviceState, staleId: string, notice: Notice): DeviceState {
  const stale = state.queue.find(({ id }) => id === staleId);
  if (stale?.write.type !== 'saveSchedule') return state;
  const { planId } = stale.write;

  const takenBack = new Set<QueuedWrite>();
  let refused: ScheduleDraft = EMPTY_DRAFT;
  for (const queued of [stale, ...dependentsOf(state.queue, [stale])]) {
    const { write } = queued;
    if (write.type === 'saveSchedule') {
      const changes = refused.change ? [refused.change, write.change] : [write.change];
      refused = withRefusedChanges(EMPTY_DRAFT, changes);
      takenBack.add(queued);
    } else if (write.type === 'updateProcess') {
      refused = withDraftedDetails(refused, write.id, write.body);
      if (!state.confirmed.process.has(write.id)) takenBack.add(queued);
    }
  }

  const open = state.drafts.get(planId) ?? EMPTY_DRAFT;
  const draft = withRefusedChanges(open, refused.change ? [refused.change] : []);
  return {
    ...state,
    queue: state.queue.filter((queued) => !takenBack.has(queued)),
    drafts: new Map(state.drafts).set(planId, draft),
    notices: new Map(state.notices).set(planId, notice),
  };
}
