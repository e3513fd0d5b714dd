import type { ProcessPatch } from '@chagok/contract';
import { editSchedule, pickedProcess, type ScheduleEdit } from '../plan/editSchedule';
import { needsReview, type Schedule } from '../plan/schedule';
import type { WorkCalendar } from '../workCalendar';
import {
  applyChange,
  changeBetween,
  composeChanges,
  isEmptyChange,
  type ScheduleChange,
} from './scheduleChange';

/** Unsaved work on a stored schedule, with its history. It is plain JSON. */
export interface ScheduleDraft {
  /** Null when the stored dates are shown as they are. */
  change: ScheduleChange | null;
  /** The last of each list is the next step. */
  undo: ScheduleChange[];
  redo: ScheduleChange[];
}

export const EMPTY_DRAFT: ScheduleDraft = { change: null, undo: [], redo: [] };

const UNDO_STEPS = 100;

/** What the user sees. Stored dates are facts, and are arranged again only under a draft. */
export function draftedSchedule(
  stored: Schedule,
  { change }: ScheduleDraft,
  calendar: WorkCalendar,
): Schedule {
  return change ? applyChange(stored, change, calendar) : stored;
}

export type DraftStep = readonly ScheduleEdit[] | 'undo' | 'redo';

/** Makes edits as one undo step, or walks the history. A step that changes nothing is dropped. */
export function stepDraft(
  stored: Schedule,
  draft: ScheduleDraft,
  step: DraftStep,
  calendar: WorkCalendar,
): ScheduleDraft {
  const current = draftedSchedule(stored, draft, calendar);
  // A trade that is unticked and ticked again is the stored process, with all its details.
  const withStoredId = (edit: ScheduleEdit): ScheduleEdit =>
    edit.type === 'pick'
      ? { ...edit, id: pickedProcess(stored.processes, edit.code)?.id ?? edit.id }
      : edit;
  const recorded = typeof step === 'string' ? draft[step].at(-1) : undefined;
  const next = recorded
    ? applyChange(current, recorded, calendar)
    : editSchedule(current, typeof step === 'string' ? [] : step.map(withStoredId), calendar);
  const back = changeBetween(next, current);
  if (!recorded && isEmptyChange(back)) return draft;

  const total = changeBetween(stored, next);
  const staysOpen = !isEmptyChange(total) || (step !== 'undo' && needsReview(stored, calendar));
  const change = staysOpen ? total : null;
  if (step === 'undo')
    return { change, undo: draft.undo.slice(0, -1), redo: [...draft.redo, back] };
  const undo = [...draft.undo, back].slice(-UNDO_STEPS);
  return { change, undo, redo: step === 'redo' ? draft.redo.slice(0, -1) : [] };
}

/** Sets details of a process that exists only in the draft. This is no undo step. */
export function withDraftedDetails(
  draft: ScheduleDraft,
  id: string,
  details: ProcessPatch,
): ScheduleDraft {
  if (!draft.change) return draft;
  const added = draft.change.added.map((it) => (it.id === id ? { ...it, ...details } : it));
  return { ...draft, change: { ...draft.change, added } };
}

/** Takes back saves that lost to another device's, oldest first, beneath the open draft. */
export function withRefusedChanges(
  draft: ScheduleDraft,
  refused: readonly ScheduleChange[],
): ScheduleDraft {
  const changes = draft.change ? [...refused, draft.change] : refused;
  return changes.length > 0 ? { ...draft, change: changes.reduce(composeChanges) } : draft;
}
