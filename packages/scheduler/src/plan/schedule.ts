import {
  pickFields,
  PLAN_CHOICE_FIELDS,
  PLAN_DEFAULTS,
  type PlanChoices,
  type ScheduledProcess,
} from '@chagok/contract';
import { byRank, type Dates } from '../arrange';
import { catalogueEntry } from '../catalogue';
import type { IsoDate } from '../days';
import { dated, withFacts } from '../rules/dated';
import { flexible } from '../rules/flexible';
import { inOrder } from '../rules/inOrder';
import type { Occasion, Policy } from '../rules/policy';
import { typicalWorkDays } from '../scaledWorkDays';
import type { WorkCalendar } from '../workCalendar';

/**
 * All of a plan that bears on its dates. The processes are in the order shown: by rank, or by date
 * in a flexible plan. Started work has its real dates as `start` and `end`.
 */
export interface Schedule extends PlanChoices {
  processes: readonly ScheduledProcess[];
}

export function policyOf({ arrangement }: Pick<Schedule, 'arrangement'>): Policy {
  return arrangement === 'flexible' ? flexible : inOrder;
}

export function emptySchedule({
  startDate,
  areaM2,
}: Pick<PlanChoices, 'startDate' | 'areaM2'>): Schedule {
  const { moveInDate, arrangement, sharesDays } = PLAN_DEFAULTS;
  return { startDate, areaM2, moveInDate, arrangement, sharesDays, processes: [] };
}

/** Stored records as a schedule. Facts are laid over them, and nothing else moves. */
export function scheduleFrom(
  plan: PlanChoices,
  stored: readonly ScheduledProcess[],
  calendar: WorkCalendar,
): Schedule {
  const processes = policyOf(plan).sorted(stored.map((it) => withFacts(it, calendar)));
  return { ...pickFields(plan, PLAN_CHOICE_FIELDS), processes };
}

function withTypicalValues(process: ScheduledProcess, areaM2: number): ScheduledProcess {
  const entry = catalogueEntry(process.code);
  if (!entry || process.status === 'done') return process;
  const { waitDays, waitIsCalendar } = process.waitEdited ? process : entry;
  const workDays = process.workDaysEdited ? process.workDays : typicalWorkDays(entry, areaM2);
  return { ...process, workDays, waitDays, waitIsCalendar };
}

/** Sorts by rank and makes ranks distinct, as an insertion or a second device can repeat one. */
function inStrictOrder(processes: readonly ScheduledProcess[]): ScheduledProcess[] {
  let lastRank = -1;
  return byRank(processes).map((process) => {
    lastRank = Math.max(process.rank, lastRank + 1);
    return lastRank === process.rank ? process : { ...process, rank: lastRank };
  });
}

/** Works out each process's length, end and wait from its own start. None moves another. */
export function withOwnDates(schedule: Schedule, calendar: WorkCalendar): Schedule {
  const processes = inStrictOrder(schedule.processes).map((it) =>
    dated(withTypicalValues(it, schedule.areaM2), calendar),
  );
  return { ...schedule, processes: policyOf(schedule).sorted(processes) };
}

/** Works out the dates again from the facts, the catalogue and what the user has set. */
export function rearrange(
  schedule: Schedule,
  calendar: WorkCalendar,
  occasion: Partial<Occasion> = {},
): Schedule {
  const whole = { before: schedule, isReview: !occasion.before, ...occasion };
  const processes = policyOf(schedule).place(withOwnDates(schedule, calendar), calendar, whole);
  return { ...schedule, processes };
}

export function sameDates(first: Dates, second: Dates): boolean {
  return (
    first.start === second.start && first.end === second.end && first.waitUntil === second.waitUntil
  );
}

/** Whether a fact, or a new off day, catalogue or holiday table, would move these dates. */
export function needsReview(schedule: Schedule, calendar: WorkCalendar, today?: IsoDate): boolean {
  const present = new Map(schedule.processes.map((it) => [it.id, it]));
  const { processes } = rearrange(schedule, calendar, { today });
  return processes.some((fresh) => !sameDates(fresh, present.get(fresh.id) ?? fresh));
}
