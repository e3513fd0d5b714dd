import type { Day } from '../days';
import type { Job, Slot, SlotsByJob } from './Job';
import type { Site } from './readSite';
import { clash, freeFrom, rulesBetween } from './rules';

/** Jobs are placed in the order of their starts, so all that the past leaves is a first slot each. */
export interface PartialPlan {
  /** The first slot left to each job that is still to be placed. */
  open: SlotsByJob;
  openCount: number;
  /** The same for all plans with the same jobs placed. */
  key: number;
  /** No way of completing it is ready before this. */
  ready: Day;
  /** How many of the placed jobs have left their dates. */
  moves: number;
  last: Slot | null;
  before: PartialPlan | null;
}

/** So that a key stays a small integer. Two sets of jobs with one key cost only time. */
const KEY_BITS = 30;

/** The slots given so far, in order. */
export function placedSlots(plan: PartialPlan): Slot[] {
  const slots: Slot[] = [];
  for (let step: PartialPlan | null = plan; step?.last; step = step.before) slots.push(step.last);
  return slots.reverse();
}

/** The placed companions of an open job that could still be in its way. */
function companionsInReach(plan: PartialPlan, { job, start }: Slot): Slot[] {
  if (job.companions.every(({ index }) => plan.open[index])) return [];
  return placedSlots(plan).filter((it) => it.ready > start && job.companions.includes(it.job));
}

/** The first slot from this one on that is clear of the job's placed companions. */
export function clearOfCompanions(plan: PartialPlan, first: Slot): Slot {
  const companions = companionsInReach(plan, first);
  let slot = first;
  while (companions.some((it) => clash(it, slot))) slot = slot.job.slotFrom(slot.start + 1);
  return slot;
}

function pushFollowers(open: SlotsByJob, slot: Slot): void {
  for (const follower of slot.job.followers) {
    const first = open[follower.index];
    if (!first) continue;
    const day = freeFrom(slot, rulesBetween(slot.job, follower));
    if (day > first.start) open[follower.index] = follower.slotFrom(day);
  }
}

/** Nothing is placed but the fixed work. */
export function emptyPlan({ jobs, order }: Site): PartialPlan {
  const open = jobs.map((job) => (job.process.fixed ? undefined : job.slotFrom(job.firstDay)));
  for (const { index } of order) {
    const slot = open[index];
    if (slot) pushFollowers(open, slot);
  }
  const ready = Math.max(...jobs.map((job) => (open[job.index] ?? job.present).ready));
  return { open, openCount: order.length, key: 0, ready, moves: 0, last: null, before: null };
}

/** Gives a job this slot. All open jobs then start on that day or later. */
export function place(
  before: PartialPlan,
  last: Slot,
  isMove: boolean,
  order: readonly Job[],
): PartialPlan {
  const open = before.open.slice();
  open[last.job.index] = undefined;
  const plan = {
    open,
    openCount: before.openCount - 1,
    key: before.key ^ (1 << (last.job.index % KEY_BITS)),
    ready: Math.max(before.ready, last.ready),
    moves: before.moves + (isMove ? 1 : 0),
    last,
    before,
  };
  for (const job of order) {
    let slot = open[job.index];
    if (!slot) continue;
    const day = freeFrom(last, rulesBetween(last.job, job));
    if (day > slot.start) slot = job.slotFrom(day);
    if (job.companions.length > 0) slot = clearOfCompanions(plan, slot);
    if (slot === before.open[job.index]) continue;
    open[job.index] = slot;
    if (slot.ready > plan.ready) plan.ready = slot.ready;
    pushFollowers(open, slot);
  }
  return plan;
}

/** Whether the first slots say all that the placed jobs mean for the open ones. */
export function isSummedUp(plan: PartialPlan): boolean {
  return plan.open.every(
    (first) => !first?.job.companions.length || companionsInReach(plan, first).length === 0,
  );
}

/** Whether every way of completing the second is open to the summed-up first, at no greater cost. */
export function dominates(first: PartialPlan, second: PartialPlan): boolean {
  if (first.moves > second.moves || first.ready > second.ready) return false;
  for (let index = 0; index < first.open.length; index++) {
    const mine = first.open[index];
    const theirs = second.open[index];
    if (mine !== theirs && (!mine || !theirs || mine.start > theirs.start)) return false;
  }
  return true;
}
