import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A `YYYY-MM-DD` date with no time zone. Such strings sort by date. */
export type IsoDate = string;

/** Whole days since 1970-01-01, so that no zone or clock change can touch the arithmetic. */
export type Day = number;

const MS_PER_DAY = 86_400_000;

// A dayjs object costs more than arranging a process, so each date is converted only once.
const dayByDate = new Map<IsoDate, Day>();
const dateByDay = new Map<Day, IsoDate>();

export function toDate(day: Day): IsoDate {
  let date = dateByDay.get(day);
  if (date === undefined) {
    date = dayjs
      .utc(day * MS_PER_DAY)
      .toISOString()
      .slice(0, 10);
    dateByDay.set(day, date);
  }
  return date;
}

export function toDay(date: IsoDate): Day {
  let day = dayByDate.get(date);
  if (day === undefined) {
    day = dayjs.utc(date).valueOf() / MS_PER_DAY;
    if (!Number.isInteger(day) || toDate(day) !== date) throw new RangeError(`Not a date: ${date}`);
    dayByDate.set(date, day);
  }
  return day;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(day: Day): number {
  return (day + 3) % 7;
}

export function isWeekend(day: Day): boolean {
  return weekdayOf(day) >= 5;
}

export function addDays(date: IsoDate, count: number): IsoDate {
  return toDate(toDay(date) + count);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return toDay(to) - toDay(from);
}

/** Every date from the first to the last, both included. */
export function datesFrom(first: IsoDate, last: IsoDate): IsoDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
}

/** Every date after the one and before the other. */
export function datesBetween(after: IsoDate, before: IsoDate): IsoDate[] {
  return datesFrom(after, before).slice(1, -1);
}

export function earlierOf(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function laterOf(first: IsoDate, second: IsoDate = first): IsoDate {
  return first > second ? first : second;
}
