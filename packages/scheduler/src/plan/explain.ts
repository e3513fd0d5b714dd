import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';
import { datesBetween, type IsoDate, toDay } from '../days';
import { isStarted } from '../rules/dated';
import type { StartReason } from '../rules/policy';
import { typicalWorkDays } from '../scaledWorkDays';
import type { WorkCalendar } from '../workCalendar';
import { policyOf, type Schedule } from './schedule';

export type LengthReason =
  { cause: 'typical' | 'own' | 'actual' } | { cause: 'scaled' | 'edited'; typicalDays: number };

/** Asks the rules that place the work, so the answer cannot drift from the dates. */
export function explainStart(
  schedule: Schedule,
  process: ScheduledProcess,
  calendar: WorkCalendar,
  today?: IsoDate,
): StartReason {
  if (isStarted(process)) return { cause: 'started' };
  if (process.pinnedStart) return { cause: 'pinned' };
  return policyOf(schedule).explain(schedule, process, calendar, today);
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
  return datesBetween(from, to).filter((date) => !calendar.isWorkDay(toDay(date)));
}
