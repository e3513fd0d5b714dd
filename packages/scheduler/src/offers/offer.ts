import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, toDate } from '../days';
import { compareSchedules, type Move } from '../plan/compareSchedules';
import { editSchedule } from '../plan/editSchedule';
import { readyDay } from '../plan/moveIn';
import { findRisks, type Risk } from '../plan/risks';
import type { Schedule } from '../plan/schedule';
import type { ScheduleEdit } from '../plan/scheduleEdit';
import type { WorkCalendar } from '../workCalendar';

/** What an offer is worked out from. It holds for as long as none of this changes. */
export interface Situation {
  /** The dates that crews were told, with the facts laid over them. */
  stored: Schedule;
  /** The dates on screen. */
  schedule: Schedule;
  calendar: WorkCalendar;
  today: IsoDate;
}

/** Other dates, for the user to take as one undo step. */
export interface Offer {
  edits: ScheduleEdit[];
  result: Schedule;
  readyOn: IsoDate;
  /** In the order of their new dates. */
  moves: Move[];
  /** Noisy work that it puts on a Saturday which the user gave that crew. */
  noisySaturdays: ScheduledProcess[];
}

/** The arrangements word one clash differently, and may blame either of the two. */
function isSameTrouble(first: Risk, second: Risk): boolean {
  if (first.process.id !== second.process.id) {
    return first.process.id === second.other.id && first.other.id === second.process.id;
  }
  return first.other.id === second.other.id || first.kind === second.kind;
}

export function openRisks(schedule: Schedule, calendar: WorkCalendar, today: IsoDate): Risk[] {
  return findRisks(schedule, calendar, today).filter(({ settled }) => !settled);
}

/** What the edits would do, and whether they would raise a warning that is not there now. */
export function tryEdits(
  edits: ScheduleEdit[],
  { schedule, calendar, today }: Situation,
): Offer & { addsWarning: boolean } {
  const result = editSchedule(schedule, edits, calendar, today);
  const risks = openRisks(result, calendar, today);
  const known = risks.length > 0 ? openRisks(schedule, calendar, today) : [];
  const added = risks.filter((risk) => !known.some((it) => isSameTrouble(it, risk)));
  const onSaturdays = added.filter(
    ({ kind, process }) => kind === 'noise' && process.worksSaturdays,
  );
  return {
    edits,
    result,
    readyOn: toDate(readyDay(result.processes)),
    moves: compareSchedules(schedule, result).moved,
    noisySaturdays: onSaturdays.map(({ process }) => process),
    addsWarning: added.length > onSaturdays.length,
  };
}

/** Whether an offer for the one holds for the other. */
export function isSameSituation(first: Situation, second: Situation): boolean {
  const contentOf = ({ stored, schedule, today }: Situation): string =>
    JSON.stringify([stored, schedule, today]);
  return first.calendar === second.calendar && contentOf(first) === contentOf(second);
}
