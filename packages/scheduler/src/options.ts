import { FACT_FIELDS, pickFields, PROCESS_DEFAULTS, type ScheduledProcess } from '@chagok/contract';
import type { IsoDate } from './days';
import { editSchedule } from './plan/editSchedule';
import { spanOf } from './plan/progress';
import type { Schedule } from './plan/schedule';
import type { WorkCalendar } from './workCalendar';

// Two plans as options for one renovation.

const NOTHING_HAPPENED = pickFields(PROCESS_DEFAULTS, [...FACT_FIELDS, 'paidKrw', 'orderedOn']);

/** What was planned, without what has happened. `newIds` is by old process id. */
export function copySchedule(
  schedule: Schedule,
  newIds: ReadonlyMap<string, string>,
  calendar: WorkCalendar,
  today: IsoDate,
): Schedule {
  const renamed = (id: string): string => newIds.get(id) ?? id;
  const ahead = (date: IsoDate | null): IsoDate | null => (date && date >= today ? date : null);
  const startDate = ahead(schedule.startDate) ?? today;
  const processes = schedule.processes.map((process) => ({
    ...process,
    ...NOTHING_HAPPENED,
    id: renamed(process.id),
    pinnedStart: ahead(process.pinnedStart),
    sharesDayWith: process.sharesDayWith.flatMap((id) => newIds.get(id) ?? []),
    acceptedWarnings: process.acceptedWarnings.map((key) => key.split(' ').map(renamed).join(' ')),
  }));
  const restart = { type: 'plan', startDate, moveInDate: ahead(schedule.moveInDate) } as const;
  // Flexible dates follow a change of start, so work that began early counts as the old start.
  const began = spanOf(processes.filter(({ start }) => start < today))?.start ?? schedule.startDate;
  const oldStart = began < schedule.startDate ? began : schedule.startDate;
  return editSchedule({ ...schedule, startDate: oldStart, processes }, [restart], calendar);
}

const COMPARED = ['workDays', 'estimateKrw', 'contactName', 'pinnedStart'] as const;

export interface OptionDifference {
  /** Either side's, for its name. */
  job: ScheduledProcess;
  /** The same work in each plan, where the plan has it. */
  sides: [ScheduledProcess | undefined, ScheduledProcess | undefined];
  /** What differs when both have it. Dates are left out, as one change moves all later ones. */
  fields: (typeof COMPARED)[number][];
}

/** The processes that only one plan has, or that the two price, book or size differently. */
export function optionDifferences(
  first: readonly ScheduledProcess[],
  second: readonly ScheduledProcess[],
): OptionDifference[] {
  const unmatched = new Set(second);
  const paired = first.map((job): OptionDifference => {
    const twin = [...unmatched].find(
      (it) => it.code === job.code && it.name === job.name && it.secondVisit === job.secondVisit,
    );
    if (twin) unmatched.delete(twin);
    const fields = twin ? COMPARED.filter((field) => job[field] !== twin[field]) : [];
    return { job, sides: [job, twin], fields };
  });
  return [
    ...paired.filter(({ sides, fields }) => !sides[1] || fields.length > 0),
    ...[...unmatched].map((job): OptionDifference => ({
      job,
      sides: [undefined, job],
      fields: [],
    })),
  ].sort((one, other) => one.job.rank - other.job.rank);
}
