import {
  type Booking,
  fewestCalls,
  knownBeforeSave,
  type Repair,
  type Repairs,
  type Situation,
  type Sliced,
} from '@chagok/scheduler';
import { crewsOf } from './crewsOf';
import { leftToTell, type Told } from './leftToTell';

/** A repair with the crews that its save will list. */
export interface CountedRepair extends Repair {
  /** The crews that have to be called only because it moves them. */
  callCount: number;
  /** The jobs to tell of whatever is chosen, such as the one that slipped. */
  toldAnyway: Booking[];
}

export type CountedRepairs = Record<keyof Repairs, CountedRepair>;

function counted(repair: Repair, told: Told, { calendar, today }: Situation): CountedRepair {
  const { processes } = repair.result;
  const known = knownBeforeSave(told.processes, processes, told.calls, calendar);
  const calls = [
    ...told.calls.filter((call) => !known.some((it) => it.processId === call.processId)),
    ...known,
  ];
  const jobs = leftToTell({ processes, calls }, calendar, today);
  const isMoved = ({ processId }: Booking): boolean =>
    repair.moves.some(({ after }) => after.id === processId);
  return {
    ...repair,
    callCount: crewsOf(jobs).filter((crew) => crew.jobs.every(isMoved)).length,
    toldAnyway: jobs.filter((job) => !isMoved(job)),
  };
}

/** The search counts jobs, and one crew may have several. Null unless it still beats the push. */
export function* countedRepairs(situation: Situation, told: Told): Sliced<CountedRepairs | null> {
  const repairs = yield* fewestCalls(situation);
  if (!repairs) return null;
  yield;
  const fewest = counted(repairs.fewestCalls, told, situation);
  const plainPush = counted(repairs.plainPush, told, situation);
  const gain = plainPush.callCount - fewest.callCount || plainPush.finishShift - fewest.finishShift;
  return gain > 0 ? { fewestCalls: fewest, plainPush } : null;
}
