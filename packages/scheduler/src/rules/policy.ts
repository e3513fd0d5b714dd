import type { ScheduledProcess } from '@chagok/contract';
import type { Day, IsoDate } from '../days';
import type { Warning } from '../findWarnings';
import type { Schedule } from '../plan/schedule';
import type { WorkCalendar } from '../workCalendar';

export type StartReason =
  /**
   * `outdated` is a saved date that the rules would no longer give. `passed` could have been
   * earlier, on days that had gone by. `kept` could be earlier, but flexible dates stay put.
   */
  | { cause: 'pinned' | 'started' | 'outdated' | 'passed' | 'kept' }
  /** `from` is the first day allowed. The start is later only if the crew does not work then. */
  | { cause: 'planStart' | 'crewFree'; from: IsoDate }
  /** `flatTaken` may not share a day with the other, and `sameDay` may not precede it. */
  | {
      cause: 'previous' | 'wait' | 'flatTaken' | 'sameDay';
      from: IsoDate;
      other: ScheduledProcess;
    };

/** What has just happened to a schedule. */
export interface Occasion {
  /** Nothing is moved before this. Without it, no day has passed. */
  today?: IsoDate;
  before: Schedule;
  /** Nothing was edited, but facts or the calendar may have changed since the dates were set. */
  isReview: boolean;
  /** A process that has no date yet. */
  newId?: string;
  /** A process that the user put at another index. */
  moved?: { id: string; index: number };
}

/** One way to arrange a schedule. Dates, warnings, fixes and explanations all come from it. */
export interface Policy {
  sorted(processes: readonly ScheduledProcess[]): ScheduledProcess[];
  /** Gives unstarted work its dates. Each process comes with dates that follow from its start. */
  place(schedule: Schedule, calendar: WorkCalendar, occasion: Occasion): ScheduledProcess[];
  warnings(schedule: Schedule): Warning[];
  /** Gives the test of whether a process has to sit out another's wait. */
  waitsOf(schedule: Schedule): (process: ScheduledProcess, other: ScheduledProcess) => boolean;
  /** The first day from `from` on which the process would clash with nothing that stays. */
  safeStart(schedule: Schedule, process: ScheduledProcess, from: Day, calendar: WorkCalendar): Day;
  /** For a process that is neither pinned nor started. */
  explain(
    schedule: Schedule,
    process: ScheduledProcess,
    calendar: WorkCalendar,
    today?: IsoDate,
  ): StartReason;
}
