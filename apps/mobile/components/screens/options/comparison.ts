import type { ScheduledProcess } from '@chagok/contract';
import {
  daysBetween,
  estimateSums,
  moveInOutlook,
  type OptionDifference,
  optionDifferences,
  spanOf,
} from '@chagok/scheduler';
import type { Ink } from '@/components/ui/Text';
import { dotted } from '@/lib/i18n/dotted';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export interface Cell {
  text: string;
  ink?: Ink;
  note?: string | false | null;
}

/** One thing, as each of the two plans has it. */
export interface ComparisonLine {
  title: string;
  cells: Cell[];
}

export type Options = readonly [ScheduleView, ScheduleView];

function finishCell(own: ScheduleView, other: ScheduleView, format: Format): Cell {
  const [span, otherSpan] = [own, other].map(({ schedule }) => spanOf(schedule.processes));
  if (!span) return { text: format.t('options.nothing'), ink: 'secondary' };
  const count = otherSpan ? daysBetween(span.end, otherSpan.end) : 0;
  return { text: format.date(span.end), note: count > 0 && format.t('options.sooner', { count }) };
}

function spareCell({ schedule, calendar }: ScheduleView, { t }: Format): Cell {
  if (!schedule.moveInDate) return { text: t('options.noMoveIn'), ink: 'secondary' };
  const count = moveInOutlook(schedule, schedule.moveInDate, calendar)?.spareDays;
  if (count === undefined) return { text: t('options.nothing'), ink: 'secondary' };
  return count < 0
    ? { text: t('options.overDays', { count: -count }), ink: 'bad' }
    : { text: t('options.spareDays', { count }) };
}

function totalCell(own: ScheduleView, other: ScheduleView, { t, krw }: Format): Cell {
  const { estimatesKrw, unpricedCount: count } = estimateSums(own.schedule.processes);
  const savedKrw = estimateSums(other.schedule.processes).estimatesKrw - estimatesKrw;
  return {
    text: krw(estimatesKrw),
    note: dotted(
      savedKrw > 0 && t('options.cheaper', { amount: krw(savedKrw) }),
      count > 0 && t('estimates.unpriced', { count }),
    ),
  };
}

export function figureLines([first, second]: Options, format: Format): ComparisonLine[] {
  const { t } = format;
  const line = (
    title: string,
    cell: (own: ScheduleView, other: ScheduleView, format: Format) => Cell,
  ): ComparisonLine => ({
    title,
    cells: [cell(first, second, format), cell(second, first, format)],
  });
  const arrangement = line(t('site.arrangement.title'), ({ schedule }) => ({
    text: t(`site.arrangement.${schedule.arrangement}`),
  }));
  return [
    line(t('options.start'), ({ schedule }) => ({
      text: format.date(spanOf(schedule.processes)?.start ?? schedule.startDate),
    })),
    line(t('options.finish'), finishCell),
    line(t('options.spare'), (own) => spareCell(own, format)),
    // It is why two plans with the same processes can end on different days.
    ...(first.schedule.arrangement === second.schedule.arrangement ? [] : [arrangement]),
    line(t('estimates.total'), totalCell),
  ];
}

function processCell(
  process: ScheduledProcess | undefined,
  differing: OptionDifference['fields'],
  { t, krw, date }: Format,
): Cell {
  if (!process) return { text: t('options.absent'), ink: 'secondary' };
  const { workDays, estimateKrw, contactName, pinnedStart } = process;
  const texts = {
    workDays: t('common.workDays', { count: workDays }),
    estimateKrw: estimateKrw === null ? t('options.noPrice') : krw(estimateKrw),
    contactName: contactName || t('options.noContact'),
    pinnedStart: pinnedStart
      ? t('picker.pinned', { date: date(pinnedStart) })
      : t('options.unpinned'),
  };
  const fields = differing.length > 0 ? differing : (['workDays', 'estimateKrw'] as const);
  return { text: fields.map((field) => texts[field]).join('\n') };
}

export function differenceLines([first, second]: Options, format: Format): ComparisonLine[] {
  return optionDifferences(first.schedule.processes, second.schedule.processes).map(
    ({ job, sides, fields }) => ({
      title: format.processName(job),
      cells: sides.map((process) => processCell(process, fields, format)),
    }),
  );
}
