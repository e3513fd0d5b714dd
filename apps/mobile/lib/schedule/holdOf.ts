import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry, explainStart } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from './scheduleView';

export interface Hold {
  text: string;
  /** The process that holds it, if one does. */
  by?: ScheduledProcess;
}

/** What keeps a process from starting sooner, in a few words. In order, the order says it. */
export function holdOf(process: ScheduledProcess, view: ScheduleView, format: Format): Hold | null {
  const { schedule, calendar, today } = view;
  if (schedule.arrangement !== 'flexible') return null;
  const { t } = format;
  const reason = explainStart(schedule, process, calendar, today);
  if (reason.cause === 'crewFree') {
    return { text: t('timeline.hold.crewFree', { date: format.date(reason.from) }) };
  }
  if (!('other' in reason)) return null;

  const { cause, other: by } = reason;
  const other = format.processName(by);
  const whileWaiting = catalogueEntry(by.code)?.whileWaiting;
  const text =
    cause === 'wait' && whileWaiting
      ? t('timeline.hold.drying', { subject: format.text(whileWaiting) })
      : t(`timeline.hold.${cause}`, { other });
  return { text, by };
}
