import type { ScheduledProcess } from '@chagok/contract';
import {
  explainLength,
  explainStart,
  type IsoDate,
  isWeekend,
  offDatesBetween,
  toDay,
} from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import type { NamedCalendar } from './namedCalendar';
import type { ScheduleView } from './scheduleView';
import { waitSubject } from './wording';

/** `Children's Day, Wed 5 May` for each weekday that is off, strictly between two dates. */
export function holidaysBetween(
  from: IsoDate,
  to: IsoDate,
  calendar: NamedCalendar,
  format: Format,
): string[] {
  return offDatesBetween(from, to, calendar).flatMap((date) => {
    const name = !isWeekend(toDay(date)) && calendar.nameOf(date, format);
    return name ? format.t('schedule.holiday', { name, date: format.date(date) }) : [];
  });
}

export function whyStart(process: ScheduledProcess, view: ScheduleView, format: Format): string {
  const { t } = format;
  const reason = explainStart(view.schedule, process, view.calendar, view.today);
  const start = format.date(process.start);
  if (!('from' in reason)) return t(`process.why.${reason.cause}`, { start });

  const from = format.date(reason.from);
  const onTheDay = reason.from === process.start;
  switch (reason.cause) {
    case 'planStart':
      return t(onTheDay ? 'process.why.planStart' : 'process.why.planStartOff', { from, start });
    case 'crewFree':
      return t('process.why.crewFree', { from, start });
    case 'flatTaken':
    case 'sameDay':
    case 'previous': {
      const { other } = reason;
      const end = format.date(other.end);
      const names = { name: format.processName(process), other: format.processName(other) };
      return t(`process.why.${reason.cause}`, { ...names, end, start });
    }
    case 'wait': {
      const subject = waitSubject(reason.other, format);
      return t(onTheDay ? 'process.why.wait' : 'process.why.waitOff', { subject, from, start });
    }
  }
}

export function whyLength(process: ScheduledProcess, areaM2: number, { t }: Format): string {
  const reason = explainLength(process, areaM2);
  return t(`process.length.${reason.cause}`, {
    count: process.workDays,
    days: t('common.workDays', { count: process.workDays }),
    typical: 'typicalDays' in reason ? t('common.days', { count: reason.typicalDays }) : '',
    area: t('common.area', { area: areaM2 }),
  });
}
