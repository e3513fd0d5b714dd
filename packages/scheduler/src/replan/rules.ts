import type { Day } from '../days';
import type { Job, Slot } from './Job';

// What one job asks of another, as bits of `Job.rules`.
/** The other starts after this one has ended and its wait is over. */
export const NEEDED = 1;
/** The other starts no earlier than this one. */
export const LEADS = 2;
/** The two never share a day. */
export const APART = 4;
/** The other stays off the days of this one's wait. */
export const KEEPS_OUT = 8;

export function rulesBetween(first: Job, second: Job): number {
  return first.rules[second.index] ?? 0;
}

/** The first day open to another job, given that it starts no earlier than this slot. */
export function freeFrom(slot: Slot, rules: number): Day {
  if (rules & APART) return rules & (NEEDED | KEEPS_OUT) ? slot.ready : slot.end + 1;
  return rules & NEEDED ? slot.handover : slot.start;
}

function entersWait(drying: Slot, other: Slot): boolean {
  const isKeptOut = (rulesBetween(drying.job, other.job) & KEEPS_OUT) !== 0;
  return isKeptOut && other.end > drying.end && other.start < drying.waitUntil;
}

/** Whether they are in each other's way, whichever comes first. */
export function clash(first: Slot, second: Slot): boolean {
  const meet = first.start <= second.end && second.start <= first.end;
  if (meet && rulesBetween(first.job, second.job) & APART) return true;
  return entersWait(first, second) || entersWait(second, first);
}

/**
 * Whether the other may work beside this one but not in its wait. No first free day can express
 * that, so the search checks such pairs slot against slot.
 */
export function isGuest(host: Job, other: Job): boolean {
  const isOrdered = (rulesBetween(other, host) & NEEDED) !== 0;
  return (rulesBetween(host, other) & (KEEPS_OUT | APART | NEEDED)) === KEEPS_OUT && !isOrdered;
}
