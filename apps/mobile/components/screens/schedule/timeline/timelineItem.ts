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

// In a longer pause, a holiday more or less explains nothing.
const MOST_FREE_DAYS_WITH_HOLIDAYS = 10;

/** What fills the days between a process and the next, apart from its own wait. */
function gapLines(index: number, { calendar, schedule }: ScheduleView, format: Format): string[] {
  const process = schedule.processes[index];
  const next = schedule.processes[index + 1];
  if (!process || !next || daysBetween(process.end, next.start) <= 1) return [];

  // After an early pin, an older process can be what the next one is waiting for.
  const holder = schedule.processes
    .slice(0, index)
    .reduce((latest, it) => (it.waitUntil > latest.waitUntil ? it : latest), process);
  const offDays = offDatesBetween(holder.waitUntil, next.start, calendar).length;
  const freeDays = daysBetween(holder.waitUntil, next.start) - 1 - offDays;
  const lines = [
    ...(holder !== process && holder.waitDays > 0 ? [waitText(holder, format)] : []),
    ...(freeDays > MOST_FREE_DAYS_WITH_HOLIDAYS
      ? []
      : holidaysBetween(process.end, next.start, calendar, format)),
    ...(freeDays > 0 ? [format.t('schedule.freeDays', { count: freeDays })] : []),
  ];
  return lines.length === 0 && offDays > 0 ? [format.t('schedule.weekend')] : lines;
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
    gap: gapLines(index, view, format).join('\n'),
  };
}
