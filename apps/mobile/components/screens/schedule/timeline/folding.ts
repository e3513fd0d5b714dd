import type { ScheduledProcess } from '@chagok/contract';
import { currentWork, type IsoDate, spanOf } from '@chagok/scheduler';

type Processes = readonly ScheduledProcess[];

// With fewer, the fold's own row would take most of the room that it saves.
const FEWEST_FOLDED = 3;

/** Work that is over. What ended today or is still drying stays, and so does a finished plan. */
export function foldedWork(processes: Processes, today: IsoDate): ScheduledProcess[] {
  if (processes.every(({ status }) => status === 'done')) return [];
  const over = processes.filter(
    ({ status, end, waitUntil }) => status === 'done' && end < today && waitUntil <= today,
  );
  return over.length >= FEWEST_FOLDED ? over : [];
}

/** The rows whose tasks show unasked: what is on site today, and what starts next. */
export function openWork(processes: Processes, today: IsoDate): ScheduledProcess[] {
  const onSite = currentWork(processes, today).filter(
    ({ status, start, end }) => status === 'doing' || (start <= today && today <= end),
  );
  const ahead = processes.filter(({ status, start }) => status === 'todo' && start > today);
  const nextStart = spanOf(ahead)?.start;
  return [...onSite, ...ahead.filter(({ start }) => start === nextStart)];
}
