import type { ProcessChoices } from '@chagok/contract';
import { type Day, type IsoDate, isWeekend, toDay, weekdayOf } from './days';

export interface WorkCalendar {
  isWorkDay(day: Day): boolean;
  /** A holiday or one of the user's off days, on whatever weekday. */
  isHoliday(day: Day): boolean;
  /** The first work day on or after this one. */
  firstWorkDay(day: Day): Day;
  /** The last work day on or before this one. */
  lastWorkDay(day: Day): Day;
  /** Counts work days after `day`, which need not be one itself. */
  addWorkDays(day: Day, count: number): Day;
  /** From the first day up to, but without, the second. None if that is the earlier. */
  workDaysBetween(from: Day, to: Day): number;
}

const FRIDAY = 4;
const SATURDAY = 5;
const WEEKDAYS = 5;

/** Counts Mondays to Fridays after `day`, a week at a time. */
function addWeekdays(day: Day, count: number): Day {
  const monday = day - weekdayOf(day);
  const offset = Math.min(weekdayOf(day), FRIDAY) + count;
  return monday + Math.floor(offset / WEEKDAYS) * 7 + (offset % WEEKDAYS);
}

/** Mondays to Fridays before `day`, counted from the Monday before day 0. */
function weekdaysBefore(day: Day): number {
  return Math.floor((day + 3) / 7) * WEEKDAYS + Math.min(weekdayOf(day), WEEKDAYS);
}

/** Saturdays, Sundays and exactly these dates are off. */
export function workCalendar(offDays: readonly IsoDate[]): WorkCalendar {
  const off = new Set(offDays.map(toDay));
  const offInOrder = [...off]
    .filter((day) => !isWeekend(day))
    .sort((first, second) => first - second);
  const isWorkDay = (day: Day): boolean => !isWeekend(day) && !off.has(day);

  function nearestWorkDay(from: Day, step: 1 | -1): Day {
    let day = from;
    while (!isWorkDay(day)) day += step;
    return day;
  }

  return {
    isWorkDay,
    isHoliday: (day) => off.has(day),
    firstWorkDay: (day) => nearestWorkDay(day, 1),
    lastWorkDay: (day) => nearestWorkDay(day, -1),
    addWorkDays(from, count) {
      if (count === 0) return from;
      let day = addWeekdays(from, count);
      // Each off day that was counted has to be made up for.
      for (const offDay of offInOrder) {
        if (offDay > day) break;
        if (offDay > from) day = addWeekdays(day, 1);
      }
      return day;
    },
    workDaysBetween(from, to) {
      const offCount = offInOrder.filter((day) => from <= day && day < to).length;
      return Math.max(0, weekdaysBefore(to) - weekdaysBefore(from) - offCount);
    },
  };
}

export type CrewDays = Partial<
  Pick<ProcessChoices, 'worksSaturdays' | 'awayDates' | 'worksDaysOff' | 'pinnedStart'>
>;

export type CrewCalendar = Pick<WorkCalendar, 'isWorkDay' | 'firstWorkDay' | 'addWorkDays'>;

/** The days that one process may use. Waits are counted on the site's calendar instead. */
export function crewCalendar(crew: CrewDays, site: WorkCalendar): CrewCalendar {
  const { worksSaturdays, awayDates } = crew;
  const worksEveryDay = crew.worksDaysOff && crew.pinnedStart;
  if (!worksSaturdays && !worksEveryDay && !awayDates?.length) return site;

  const away = new Set(awayDates?.map(toDay));
  const isOpen = (day: Day): boolean =>
    site.isWorkDay(day) ||
    (!!worksSaturdays && weekdayOf(day) === SATURDAY && !site.isHoliday(day));
  const isWorkDay = (day: Day): boolean => !away.has(day) && (!!worksEveryDay || isOpen(day));
  function firstWorkDay(from: Day): Day {
    let day = from;
    while (!isWorkDay(day)) day += 1;
    return day;
  }
  return {
    isWorkDay,
    firstWorkDay,
    addWorkDays(from, count) {
      let day = from;
      for (let left = count; left > 0; left -= 1) day = firstWorkDay(day + 1);
      return day;
    },
  };
}
