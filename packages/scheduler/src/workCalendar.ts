import { type Day, type IsoDate, isWeekend, toDay, weekdayOf } from './days';

export interface WorkCalendar {
  isWorkDay(day: Day): boolean;
  /** The first work day on or after this one. */
  firstWorkDay(day: Day): Day;
  /** The last work day on or before this one. */
  lastWorkDay(day: Day): Day;
  /** Counts work days after `day`, which need not be one itself. */
  addWorkDays(day: Day, count: number): Day;
}

const FRIDAY = 4;
const WEEKDAYS = 5;

/** Counts Mondays to Fridays after `day`, a week at a time. */
function addWeekdays(day: Day, count: number): Day {
  const monday = day - weekdayOf(day);
  const offset = Math.min(weekdayOf(day), FRIDAY) + count;
  return monday + Math.floor(offset / WEEKDAYS) * 7 + (offset % WEEKDAYS);
}

/** Saturdays, Sundays and exactly these dates are off. */
export function workCalendar(offDays: readonly IsoDate[]): WorkCalendar {
  const off = new Set(offDays.map(toDay).filter((day) => !isWeekend(day)));
  const offInOrder = [...off].sort((first, second) => first - second);
  const isWorkDay = (day: Day): boolean => !isWeekend(day) && !off.has(day);

  function nearestWorkDay(from: Day, step: 1 | -1): Day {
    let day = from;
    while (!isWorkDay(day)) day += step;
    return day;
  }

  return {
    isWorkDay,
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
  };
}
