import type { ScheduledProcess } from '@chagok/contract';
import { addDays, datesFrom, type IsoDate, spanOf, toDay, weekdayOf } from '@chagok/scheduler';

/** Months since year 0. Paging adds to this, so a 31st can never roll into the wrong month. */
export type Month = number;

export function monthOf(date: IsoDate): Month {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

export function yearOf(month: Month): number {
  return Math.floor(month / 12);
}

export function firstDateOf(month: Month): IsoDate {
  return `${yearOf(month)}-${String((month % 12) + 1).padStart(2, '0')}-01`;
}

export function datesOf(month: Month): IsoDate[] {
  return datesFrom(firstDateOf(month), addDays(firstDateOf(month + 1), -1));
}

/** Rows of seven from Sunday, with null for the days of other months. */
export function weeksOf<Cell extends { date: IsoDate }>(cells: readonly Cell[]): (Cell | null)[][] {
  const lead = cells[0] ? (weekdayOf(toDay(cells[0].date)) + 1) % 7 : 0;
  return Array.from({ length: Math.ceil((lead + cells.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => cells[week * 7 + weekday - lead] ?? null),
  );
}

/** This month if it has work or a wait; else the next that has, or the plan's last. */
export function nearestWorkMonth(processes: readonly ScheduledProcess[], month: Month): Month {
  const ahead = spanOf(processes.filter(({ waitUntil }) => monthOf(waitUntil) >= month));
  if (ahead) return Math.max(month, monthOf(ahead.start));
  const span = spanOf(processes);
  return span ? monthOf(span.end) : month;
}
