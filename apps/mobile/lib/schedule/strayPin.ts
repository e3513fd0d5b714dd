import type { ScheduledProcess } from '@chagok/contract';
import { daysBetween, type Schedule } from '@chagok/scheduler';

export type Stray = 'beforeStart' | 'otherYear';

// Work that only runs on over New Year is nearer than this to the work before it.
const FAR_DAYS = 90;

/** Why a pin looks like a mistyped date, if it does. */
export function strayOf(
  { pinnedStart, status }: ScheduledProcess,
  { startDate, processes }: Schedule,
): Stray | null {
  if (!pinnedStart || status !== 'todo') return null;
  if (pinnedStart < startDate) return 'beforeStart';
  const before = processes.reduce(
    (latest, { start, end }) => (start < pinnedStart && end > latest ? end : latest),
    startDate,
  );
  const isOtherYear = before.slice(0, 4) !== pinnedStart.slice(0, 4);
  return isOtherYear && daysBetween(before, pinnedStart) > FAR_DAYS ? 'otherYear' : null;
}
