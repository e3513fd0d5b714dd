import type { Arranged } from '../arrange';
import type { IsoDate } from '../days';
import { readyDay } from '../plan/moveIn';
import { findRisks } from '../plan/risks';
import type { Schedule } from '../plan/schedule';
import { ImpossiblePinError, replanInSlices } from '../replan/replan';
import type { Sliced } from '../replan/sliced';
import type { ReplanInput, ReplanProcess } from '../replan/types';
import { breachOf } from '../rules/siteRules';
import type { WorkCalendar } from '../workCalendar';
import { replanInput, type ReplanRequest } from './replanInput';

/** A schedule as the search takes it, with the clashes that the user has accepted. */
export interface Problem {
  /** With every rule, accepted or not. */
  input: ReplanInput;
  /** The processes on either side of an accepted warning. */
  accepted: ReadonlySet<string>;
}

function acceptedIn(schedule: Schedule, calendar: WorkCalendar): string[] {
  const { processes } = schedule;
  if (processes.every(({ acceptedWarnings }) => acceptedWarnings.length === 0)) return [];
  return findRisks({ ...schedule, arrangement: 'flexible' }, calendar)
    .filter(({ settled }) => settled)
    .flatMap(({ kind, process }) =>
      processes
        .filter((other) => other !== process && breachOf(process, other)?.kind === kind)
        .flatMap((other) => [process.id, other.id]),
    );
}

export function problemOf(
  schedule: Schedule,
  request: ReplanRequest,
  calendar: WorkCalendar,
): Problem {
  return {
    input: replanInput(schedule, request, calendar),
    accepted: new Set(acceptedIn(schedule, calendar)),
  };
}

export function amended(
  problem: Problem,
  amend: (process: ReplanProcess) => Partial<ReplanProcess>,
): Problem {
  const processes = problem.input.processes.map((it) => ({ ...it, ...amend(it) }));
  return { ...problem, input: { ...problem.input, processes } };
}

type Answer = Arranged<ReplanProcess>[];

function* answerTo({ input }: Problem, calendar: WorkCalendar): Sliced<Answer | null> {
  try {
    return yield* replanInSlices(input, calendar);
  } catch (error) {
    if (error instanceof ImpossiblePinError) return null;
    throw error;
  }
}

function isBetter(first: Answer, second: Answer, { goal, processes }: ReplanInput): boolean {
  const movesIn = (answer: Answer): number =>
    answer.filter(({ start }, index) => start !== processes[index]?.start).length;
  const movesSaved = goal === 'fewestMoves' ? movesIn(second) - movesIn(first) : 0;
  return (movesSaved || readyDay(second) - readyDay(first)) > 0;
}

/**
 * Null if a pin leaves no dates. An acceptance lapses when either process moves, so those in an
 * accepted clash either all stay where they are, or move to dates that keep every rule.
 */
export function* solve(problem: Problem, calendar: WorkCalendar): Sliced<Answer | null> {
  const { input, accepted } = problem;
  const held = yield* answerTo(
    amended(problem, ({ id, fixed }) => ({ fixed: fixed || accepted.has(id) })),
    calendar,
  );
  if (input.processes.every(({ id, fixed }) => fixed || !accepted.has(id))) return held;
  const mended = yield* answerTo(problem, calendar);
  return mended && (!held || isBetter(mended, held, input)) ? mended : held;
}

export function startsOf(answer: Answer): Record<string, IsoDate> {
  return Object.fromEntries(answer.map(({ id, start }) => [id, start]));
}
