import type { ScheduledProcess } from '@chagok/contract';
import { compareSchedules } from '../plan/compareSchedules';
import { fixAll, isFixableByPin } from '../plan/fixes';
import { needsReview, type Schedule, withOwnDates } from '../plan/schedule';
import type { Sliced } from '../replan/sliced';
import { isStarted } from '../rules/dated';
import { meet, sharesDay } from '../rules/siteRules';
import { type Offer, openRisks, type Situation, tryEdits } from './offer';
import { amended, type Problem, problemOf, solve, startsOf } from './replanSchedule';

/** A way out of a slip. Its `moves` are the calls: the crews that start on another day than they were told. */
export interface Repair extends Offer {
  /** Calendar days by which the finish is later than the saved one. */
  finishShift: number;
}

export interface Repairs {
  fewestCalls: Repair;
  /** The draft as it is, with Fix all. */
  plainPush: Repair;
}

/** The draft's cause without its effects. */
interface Slip {
  /** Pinned in the draft, so the user has just agreed those dates. */
  keptPins: string[];
  /** The processes that the draft may have pushed, by id, as they were saved. */
  told: Map<string, ScheduledProcess>;
}

function slipOf({ stored, schedule, calendar, today }: Situation): Slip | null {
  const saved = new Map(stored.processes.map((it) => [it.id, it]));
  const isJustPinned = ({ id, pinnedStart }: ScheduledProcess): boolean =>
    pinnedStart !== null && pinnedStart !== saved.get(id)?.pinnedStart;
  const keptPins = schedule.processes.filter(isJustPinned).map(({ id }) => id);
  const told = new Map<string, ScheduledProcess>();
  for (const process of schedule.processes) {
    const before = saved.get(process.id);
    if (!before || isStarted(process) || isJustPinned(process)) continue;
    // Only the user brings work forward, and putting it back would undo their edit.
    if (process.start < before.start) return null;
    told.set(process.id, before);
  }
  if (schedule.startDate !== stored.startDate) return null;

  const processes = schedule.processes.map((it) => ({
    ...it,
    start: told.get(it.id)?.start ?? it.start,
  }));
  const unpushed = withOwnDates({ ...schedule, processes }, calendar);
  const hasCause =
    keptPins.length > 0 ||
    needsReview(unpushed, calendar, today) ||
    openRisks(unpushed, calendar, today).length > 0;
  return hasCause ? { keptPins, told } : null;
}

/** The rules and the order on screen, from the dates that crews were told. */
function problemAfter({ keptPins, told }: Slip, { schedule, calendar, today }: Situation): Problem {
  const problem = problemOf(schedule, { goal: 'fewestMoves', today, keptPins }, calendar);
  const shown = new Map(schedule.processes.map((it) => [it.id, it]));
  const warned = new Set(
    openRisks(schedule, calendar, today)
      .filter(isFixableByPin)
      .map(({ process }) => process.id),
  );
  const fromTold = amended(problem, ({ id, fixed, sharesDayWith }) => {
    const before = told.get(id);
    const process = shown.get(id);
    if (!before || !process) return {};
    // The job that grew is the slip, and its crew still comes when it said.
    if (process.start === before.start && process.workDays > before.workDays && !warned.has(id))
      return { fixed: true };
    // Overdue work and a pin on a day off move only where Fix all would move them too.
    if (fixed && (!warned.has(id) || process.worksDaysOff)) return {};
    // Trades that were booked for one day may keep it, although the plan asks for one crew a day.
    const beside = [...told.values()].filter(
      (it) => meet(it, before) && sharesDay(shown.get(it.id) ?? it, process, true),
    );
    return {
      start: before.start,
      fixed: false,
      keptDates: undefined,
      // Nothing comes sooner than it was booked for, so no lead time binds.
      notBefore: process.freeFrom,
      sharesDayWith: [...sharesDayWith, ...beside.map((it) => it.id)],
    };
  });
  return { ...fromTold, input: { ...fromTold.input, startDate: today } };
}

function asRepair(offer: Offer, stored: Schedule, { keptPins }: Slip): Repair {
  const { moved, finishShift } = compareSchedules(stored, offer.result);
  const pinOnScreen = new Set(offer.moves.map(({ after }) => after.id));
  const moves = moved.filter(
    ({ before, after }) =>
      before.start !== after.start && (!keptPins.includes(after.id) || pinOnScreen.has(after.id)),
  );
  return { ...offer, moves, finishShift };
}

/** After a slip, the repair that moves the fewest crews. Null unless it beats the plain push. */
export function* fewestCalls(situation: Situation): Sliced<Repairs | null> {
  const { stored, schedule, calendar, today } = situation;
  const slip = slipOf(situation);
  if (!slip) return null;
  yield;
  const { edits } = fixAll(schedule, calendar, today);
  yield;
  const plainPush = asRepair(tryEdits(edits, situation), stored, slip);
  if (plainPush.moves.length === 0) return null;
  yield;
  const problem = problemAfter(slip, situation);
  yield;
  const answer = yield* solve(problem, calendar);
  if (!answer) return null;

  const { addsWarning, ...offer } = tryEdits(
    [{ type: 'place', starts: startsOf(answer) }],
    situation,
  );
  const repair = asRepair(offer, stored, slip);
  const gain =
    plainPush.moves.length - repair.moves.length || plainPush.finishShift - repair.finishShift;
  const leavesClash = openRisks(repair.result, calendar, today).some(isFixableByPin);
  return gain > 0 && !addsWarning && !leavesClash ? { fewestCalls: repair, plainPush } : null;
}
