import type { ScheduledProcess } from '@chagok/contract';
import {
  type IsoDate,
  type Localized,
  openOrderDate,
  type Risk,
  tasksByDate,
  toDay,
} from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export interface Numbered {
  process: ScheduledProcess;
  /** Its place in the order, from 1. */
  number: number;
}

export interface DayOfWork extends Numbered {
  tasks: Localized[];
  nth: number;
  total: number;
}

/** All that falls on one day. */
export interface Agenda {
  date: IsoDate;
  isOff: boolean;
  offName: string | null;
  isMoveIn: boolean;
  isRisky: boolean;
  work: DayOfWork[];
  /** Crews that are in the middle of their work, but cannot come on this day. */
  away: Numbered[];
  waits: Numbered[];
  /** Waits that are over on this day, which is free for the next process. */
  endedWaits: Numbered[];
  orders: Numbered[];
}

/** A warning that has not been accepted belongs to its noisy days, or else to its first day. */
export function fallsOn({ settled, dates, process }: Risk, date: IsoDate): boolean {
  return !settled && (dates ?? [process.start]).includes(date);
}

/** The agenda of each of these dates, which are in order. */
export function agendasOf(view: ScheduleView, dates: readonly IsoDate[], format: Format): Agenda[] {
  const { calendar, risks, schedule } = view;
  const agendas = dates.map((date): Agenda => ({
    date,
    isOff: !calendar.isWorkDay(toDay(date)),
    offName: calendar.nameOf(date, format),
    isMoveIn: date === schedule.moveInDate,
    isRisky: risks.some((risk) => fallsOn(risk, date)),
    work: [],
    away: [],
    waits: [],
    endedWaits: [],
    orders: [],
  }));

  schedule.processes.forEach((process, index) => {
    const entry = { process, number: index + 1 };
    const tasksOn = tasksByDate(process, calendar);
    const orderBy = openOrderDate(process, calendar);
    for (const { date, work, away, waits, endedWaits, orders } of agendas) {
      const tasks = tasksOn.get(date);
      if (tasks) {
        const nth = [...tasksOn.keys()].indexOf(date) + 1;
        work.push({ ...entry, tasks, nth, total: tasksOn.size });
      } else if (process.start < date && date < process.end && process.awayDates.includes(date)) {
        away.push(entry);
      }
      if (process.end < date && date < process.waitUntil) waits.push(entry);
      if (process.end < date && date === process.waitUntil) endedWaits.push(entry);
      if (date === orderBy) orders.push(entry);
    }
  });
  return agendas;
}

/** The processes that leave a mark on any of these days, in order. */
export function processesIn(agendas: readonly Agenda[]): Numbered[] {
  const marked = agendas.flatMap(({ work, waits, orders }) => [...work, ...waits, ...orders]);
  const byNumber = new Map(marked.map((entry) => [entry.number, entry]));
  return [...byNumber.values()].sort((first, second) => first.number - second.number);
}

/** Everything that a day's cell shows, for a screen reader. */
export function spokenAgenda(agenda: Agenda, isToday: boolean, format: Format): string {
  const { t } = format;
  const nameOf = ({ process }: Numbered): string => format.processName(process);
  return [
    format.pattern(agenda.date, t('calendar.pattern.spoken')),
    isToday && t('common.today'),
    agenda.isOff && (agenda.offName ?? t('schedule.weekend')),
    agenda.isMoveIn && t('calendar.moveIn'),
    ...agenda.work.flatMap((entry) => [nameOf(entry), entry.process.visitTime]),
    agenda.isRisky && t('calendar.risk'),
    ...agenda.waits.map((entry) => t('calendar.waitAfter', { name: nameOf(entry) })),
    ...agenda.orders.map((entry) => t('calendar.lastDayToOrder', { name: nameOf(entry) })),
  ]
    .filter(Boolean)
    .join(', ');
}
