import type { ProcessStatus, ScheduledProcess } from '@chagok/contract';
import { isOverdue, openOrderDate, tasksOf } from '@chagok/scheduler';
import { dotted } from '@/lib/i18n/dotted';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { pinNotes } from '@/lib/schedule/pinNotes';
import { strayOf } from '@/lib/schedule/strayPin';
import { listedWaitText, riskReason } from '@/lib/schedule/wording';
import { gapLines } from './timelineGap';
import { companyOf, crewDayNotes, placeNotes } from './timelineNotes';

/** A row in words. It holds only plain values, so an edit redraws just the texts that it changes. */
export interface TimelineItem {
  id: string;
  code: string;
  number: number;
  name: string;
  /** Its dates and length, and the saved dates while a draft moves them. */
  when: string;
  isMoved: boolean;
  status: ProcessStatus;
  /** Its estimate. That it has none is said only once other rows have one. */
  price: string;
  isPriced: boolean;
  pinned: boolean;
  /** Its pin looks like a mistyped date. */
  isStray: boolean;
  /** Whether it is among rows that share days, and whether the next is one of those. */
  isShared: boolean;
  joinsNext: boolean;
  overdue: boolean;
  /** What the user should look at before saving. */
  caution: string;
  hasAcceptedRisk: boolean;
  notes: string;
  /** Empty unless the row is open. */
  tasks: string;
  wait: string;
  /** What else lies between this process and the next. */
  gap: string;
}

interface TimelineContext {
  view: ScheduleView;
  format: Format;
}

/** Where only the dates move, the old start takes the place of the length, so the row stays short. */
function datesOf(
  process: ScheduledProcess,
  { view, format }: TimelineContext,
): Pick<TimelineItem, 'when' | 'isMoved'> {
  const { t, range } = format;
  const { id, start, end, workDays, shortVisit, visitTime } = process;
  const dates = dotted(range(start, end), visitTime);
  const length = shortVisit ? t('timeline.shortVisit') : t('common.workDays', { count: workDays });
  const saved = view.stored.processes.find((it) => it.id === id);
  if (!saved || (saved.start === start && saved.end === end)) {
    return { when: dotted(dates, length), isMoved: false };
  }
  const when =
    saved.workDays === workDays && saved.start !== start
      ? dotted(dates, t('schedule.was', { dates: format.date(saved.start) }))
      : dotted(dates, length, t('schedule.was', { dates: range(saved.start, saved.end) }));
  return { when, isMoved: true };
}

function tasksText(process: ScheduledProcess, { view, format }: TimelineContext): string {
  const orderBy = openOrderDate(process, view.calendar);
  return dotted(
    orderBy && format.t('schedule.orderBy', { date: format.date(orderBy) }),
    ...tasksOf(process).map(format.text),
  );
}

export function timelineItem(
  process: ScheduledProcess,
  isOpen: boolean,
  context: TimelineContext,
): TimelineItem {
  const { view, format } = context;
  const { today } = view;
  const order = view.schedule.processes;
  const { id, code, status, estimateKrw } = process;
  const number = order.indexOf(process) + 1;
  const next = order[number];
  const risks = view.risks.filter((risk) => risk.process.id === id);
  const risk = risks.find(({ settled }) => !settled);
  const isOver = status === 'done' && process.waitUntil < today;
  const noPrice = order.some((it) => it.estimateKrw !== null) ? format.t('schedule.noPrice') : '';
  const company = companyOf(process, view);
  // Work done out of turn can share a day with a row far above, and with none between.
  const isAbove = (it: ScheduledProcess): boolean =>
    order.indexOf(it) < number && it.end >= process.start;
  const joinsNext = !!next && companyOf(next, view).some(isAbove);

  return {
    id,
    code,
    status,
    price: estimateKrw === null ? noPrice : format.krw(estimateKrw),
    isPriced: estimateKrw !== null,
    number,
    ...datesOf(process, context),
    name: format.processName(process),
    pinned: process.pinnedStart !== null && status === 'todo',
    isStray: strayOf(process, view.schedule) !== null,
    isShared: company.length > 0 || joinsNext,
    joinsNext,
    overdue: isOverdue(process, today),
    caution: risk ? riskReason(risk, format) : '',
    hasAcceptedRisk: !risk && risks.length > 0 && status !== 'done',
    notes: [
      ...pinNotes(process, view, format),
      ...placeNotes(process, company, view, format),
      ...crewDayNotes(process, view, format),
    ].join('\n'),
    tasks: isOpen ? tasksText(process, context) : '',
    wait: process.waitDays > 0 && !isOver ? listedWaitText(process, view.schedule, format) : '',
    gap:
      next?.status === 'todo' && next.start > today
        ? gapLines(process, next, view, format).join('\n')
        : '',
  };
}
