import type { ScheduledProcess } from '@chagok/contract';
import { earliestStart } from '../arrange';
import { catalogueEntry } from '../catalogue';
import { datesFrom, type IsoDate, toDate, toDay } from '../days';
import { typicalWorkDays } from '../scaledWorkDays';
import type { WorkCalendar } from '../workCalendar';
import { type Schedule, withPrerequisites } from './schedule';

export type StartReason =
  /** `outdated` is a saved date that today's calendar or catalogue would no longer give. */
  | { cause: 'pinned' | 'started' | 'outdated' }
  /** `from` is the first day allowed. The start is later only if that is an off day. */
  | { cause: 'planStart'; from: IsoDate }
  | { cause: 'previous' | 'wait'; from: IsoDate; other: ScheduledProcess };

export type LengthReason =
  { cause: 'typical' | 'own' | 'actual' } | { cause: 'scaled' | 'edited'; typicalDays: number };

/** Asks the rule that `arrange` uses, so the answer cannot drift from the dates. */
export function explainStart(
  { processes, startDate }: Schedule,
  process: ScheduledProcess,
  calendar: WorkCalendar,
): StartReason {
  if (process.status !== 'todo') return { cause: 'started' };
  if (process.pinnedStart) return { cause: 'pinned' };

  const inputs = withPrerequisites(processes);
  const index = processes.findIndex(({ id }) => id === process.id);
  const input = inputs[index];
  if (!input) throw new RangeError(`Not in this schedule: ${process.id}`);
  const earlier = inputs
    .slice(0, index)
    .map((it) => ({ process: it, end: toDay(it.end), waitUntil: toDay(it.waitUntil) }));

  const earliest = earliestStart(input, earlier, toDay(startDate));
  if (calendar.firstWorkDay(earliest.day) !== toDay(process.start)) return { cause: 'outdated' };
  const from = toDate(earliest.day);
  const other = processes.find(({ id }) => id === earliest.other?.id);
  return other && earliest.cause !== 'planStart'
    ? { cause: earliest.cause, from, other }
    : { cause: 'planStart', from };
}

export function explainLength(process: ScheduledProcess, areaM2: number): LengthReason {
  const entry = catalogueEntry(process.code);
  if (process.status === 'done') return { cause: 'actual' };
  if (!entry) return { cause: 'own' };
  if (process.workDaysEdited)
    return { cause: 'edited', typicalDays: typicalWorkDays(entry, areaM2) };
  return process.workDays > entry.defaultWorkDays
    ? { cause: 'scaled', typicalDays: entry.defaultWorkDays }
    : { cause: 'typical' };
}

/** The off days that are stepped over strictly between two dates. */
export function offDatesBetween(from: IsoDate, to: IsoDate, calendar: WorkCalendar): IsoDate[] {
  return datesFrom(from, to)
    .slice(1, -1)
    .filter((date) => !calendar.isWorkDay(toDay(date)));
}
