import type { ScheduledProcess } from '@chagok/contract';
import { addDays, type IsoDate } from '../days';
import type { WarningKind } from '../findWarnings';
import { isStarted } from './dated';
import {
  arePaired,
  isEarlierVisit,
  isPaperwork,
  isShort,
  tradeRulesOf,
  UNKNOWN_TRADE,
} from './trades';

// The rules of a flexible plan, each about two processes. The trades' lists are in data/site-rules.json.

type Process = ScheduledProcess;

/** It cannot start before the other has ended and its wait is over. */
export function needs(process: Process, other: Process): boolean {
  if (isEarlierVisit(other, process)) return true;
  if (other.secondVisit) return false;
  if (other.code === 'consent') return process.code !== 'consent' && !process.shortVisit;
  return !process.secondVisit && tradeRulesOf(process).needs.includes(tradeRulesOf(other).code);
}

/** Custom, not physics: this is the order in which the app first places the two. */
export function usuallyFollows(process: Process, other: Process): boolean {
  if (process.secondVisit || other.secondVisit) return false;
  return tradeRulesOf(process).usuallyAfter.includes(tradeRulesOf(other).code);
}

/** Own work and second visits, which stand wherever the user put them. */
export function isExtra(process: Process): boolean {
  return process.secondVisit || tradeRulesOf(process) === UNKNOWN_TRADE;
}

/** "Flooring waits for the wallpaper": the wait of one keeps the other out of the flat. */
export function waitKeepsOut(curing: Process, other: Process): boolean {
  if (curing.waitDays === 0 || isPaperwork(other)) return false;
  const { waitKeepsOut: trades } = tradeRulesOf(curing);
  if (typeof trades !== 'string') return trades.includes(tradeRulesOf(other).code);
  return !curing.shortVisit && !isShort(other);
}

/** With `tradesShare` off, only short jobs and the user's own pairs do. */
export function sharesDay(first: Process, second: Process, tradesShare: boolean): boolean {
  if (isPaperwork(first) || isPaperwork(second) || arePaired(first, second)) return true;
  if (first.worksAlone || second.worksAlone) return false;
  if (isShort(first) || isShort(second)) return true;
  return tradesShare && tradeRulesOf(first).sharesDayWith.includes(tradeRulesOf(second).code);
}

/** "Same day as" lets work begin beside what it needs, but never inside a cure. */
export function worksBeside(process: Process, needed: Process): boolean {
  return needed.waitDays === 0 && arePaired(process, needed);
}

/** The first day on which a process may start after one that it needs. */
export function handOverDate(process: Process, needed: Process): IsoDate {
  if (worksBeside(process, needed)) return needed.start;
  if (needed.waitDays > 0) return needed.waitUntil;
  return isShort(needed) ? needed.end : addDays(needed.end, 1);
}

export function meet(first: Process, second: Process): boolean {
  return first.start <= second.end && second.start <= first.end;
}

/** No rule reaches a process from work that is over, wait and all, before it begins. */
export function isClearOf(process: Process, earlier: Process): boolean {
  return earlier.end < process.start && earlier.waitUntil <= process.start;
}

export function entersWait(process: Process, curing: Process): boolean {
  return (
    process.end > curing.end && process.start < curing.waitUntil && waitKeepsOut(curing, process)
  );
}

/** Of two that meet, the one that arrives second, or that is the easier to move. */
function isSecondToCome(process: Process, other: Process): boolean {
  if (process.start !== other.start) return process.start > other.start;
  if (isStarted(process) !== isStarted(other)) return isStarted(other);
  return process.rank > other.rank;
}

export interface Breach {
  kind: WarningKind;
  /** The start that would end it. */
  until: IsoDate;
}

/** The rule that a process breaks against another, if any. It is what the user is warned of. */
export function breachOf(process: Process, other: Process): Breach | null {
  if (isClearOf(process, other)) return null;
  // Two crews that have both begun are past warning about, apart from a cure.
  const bothBegan = isStarted(process) && isStarted(other);
  const isNeeded = needs(process, other);
  if (isNeeded && process.start < other.start) {
    return bothBegan ? null : { kind: 'reversed_order', until: other.start };
  }
  if (isNeeded && process.start < handOverDate(process, other)) {
    const until = handOverDate(process, other);
    return bothBegan && other.waitDays === 0 ? null : { kind: 'short_wait', until };
  }
  if (entersWait(process, other)) return { kind: 'short_wait', until: other.waitUntil };
  const clashes =
    meet(process, other) &&
    !bothBegan &&
    (isNeeded || (isSecondToCome(process, other) && !needs(other, process))) &&
    !sharesDay(process, other, true);
  return clashes ? { kind: 'overlap', until: addDays(other.end, 1) } : null;
}
