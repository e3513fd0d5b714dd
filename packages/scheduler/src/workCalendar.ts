import { type Day, type IsoDate, toDay, weekdayOf } from './days';

export interface WorkCalendar {
  isWorkDay(day: Day): boolean;
  /** The first work day on or after this one. */
  firstWorkDay(day: Day): Day;
  /** The last work day on or before this one. */
  lastWorkDay(day: Day): Day;
  /** Counts work days after `day`, which need not be one itself. */
  addWorkDays(day: Day, count: number): Day;
}

const SATURDAY = 5;

/** Saturdays, Sundays and exactly these dates are off. */
export function workCalendar(offDays: readonly IsoDate[]): WorkCalendar {
  const off = new Set(offDays.map(toDay));
  const isWorkDay = (day: Day): boolean => weekdayOf(day) < SATURDAY && !off.has(day);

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
      let day = from;
      for (let left = count; left > 0; left--) day = nearestWorkDay(day + 1, 1);
      return day;
    },
  };
}
