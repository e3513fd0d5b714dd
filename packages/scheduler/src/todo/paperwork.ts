import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';
import { type Day, type IsoDate, toDate, toDay } from '../days';
import type { WorkCalendar } from '../workCalendar';

export type PaperworkStep = 'askOffice' | 'consent' | 'permit' | 'permitIfWall' | 'notice';

export interface Paperwork {
  step: PaperworkStep;
  date: IsoDate;
}

/** Neighbours are seldom all at home on one evening. */
const WORK_DAYS_FOR_CONSENT = 2;

export function workDaysBefore(day: Day, count: number, calendar: WorkCalendar): Day {
  let earlier = day;
  for (let left = count; left > 0; left--) earlier = calendar.lastWorkDay(earlier - 1);
  return earlier;
}

/** The last day to hand something in, so that the catalogue's wait for it is over in time. */
function handInBy(code: string, firstDay: Day, calendar: WorkCalendar): Day {
  const { waitDays = 0, waitIsCalendar = true } = catalogueEntry(code) ?? {};
  return waitIsCalendar
    ? calendar.lastWorkDay(firstDay - waitDays)
    : workDaysBefore(firstDay, waitDays, calendar);
}

/** Counted back from the first day on site. What a plan holds as a process is left to that. */
export function paperworkBefore(
  firstDay: IsoDate,
  processes: readonly ScheduledProcess[],
  calendar: WorkCalendar,
): Paperwork[] {
  const holds = (code: string): boolean => processes.some((process) => process.code === code);
  const needsPermit = !holds('permit') && (holds('extension') || holds('demolition'));
  const noticeBy = handInBy('consent', toDay(firstDay), calendar);
  const permitBy = handInBy('permit', toDay(firstDay), calendar);
  // Both the office and the district ask for the signatures.
  const consentBy = workDaysBefore(needsPermit ? permitBy : noticeBy, 1, calendar);

  const steps: [PaperworkStep, Day][] = [];
  if (!holds('consent')) {
    steps.push(
      ['askOffice', workDaysBefore(consentBy, WORK_DAYS_FOR_CONSENT, calendar)],
      ['consent', consentBy],
      ['notice', noticeBy],
    );
  }
  if (needsPermit) steps.push([holds('extension') ? 'permit' : 'permitIfWall', permitBy]);
  return steps.map(([step, day]) => ({ step, date: toDate(day) }));
}
