import type { ProcessStatus, ScheduledProcess } from '@chagok/contract';
import {
  daysBetween,
  type IsoDate,
  isOverdue,
  offDatesBetween,
  orderByDate,
} from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { holidaysBetween, pinNotes } from '@/lib/schedule/whyThisDate';
import { riskReason, waitText } from '@/lib/schedule/wording';

/** A row in words. It holds only plain values, so an edit redraws just the texts that it changes. */
export interface TimelineItem {
  id: string;
  code: string;
  number: number;
  name: string;
  dates: string;
  workDays: number;
  status: ProcessStatus;
  estimateKrw: number | null;
  pinned: boolean;
  overdue: boolean;
  orderBy: string;
  /** The saved dates, while a draft moves them. */
  was: string;
  notes: string;
  risk: string;
  riskSettled: boolean;
  wait: string;
  /** What else lies between this process and the next. */
  gap: string;
}

function gapText(
  process: ScheduledProcess,
  next: ScheduledProcess,
  view: ScheduleView,
  format: Format,
): string {
  const { calendar } = view;
  const holidays = holidaysBetween(process.end, next.start, calendar, format);
  const offDays = offDatesBetween(process.waitUntil, next.start, calendar).length;
  const freeDays = daysBetween(process.waitUntil, next.start) - 1 - offDays;
  if (freeDays > 0)
    return [...holidays, format.t('schedule.freeDays', { count: freeDays })].join('\n');
  return holidays.length === 0 && offDays > 0 ? format.t('schedule.weekend') : holidays.join('\n');
}

export function timelineItem(
  process: ScheduledProcess,
  index: number,
  view: ScheduleView,
  today: IsoDate,
  format: Format,
): TimelineItem {
  const { t } = format;
  const { id, code, start, end, workDays, status, estimateKrw } = process;
  const next = view.schedule.processes[index + 1];
  const stored = view.stored.processes.find((it) => it.id === id);
  const moved = stored && (stored.start !== start || stored.end !== end);
  const risks = view.risks.filter((risk) => risk.process.id === id);
  const risk = risks.find(({ settled }) => !settled) ?? risks[0];
  const orderBy = status === 'todo' ? orderByDate(process, view.calendar) : null;
  const skipped = holidaysBetween(start, end, view.calendar, format);

  return {
    id,
    code,
    workDays,
    status,
    estimateKrw,
    number: index + 1,
    name: format.processName(process),
    dates: format.range(start, end),
    pinned: process.pinnedStart !== null,
    overdue: isOverdue(process, today),
    orderBy: orderBy ? t('schedule.orderBy', { date: format.date(orderBy) }) : '',
    was: moved ? t('schedule.was', { dates: format.range(stored.start, stored.end) }) : '',
    notes: [
      ...pinNotes(process, view, format),
      ...skipped.map((holiday) => t('schedule.skips', { holiday })),
    ].join('\n'),
    risk: risk ? riskReason(risk, format) : '',
    riskSettled: risk?.settled ?? false,
    wait: process.waitDays > 0 ? waitText(process, format) : '',
    gap: next ? gapText(process, next, view, format) : '',
  };
}
