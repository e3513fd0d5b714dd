import type { Arranged } from '../arrange';
import { readyDay } from '../plan/moveIn';
import { replanInput, type ReplanRequest } from '../plan/replanInput';
import { findRisks } from '../plan/risks';
import type { Schedule } from '../plan/schedule';
import { ImpossiblePinError, replanInSlices } from '../replan/replan';
import type { Sliced } from '../replan/sliced';
import type { ReplanInput, ReplanProcess } from '../replan/types';
import { breachOf } from '../rules/siteRules';
import type { WorkCalendar } from '../workCalendar';

/** A schedule as the search takes it, with the clashes that the user has accepted. */
export interface Problem {
  /** With every rule, accepted or not. */
  input: ReplanInput;
  /** The processes on either side of an accepted warning. */
  accepted: ReadonlySet<string>;
}

export function problemOf(
  schedule: Schedule,
  request: ReplanRequest,
  calendar: WorkCalendar,
): Problem {
  const settled = findRisks({ ...schedule, arrangement: 'flexible' }, calendar).filter(
    (it) => it.settled,
  );
  const accepted = settled.flatMap(({ kind, process }) =>
    schedule.processes
      .filter((other) => other !== process && breachOf(process, other)?.kind === kind)
      .flatMap((other) => [process.id, other.id]),
  );
  const processes = schedule.processes.map((it) => ({ ...it, acceptedWarnings: [] }));
  return {
    input: replanInput({ ...schedule, processes }, request, calendar),
    accepted: new Set(accepted),
  };
}

export function amended(
  problem: Problem,
  amend: (process: ReplanProcess) => Partial<ReplanProcess>,
): Problem {
  const processes = problem.input.processes.map((it) => ({ ...it, ...amend(it) }));
  return { ...problem, input: { ...problem.input, processes } };
}

export type Answer = { dates: Arranged<ReplanProcess>[] } | { impossiblePinId: string };

function* answerTo({ input }: Problem, calendar: WorkCalendar): Sliced<Answer> {
  try {
    return { dates: yield* replanInSlices(input, calendar) };
  } catch (error) {
    if (error instanceof ImpossiblePinError) return { impossiblePinId: error.pinId };
    throw error;
  }
}

/**
 * An acceptance lapses when either process moves, and the warning would be back. So those in an
 * accepted clash either all stay where they are, or move to dates that keep every rule.
 */
export function* solve(problem: Problem, calendar: WorkCalendar): Sliced<Answer> {
  const { input, accepted } = problem;
  const held = yield* answerTo(
    amended(problem, ({ id, fixed }) => ({ fixed: fixed || accepted.has(id) })),
    calendar,
  );
  if (input.processes.every(({ id, fixed }) => fixed || !accepted.has(id))) return held;
  const mended = yield* answerTo(problem, calendar);
  if (!('dates' in held)) return mended;
  if (!('dates' in mended) || input.goal === 'fewestMoves') return held;
  return readyDay(mended.dates) < readyDay(held.dates) ? mended : held;
}

export function startsOf(dates: readonly Arranged<ReplanProcess>[]): Record<string, string> {
  return Object.fromEntries(dates.map(({ id, start }) => [id, start]));
}
