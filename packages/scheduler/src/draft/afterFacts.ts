import type { ScheduledProcess } from '@chagok/contract';
import type { IsoDate } from '../days';
import { rearrange, type Schedule } from '../plan/schedule';
import { isStarted } from '../rules/dated';
import type { WorkCalendar } from '../workCalendar';
import { changeBetween, withChange } from './scheduleChange';

export interface FactsChange {
  /** The stored schedule, without and with the new facts. */
  stored: Schedule;
  recorded: Schedule;
  /** What was on screen. */
  shown: Schedule;
}

/** The starts that a fact moved, by process id. */
export type MovedStarts = Record<string, { from: IsoDate; to: IsoDate }>;

/** What follows from new facts. Starts in `putBack` first return, unless they have moved since. */
export function scheduleAfterFacts(
  { stored, recorded, shown }: FactsChange,
  calendar: WorkCalendar,
  today: IsoDate,
  putBack: MovedStarts = {},
): Schedule {
  const shownStarts = new Map(shown.processes.map(({ id, start }) => [id, start]));
  const returned = (process: ScheduledProcess): ScheduledProcess => {
    const move = putBack[process.id];
    const returns = move && !isStarted(process) && move.to === shownStarts.get(process.id);
    return returns ? { ...process, start: move.from } : process;
  };
  const laid = withChange(recorded, changeBetween(stored, shown));
  const next = { ...laid, processes: laid.processes.map(returned) };
  // Dates that return were in order before, so only the facts can be in their way.
  const isWayBack = Object.keys(putBack).length > 0;
  return rearrange(next, calendar, isWayBack ? { today } : { today, before: shown });
}

/** Also names the process that the fact was about, whose start on screen may have been drafted. */
export function movedStarts(from: Schedule, to: Schedule, id: string): MovedStarts {
  const earlier = new Map(from.processes.map((it) => [it.id, it.start]));
  const moves = to.processes.map(
    (it) => [it.id, { from: earlier.get(it.id) ?? it.start, to: it.start }] as const,
  );
  return Object.fromEntries(moves.filter(([key, move]) => key === id || move.from !== move.to));
}
