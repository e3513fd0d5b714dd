import type { ScheduledProcess } from '@chagok/contract';
import { type Day, type IsoDate, toDate, toDay } from '../days';
import { readyDay } from '../plan/moveIn';
import type { Sliced } from '../replan/sliced';
import type { ReplanProcess } from '../replan/types';
import { isStarted } from '../rules/dated';
import { soonestProblem } from './finishSooner';
import type { Situation } from './offer';
import { amended, solve } from './replanSchedule';

/** Something that the user could lift, by a call or an order. */
export interface Holdup {
  cause: 'pin' | 'leadTime' | 'crew';
  process: ScheduledProcess;
}

export interface InTheWay {
  /** Empty if it is only the amount of work. */
  holdups: Holdup[];
  /** With them lifted, shared days and Saturdays. Null if no dates keep the rules even then. */
  readyWithout: IsoDate | null;
}

/** Each costs a search. Past this many, the rest are named without being tried one by one. */
const MOST_TRIED = 8;

const LIFTED: Record<Holdup['cause'], Partial<ReplanProcess>> = {
  pin: { fixed: false, keptDates: undefined, notBefore: null },
  leadTime: { notBefore: null },
  crew: { notBefore: null, unavailable: [] },
};

function holdupOf(
  process: ScheduledProcess,
  limits: ReplanProcess | undefined,
  today: IsoDate,
): Holdup[] {
  if (isStarted(process) || process.start < today) return [];
  if (process.pinnedStart) return [{ cause: 'pin', process }];
  if (limits?.notBefore && limits.notBefore !== process.freeFrom)
    return [{ cause: 'leadTime', process }];
  return process.freeFrom || process.awayDates.length > 0 ? [{ cause: 'crew', process }] : [];
}

/** What keeps even the boldest offer from being ready for move-in. */
export function* inTheWay(situation: Situation): Sliced<InTheWay> {
  const { schedule, calendar, today } = situation;
  const problem = soonestProblem(situation, { sharesDays: true, saturdays: true });
  function* readyWithout(holdups: readonly Holdup[]): Sliced<Day> {
    const lifts = new Map(holdups.map(({ cause, process }) => [process.id, LIFTED[cause]]));
    const answer = yield* solve(
      amended(problem, ({ id }) => lifts.get(id) ?? {}),
      calendar,
    );
    return answer ? readyDay(answer) : Infinity;
  }

  const limits = new Map(problem.input.processes.map((it) => [it.id, it]));
  let holdups = schedule.processes.flatMap((it) => holdupOf(it, limits.get(it.id), today));
  let ready = yield* readyWithout(holdups);
  if (ready === Infinity) return { holdups: [], readyWithout: null };

  const goal = Math.max(ready, toDay(schedule.moveInDate ?? today));
  for (const holdup of holdups.slice(0, MOST_TRIED)) {
    const others = holdups.filter((it) => it !== holdup);
    const readyWithIt = yield* readyWithout(others);
    if (readyWithIt <= goal) [holdups, ready] = [others, readyWithIt];
  }
  return { holdups, readyWithout: toDate(ready) };
}
