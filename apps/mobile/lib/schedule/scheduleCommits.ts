import { LIMITS, pickFields, PLAN_CHOICE_FIELDS, type ProcessPatch } from '@chagok/contract';
import {
  acceptRisks,
  changeBetween,
  draftedSchedule,
  type DraftStep,
  EMPTY_DRAFT,
  NO_CHANGE,
  type Schedule,
  spanOf,
  stepDraft,
  withDraftedDetails,
  type WorkCalendar,
} from '@chagok/scheduler';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit, Write } from '@/lib/store/write';

export type ScheduleRefusal = 'tooManyProcesses' | 'pastLastDate';

export function storedSchedule({
  plan,
  processes,
}: Pick<PlanData, 'plan' | 'processes'>): Schedule {
  return { ...pickFields(plan, PLAN_CHOICE_FIELDS), processes };
}

/** A stated limit that this schedule passes, and that the server would refuse it for. */
export function refusalOf({ processes }: Schedule): ScheduleRefusal | null {
  if (processes.length > LIMITS.processesPerPlan) return 'tooManyProcesses';
  return (spanOf(processes)?.waitUntil ?? '') > LIMITS.lastDate ? 'pastLastDate' : null;
}

function saveWrite(
  data: PlanData,
  schedule: Schedule,
  status: 'draft' | 'saved',
  revision: string,
): Write {
  return {
    type: 'saveSchedule',
    planId: data.plan.id,
    body: {
      baseRevision: data.plan.revision,
      revision,
      status,
      ...pickFields(schedule, PLAN_CHOICE_FIELDS),
      processes: [...schedule.processes],
    },
    change: changeBetween(storedSchedule(data), schedule),
  };
}

/** An edit, undo or redo. It goes into the draft, or straight to a plan that was never saved. */
export function stepCommit(
  data: PlanData,
  step: DraftStep,
  calendar: WorkCalendar,
  revision: string,
): Commit | { refusal: ScheduleRefusal } {
  const stored = storedSchedule(data);
  const draft = stepDraft(stored, data.draft, step, calendar);
  if (draft === data.draft) return {};
  const schedule = draftedSchedule(stored, draft, calendar);
  const refusal = refusalOf(schedule);
  if (refusal) return { refusal };

  const planId = data.plan.id;
  if (data.plan.status === 'saved' || !draft.change) return { drafts: { [planId]: draft } };
  return {
    writes: [saveWrite(data, schedule, 'draft', revision)],
    drafts: { [planId]: { ...draft, change: null } },
  };
}

/** Save, or "Save anyway": the dates on screen become facts, and their warnings are accepted. */
export function saveCommit(
  data: PlanData,
  calendar: WorkCalendar,
  revision: string,
): Commit | { refusal: ScheduleRefusal } {
  const schedule = draftedSchedule(storedSchedule(data), data.draft, calendar);
  const refusal = refusalOf(schedule);
  if (refusal) return { refusal };
  const accepted = { ...schedule, processes: acceptRisks(schedule.processes) };
  return { writes: [saveWrite(data, accepted, 'saved', revision)], ...discardCommit(data) };
}

export function discardCommit({ plan }: PlanData): Commit {
  return { drafts: { [plan.id]: EMPTY_DRAFT } };
}

/** Opens what today's calendar and catalogue make of the saved dates, as a draft. */
export function reviewCommit({ plan, draft }: PlanData): Commit {
  return { drafts: { [plan.id]: { ...draft, change: draft.change ?? NO_CHANGE } } };
}

/** Contact, estimate, notes and status are stored at once, unless the process is only drafted. */
export function detailsCommit(data: PlanData, id: string, details: ProcessPatch): Commit {
  const planId = data.plan.id;
  return data.processes.some((process) => process.id === id)
    ? { writes: [{ type: 'updateProcess', planId, id, body: details }] }
    : { drafts: { [planId]: withDraftedDetails(data.draft, id, details) } };
}
