import { arrange, type Dates } from '../arrange';
import { type Day, type IsoDate, toDate, toDay } from '../days';
import { isStarted } from '../rules/dated';
import { withPrerequisites } from '../rules/inOrder';
import type { WorkCalendar } from '../workCalendar';
import { rearrange, type Schedule } from './schedule';

export interface MoveInOutlook {
  /** The first day with no crew in the home and nothing left drying. */
  readyOn: IsoDate;
  /** Negative for an overrun. */
  spareDays: number;
  /** The last start that makes it if no date were pinned. Null once work has begun. */
  latestStart: IsoDate | null;
}

/** The first day with no crew on site and nothing drying. */
export function readyDay(processes: readonly Dates[]): Day {
  return Math.max(...processes.flatMap(({ end, waitUntil }) => [toDay(end) + 1, toDay(waitUntil)]));
}

/** Gives the dates from any start, as they would be with no pins and no crew booked elsewhere. */
function datesFromAnyStart(
  schedule: Schedule,
  calendar: WorkCalendar,
): (startDate: IsoDate) => readonly Dates[] {
  const processes = schedule.processes.map((it) => ({ ...it, pinnedStart: null, freeFrom: null }));
  if (schedule.arrangement === 'flexible') {
    const before = { ...schedule, processes };
    return (startDate) => rearrange({ ...before, startDate }, calendar, { before }).processes;
  }
  const inputs = withPrerequisites(processes);
  return (startDate) => arrange({ startDate, processes: inputs }, calendar);
}

function latestStart(schedule: Schedule, moveIn: Day, guess: Day, calendar: WorkCalendar): IsoDate {
  const datesIfStarting = datesFromAnyStart(schedule, calendar);
  const overrunFrom = (start: Day): number => readyDay(datesIfStarting(toDate(start))) - moveIn;

  // A later start never finishes sooner, so bracket the answer from the guess, and then halve.
  let fits = guess;
  let tooLate = Infinity;
  for (let overrun = overrunFrom(fits); overrun > 0; overrun = overrunFrom(fits)) {
    tooLate = fits;
    fits -= overrun;
  }
  for (let step = 1; tooLate === Infinity; step *= 2) {
    if (overrunFrom(fits + step) > 0) tooLate = fits + step;
    else fits += step;
  }
  while (tooLate - fits > 1) {
    const middle = Math.floor((fits + tooLate) / 2);
    if (overrunFrom(middle) > 0) tooLate = middle;
    else fits = middle;
  }
  return toDate(calendar.firstWorkDay(fits));
}

/** Null with no processes. */
export function moveInOutlook(
  schedule: Schedule,
  moveInDate: IsoDate,
  calendar: WorkCalendar,
): MoveInOutlook | null {
  if (schedule.processes.length === 0) return null;
  const ready = readyDay(schedule.processes);
  const moveIn = toDay(moveInDate);
  const guess = toDay(schedule.startDate) + moveIn - ready;
  const begun = schedule.processes.some(isStarted);
  return {
    readyOn: toDate(ready),
    spareDays: moveIn - ready,
    latestStart: begun ? null : latestStart(schedule, moveIn, guess, calendar),
  };
}
