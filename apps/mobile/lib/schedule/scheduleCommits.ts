import {
  isNeverSaved,
  LIMITS,
  pickFields,
  PLAN_CHOICE_FIELDS,
  type PlanStatus,
  type ProcessDetails,
} from '@chagok/contract';
import {
  acceptRisks,
  changeBetween,
  draftedSchedule,
  type DraftStep,
  EMPTY_DRAFT,
  type FactRefusal,
  type IsoDate,
  isStarted,
  reviewDraft,
  type Schedule,
  type ScheduleDraft,
  scheduleFrom,
  spanOf,
  stepDraft,
  withDraftedDetails,
  withShownStarts,
  type WorkCalendar,
} from '@chagok/scheduler';
import { weakMapMemoize } from 'reselect';
import type { PlanData } from '@/lib/store/accountData';
import type { Commit, Write } from '@/lib/store/write';

export type ScheduleRefusal =
  | 'tooManyProcesses'
  | 'pastLastDate'
  | 'alreadyStarted'
  | 'onlyDrafted'
  | 'staleOffer'
  | FactRefusal;

export type Outcome = Commit | { refusal: ScheduleRefusal };

const rememberedSchedule = weakMapMemoize(scheduleFrom);

/** The saved schedule, with what really happened laid over it. */
export function storedSchedule(
  { plan, processes }: Pick<PlanData, 'plan' | 'processes'>,
  calendar: WorkCalendar,
): Schedule {
  return rememberedSchedule(plan, processes, calendar);
}

/** A stated limit that this schedule passes, and that the server would refuse it for. */
function refusalOf({ processes }: Schedule): ScheduleRefusal | null {
  if (processes.length > LIMITS.processesPerPlan) return 'tooManyProcesses';
  return (spanOf(processes)?.waitUntil ?? '') > LIMITS.lastDate ? 'pastLastDate' : null;
}

function saveWrite(
  { plan }: PlanData,
  stored: Schedule,
  schedule: Schedule,
  status: PlanStatus,
  revision: string,
): Write {
  return {
    type: 'saveSchedule',
    planId: plan.id,
    body: {
      baseRevision: plan.revision,
      revision,
      status,
      ...pickFields(schedule, PLAN_CHOICE_FIELDS),
      // The backend would make a payment of a figure that a returning process still carries.
      processes: schedule.processes.map(({ paidKrw, ...process }) => process),
    },
    change: changeBetween(stored, schedule),
  };
}

/** Keeps a draft. A plan that was never saved takes its dates at once, as no crew knows them. */
export function draftCommit(
  data: PlanData,
  draft: ScheduleDraft,
  calendar: WorkCalendar,
  revision: string,
  today?: IsoDate,
): Outcome {
  const { plan } = data;
  const stored = storedSchedule(data, calendar);
  const schedule = draftedSchedule(stored, draft, calendar, today);
  const refusal = refusalOf(schedule);
  if (refusal) return { refusal };
  if (!isNeverSaved(plan) || !draft.change) return { drafts: { [plan.id]: draft } };
  return {
    writes: [saveWrite(data, stored, schedule, plan.status, revision)],
    drafts: { [plan.id]: { ...draft, change: null } },
  };
}

/** An edit, undo or redo. */
export function stepCommit(
  data: PlanData,
  step: DraftStep,
  calendar: WorkCalendar,
  revision: string,
  today?: IsoDate,
): Outcome {
  const stored = storedSchedule(data, calendar);
  const pinned =
    typeof step === 'string' ? [] : step.flatMap((it) => (it.type === 'pin' ? it.id : []));
  if (stored.processes.some((it) => isStarted(it) && pinned.includes(it.id)))
    return { refusal: 'alreadyStarted' };
  const draft = stepDraft(stored, data.draft, step, calendar, today);
  return draft === data.draft ? {} : draftCommit(data, draft, calendar, revision, today);
}

/** Save, or "Save anyway": the dates on screen are stored, and their warnings are accepted. */
export function saveCommit(
  data: PlanData,
  calendar: WorkCalendar,
  revision: string,
  today?: IsoDate,
): Outcome {
  const stored = storedSchedule(data, calendar);
  const schedule = draftedSchedule(stored, data.draft, calendar, today);
  const refusal = refusalOf(schedule);
  if (refusal) return { refusal };
  const write = saveWrite(data, stored, acceptRisks(schedule, calendar, today), 'saved', revision);
  return { writes: [write], ...discardCommit(data) };
}

export function discardCommit({ plan }: PlanData): Commit {
  return { drafts: { [plan.id]: EMPTY_DRAFT } };
}

/** Opens what the facts and today's calendar and catalogue make of the dates, as a draft. */
export function reviewCommit(data: PlanData, calendar: WorkCalendar, today: IsoDate): Commit {
  const draft = reviewDraft(storedSchedule(data, calendar), data.draft, calendar, today);
  return { drafts: { [data.plan.id]: draft } };
}

/** Makes the draft hold the dates that are on screen, where another device has moved them. */
export function keepShownCommit(data: PlanData, calendar: WorkCalendar, today: IsoDate): Commit {
  const stored = storedSchedule(data, calendar);
  const draft = withShownStarts(
    stored,
    data.draft,
    draftedSchedule(stored, data.draft, calendar, today),
  );
  return draft === data.draft ? {} : { drafts: { [data.plan.id]: draft } };
}

/** Contact, estimate and notes are stored at once, unless the process is only drafted. */
export function detailsCommit(
  data: PlanData,
  id: string,
  details: Partial<ProcessDetails>,
): Commit {
  const planId = data.plan.id;
  return data.processes.some((process) => process.id === id)
    ? { writes: [{ type: 'updateProcess', planId, id, body: details }] }
    : { drafts: { [planId]: withDraftedDetails(data.draft, id, details) } };
}
