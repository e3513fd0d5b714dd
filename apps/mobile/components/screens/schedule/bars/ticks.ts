import { type Day, toDate, toDay, weekdayOf } from '@chagok/scheduler';
import { firstDateOf, monthOf } from '../calendar/months';
import type { DayRange, Geometry } from './geometry';

export type TickUnit = 'day' | 'week' | 'month' | 'year';

export interface Ticks {
  unit: TickUnit;
  days: Day[];
}

const DAY_LABEL_WIDTH = 19;
export const LABEL_WIDTH = 42;
const DAYS_PER_MONTH = 30;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 480];

function every(first: number, last: number, step: number): number[] {
  const count = Math.max(0, Math.floor((last - first) / step) + 1);
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/** The finest marks whose labels do not touch. Their number follows the width, not the days. */
export function ticksIn({ first, last }: DayRange, { dayWidth, textScale }: Geometry): Ticks {
  const room = dayWidth / textScale;
  if (room >= DAY_LABEL_WIDTH) return { unit: 'day', days: every(first, last, 1) };

  const weeks = Math.ceil(LABEL_WIDTH / (7 * room));
  if (weeks <= 3) {
    const monday = first + ((7 - weekdayOf(first)) % 7);
    return { unit: 'week', days: every(monday, last, 7 * weeks) };
  }

  const step = MONTH_STEPS.find((it) => it * DAYS_PER_MONTH * room >= LABEL_WIDTH) ?? 960;
  const firstMonth = Math.ceil((monthOf(toDate(first - 1)) + 1) / step) * step;
  return {
    unit: step < 12 ? 'month' : 'year',
    days: every(firstMonth, monthOf(toDate(last)), step).map((it) => toDay(firstDateOf(it))),
  };
}
