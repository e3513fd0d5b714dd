import { patchedProcess, type ProcessFacts } from '@chagok/contract';
import {
  changeToShow,
  draftedSchedule,
  factsAfter,
  factsOf,
  type IsoDate,
  type MovedStarts,
  movedStarts,
  type Report,
  sameFacts,
  scheduleAfterFacts,
  type WorkCalendar,
} from '@chagok/scheduler';
import type { PlanData } from '@/lib/store/accountData';
import type { Write } from '@/lib/store/write';
import { draftCommit, type Outcome, storedSchedule } from './scheduleCommits';

// A fact is stored at once, by one write. What follows from it is a draft, and no undo step.

/** What a report changed, which is all that taking it back needs. */
export interface Recorded {
  id: string;
  before: ProcessFacts;
  after: ProcessFacts;
  moved: MovedStarts;
}

interface Moment {
  calendar: WorkCalendar;
  revision: string;
  today: IsoDate;
}

function storeFacts(
  data: PlanData,
  id: string,
  facts: ProcessFacts,
  { calendar, revision, today }: Moment,
  putBack?: MovedStarts,
): { outcome: Outcome; moved: MovedStarts } {
  const processes = data.processes.map((it) => (it.id === id ? patchedProcess(it, facts) : it));
  const patched = { ...data, processes };
  const stored = storedSchedule(data, calendar);
  const recorded = storedSchedule(patched, calendar);
  const shown = draftedSchedule(stored, data.draft, calendar, today);
  const next = scheduleAfterFacts({ stored, recorded, shown }, calendar, today, putBack);

  const draft = { ...data.draft, change: changeToShow(recorded, next) };
  const following = draftCommit(patched, draft, calendar, revision, today);
  const write: Write = { type: 'updateProcess', planId: data.plan.id, id, body: facts };
  return {
    outcome:
      'refusal' in following
        ? following
        : { ...following, writes: [write, ...(following.writes ?? [])] },
    moved: movedStarts(shown, next, id),
  };
}

/** `recorded` is absent if the report was refused, or said nothing new. */
export function reportCommit(
  data: PlanData,
  id: string,
  report: Report,
  moment: Moment,
): { outcome: Outcome; recorded?: Recorded } {
  const { calendar, today } = moment;
  const shown = draftedSchedule(storedSchedule(data, calendar), data.draft, calendar, today);
  const process = shown.processes.find((it) => it.id === id);
  if (!process) return { outcome: {} };
  const after = factsAfter(process, report, today);
  if ('refusal' in after) return { outcome: after };
  if (sameFacts(process, after)) return { outcome: {} };
  // Discard would take the fact away with its process.
  if (!data.processes.some((it) => it.id === id)) return { outcome: { refusal: 'onlyDrafted' } };

  const { outcome, moved } = storeFacts(data, id, after, moment);
  return { outcome, recorded: { id, before: factsOf(process), after, moved } };
}

/** Restores the status, both real dates and what they moved, unless newer facts have replaced them. */
export function takeBackCommit(
  data: PlanData,
  { id, before, after, moved }: Recorded,
  moment: Moment,
): Outcome {
  const process = data.processes.find((it) => it.id === id);
  return process && sameFacts(process, after)
    ? storeFacts(data, id, before, moment, moved).outcome
    : {};
}
