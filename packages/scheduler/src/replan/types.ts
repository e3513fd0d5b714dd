import type { Dates, Wait } from '../arrange';
import type { IsoDate } from '../days';

/** A process with every rule that bears on it, so that the search knows nothing of the catalogue. */
export interface ReplanProcess extends Wait {
  id: string;
  workDays: number;
  /** Its present start. */
  start: IsoDate;
  /** It stays where it is. Rules between two fixed processes are not checked. */
  fixed: boolean;
  /** The dates of fixed work where they do not follow from its days, as with what really happened. */
  keptDates?: Dates;
  /** Its crew's first free day, or the end of an item's lead time. */
  notBefore: IsoDate | null;
  worksSaturdays: boolean;
  unavailable: readonly IsoDate[];
  /** What needs it may start on its last day. */
  short: boolean;
  /** It starts after these have ended and their waits are over. */
  mustFollow: readonly string[];
  /** It starts no earlier than these start. */
  staysAfter: readonly string[];
  sharesDayWith: readonly string[];
  /** These stay off the days of its wait. */
  waitKeepsOut: readonly string[];
}

export interface ReplanInput<Process extends ReplanProcess = ReplanProcess> {
  /**
   * `soonest` is the earliest ready day, and then the fewest changed starts. `fewestMoves` is the
   * fewest changed starts, each only later, and then the earliest ready day.
   */
  goal: 'soonest' | 'fewestMoves';
  /** Nothing is moved before this. */
  startDate: IsoDate;
  processes: readonly Process[];
}
