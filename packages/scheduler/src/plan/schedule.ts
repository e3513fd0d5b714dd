import { PLAN_DEFAULTS, type PlanChoices, type ScheduledProcess } from '@chagok/contract';
import { arrange, type Arranged, byRank, type Dates } from '../arrange';
import { catalogueEntry, needs } from '../catalogue';
import { typicalWorkDays } from '../scaledWorkDays';
import type { WorkCalendar } from '../workCalendar';

/** All of a plan that bears on its dates. The processes are in rank order. */
export interface Schedule extends PlanChoices {
  processes: readonly ScheduledProcess[];
}

export function emptySchedule({
  startDate,
  areaM2,
}: Pick<PlanChoices, 'startDate' | 'areaM2'>): Schedule {
  const { moveInDate, arrangement, sharesDays } = PLAN_DEFAULTS;
  return { startDate, areaM2, moveInDate, arrangement, sharesDays, processes: [] };
}

function isPrerequisite(other: ScheduledProcess, process: ScheduledProcess): boolean {
  if (!process.secondVisit && !other.secondVisit) return needs(process.code, other.code);
  // A second visit has no place in the catalogue's order, so its rank decides.
  return (
    other.rank < process.rank && (other.code === process.code || needs(process.code, other.code))
  );
}

/** A schedule's processes as `arrange` and `findWarnings` take them, with their present dates. */
export function withPrerequisites(processes: readonly ScheduledProcess[]): Arranged[] {
  return processes.map((process, index) => {
    const { id, rank, workDays, waitDays, waitIsCalendar, status, start, end, waitUntil } = process;
    const mustFollow = processes
      .filter((other) => isPrerequisite(other, process))
      .map((other) => other.id);
    const previous = processes[index - 1];
    if (previous && !catalogueEntry(previous.code)) mustFollow.push(previous.id);

    return {
      id,
      rank,
      workDays,
      waitDays,
      waitIsCalendar,
      mustFollow,
      pinnedStart: process.pinnedStart ?? (status === 'todo' ? null : start),
      keptDates: status === 'done' ? { start, end, waitUntil } : undefined,
      start,
      end,
      waitUntil,
    };
  });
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

/** Works out every date again from the plan's start, the catalogue and what the user has set. */
export function rearrange(schedule: Schedule, calendar: WorkCalendar): Schedule {
  const { startDate, areaM2 } = schedule;
  const processes = inStrictOrder(schedule.processes).map((it) => withTypicalValues(it, areaM2));
  const arranged = arrange({ startDate, processes: withPrerequisites(processes) }, calendar);
  return {
    ...schedule,
    processes: processes.map((process, index) => {
      const { start, end, waitUntil } = arranged[index] ?? process;
      return { ...process, start, end, waitUntil };
    }),
  };
}

export function sameDates(first: Dates, second: Dates): boolean {
  return (
    first.start === second.start && first.end === second.end && first.waitUntil === second.waitUntil
  );
}

/** Whether a new off day, catalogue or holiday table would move these saved dates. */
export function needsReview(schedule: Schedule, calendar: WorkCalendar): boolean {
  const { processes } = rearrange(schedule, calendar);
  return processes.some((fresh, index) => !sameDates(fresh, schedule.processes[index] ?? fresh));
}
