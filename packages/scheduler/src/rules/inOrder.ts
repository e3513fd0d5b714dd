import type { ScheduledProcess } from '@chagok/contract';
import {
  arrange,
  type Arranged,
  byRank,
  earliestStart,
  notInThePast,
  placed,
  startedOf,
} from '../arrange';
import { catalogueEntry, needs } from '../catalogue';
import { addDays, type Day, toDate, toDay } from '../days';
import { findWarnings, warningsOn } from '../findWarnings';
import { crewCalendar, type WorkCalendar } from '../workCalendar';
import { firstClearStart, isStarted } from './dated';
import type { Policy } from './policy';
import { arePaired, isEarlierVisit, isShort } from './trades';

function isPrerequisite(other: ScheduledProcess, process: ScheduledProcess): boolean {
  if (!process.secondVisit && !other.secondVisit) return needs(process.code, other.code);
  if (other.code === process.code)
    return other.rank < process.rank || isEarlierVisit(other, process);
  // A second visit has no place in the catalogue's order, so its rank decides.
  return (other.rank < process.rank || isCuring(other)) && needs(process.code, other.code);
}

function isCuring(process: ScheduledProcess): boolean {
  return isStarted(process) && process.waitDays > 0;
}

// Protection is short too, but in order the next trade starts on the day after it.
const isVisit = (process: ScheduledProcess): boolean =>
  isShort(process) && process.code !== 'protection';

function mayShare(first: ScheduledProcess, second: ScheduledProcess): boolean {
  if (arePaired(first, second)) return true;
  return (isVisit(first) || isVisit(second)) && !first.worksAlone && !second.worksAlone;
}

/** Only a pin says "carry on from here": not one that joins another's day, or that work began before. */
function standsAside(process: ScheduledProcess, sharesDays: boolean): boolean {
  const { pinnedStart, start } = process;
  if (sharesDays && pinnedStart) return true;
  return isStarted(process) && (!pinnedStart || start < pinnedStart);
}

/** Gives the constraints of the process in a row. Its pin and dates may differ from the list's. */
export function constraintsIn(
  processes: readonly ScheduledProcess[],
): (process: ScheduledProcess, index: number) => Arranged {
  // A process keeps the id of a removed partner, which Undo may bring back.
  const paired = processes.flatMap(({ id, sharesDayWith }) =>
    sharesDayWith.flatMap((otherId) =>
      processes.some((it) => it.id === otherId) ? [id, otherId] : [],
    ),
  );
  const sharers = processes.filter((it) => isVisit(it) || paired.includes(it.id));
  return (process, index) => {
    const { id, rank, workDays, waitDays, waitIsCalendar, start, end, waitUntil } = process;
    const { pinnedStart, freeFrom, worksSaturdays, awayDates, worksDaysOff } = process;
    const mustFollow = processes
      .filter((other) => isPrerequisite(other, process))
      .map((other) => other.id);
    let above = index - 1;
    while (processes[above]?.shortVisit) above -= 1;
    const previous = processes[above];
    if (previous && !catalogueEntry(previous.code)) mustFollow.push(previous.id);
    const isSharer = sharers.some((it) => it.id === id);

    return {
      id,
      rank,
      workDays,
      waitDays,
      waitIsCalendar,
      mustFollow,
      pinnedStart,
      freeFrom,
      worksSaturdays,
      awayDates,
      worksDaysOff,
      keptDates: isStarted(process) ? { start, end, waitUntil } : undefined,
      standsAside: standsAside(process, isSharer),
      dropsIn: isVisit(process) && waitDays === 0,
      sharesDayWith: (isSharer ? processes : sharers)
        .filter((other) => mayShare(process, other))
        .map((other) => other.id),
      start,
      end,
      waitUntil,
    };
  };
}

/** Processes in rank order, as `arrange` and `findWarnings` take them. */
export function withPrerequisites(processes: readonly ScheduledProcess[]): Arranged[] {
  return processes.map(constraintsIn(processes));
}

function rowOf(
  { id }: ScheduledProcess,
  inputs: readonly Arranged[],
): { input: Arranged; index: number } {
  const index = inputs.findIndex((it) => it.id === id);
  const input = inputs[index];
  if (!input) throw new RangeError(`Not in this schedule: ${id}`);
  return { input, index };
}

/** The first day from `from` on which the process in a row would clash with nothing that stays. */
export function safeStartOfRow(
  process: ScheduledProcess,
  inputs: readonly Arranged[],
  from: Day,
  calendar: WorkCalendar,
): Day {
  const { input, index } = rowOf(process, inputs);
  // Unstarted work further down follows the process wherever it goes.
  const staying = inputs.filter((it, place) => place < index || it.keptDates);
  const safe = firstClearStart(process, from, calendar, ({ start, end }) => {
    const early = warningsOn({ ...input, start, end }, staying).map((it) => it.daysEarly);
    return early.length > 0 ? addDays(start, Math.max(...early)) : undefined;
  });
  return toDay(safe.start);
}

/** One process after another, by rank. */
export const inOrder: Policy = {
  sorted: byRank,

  place({ startDate, processes }, calendar, { today }) {
    const arranged = arrange(
      { startDate, today, processes: withPrerequisites(processes) },
      calendar,
    );
    return processes.map((process, index) => {
      const { start, end, waitUntil } = arranged[index] ?? process;
      return { ...process, start, end, waitUntil };
    });
  },

  warnings: ({ processes }) => findWarnings(withPrerequisites(processes)),

  waitsOf:
    ({ processes }) =>
    (process, other) =>
      processes[processes.indexOf(process) - 1] === other || isPrerequisite(other, process),

  safeStart: ({ processes }, process, from, calendar) =>
    safeStartOfRow(process, withPrerequisites(processes), from, calendar),

  explain({ processes, startDate }, process, calendar, today) {
    const inputs = withPrerequisites(processes);
    const { input, index } = rowOf(process, inputs);
    const earlier = inputs.slice(0, index).map((it) => placed(it, it));
    const {
      day,
      cause,
      other: holder,
    } = earliestStart(input, earlier, startedOf(inputs), toDay(startDate));
    const crew = crewCalendar(process, calendar);
    const first = crew.firstWorkDay(day);
    if (first !== toDay(process.start)) {
      const allowed = today && notInThePast(first, process.start, toDay(today), crew);
      return { cause: allowed === toDay(process.start) ? 'passed' : 'outdated' };
    }
    const from = toDate(day);
    if (cause === 'planStart' || cause === 'crewFree') return { cause, from };
    return {
      cause,
      from,
      other: processes.find(({ id }) => id === holder?.id) as ScheduledProcess,
    };
  },
};
