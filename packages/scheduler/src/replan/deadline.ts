import type { Day } from '../days';
import type { Job, Slot, SlotsByJob } from './Job';
import type { PartialPlan } from './partialPlan';
import { hasRoom } from './queue';
import type { Site } from './readSite';
import { freeFrom, rulesBetween } from './rules';

/** A day to be ready by, worked back through the jobs together with the pins. */
export interface Deadline {
  readyBy: Day;
  /** The last slot that leaves room for the job's followers. Without one, it has no limit. */
  last: SlotsByJob;
  /** Those of the queue, by their ends. */
  queued: Slot[];
}

function lastSlotFor(job: Job, readyBy: Day, followers: readonly Slot[]): Slot | null {
  let lastDay = readyBy - job.process.workDays;
  for (const { start } of followers) if (start < lastDay) lastDay = start;
  let slot = job.slotUntil(lastDay);
  while (slot && slot.ready > readyBy) slot = job.slotUntil(slot.start - 1);
  for (const follower of followers) {
    const rules = rulesBetween(job, follower.job);
    while (slot && freeFrom(slot, rules) > follower.start) slot = job.slotUntil(slot.start - 1);
  }
  return slot;
}

/** `readyBy` is Infinity where only the pins bind. Null if some job has no slot that early. */
export function deadlineFor({ jobs, order, queue }: Site, readyBy: Day): Deadline | null {
  const last = jobs.map((job) => (job.process.fixed ? job.present : undefined));
  for (const job of [...order].reverse()) {
    const followers = job.followers.map(({ index }) => last[index]).filter((it) => !!it);
    if (followers.length === 0 && readyBy === Infinity) continue;
    const slot = lastSlotFor(job, readyBy, followers);
    if (!slot) return null;
    last[job.index] = slot;
  }
  const queued = queue.jobs.map(({ index }) => last[index]).filter((it) => !!it);
  return { readyBy, last, queued: queued.sort((first, second) => first.end - second.end) };
}

/** False only if no way of completing the plan can. */
export function mayMeet(
  { open, ready, last: placed }: PartialPlan,
  deadline: Deadline,
  site: Site,
): boolean {
  if (ready > deadline.readyBy) return false;
  if (placed && placed.start > (deadline.last[placed.job.index] ?? placed).start) return false;
  for (let index = 0; index < open.length; index++) {
    const first = open[index];
    const last = deadline.last[index];
    if (first && last && first.start > last.start) return false;
  }
  return hasRoom(site.queue, open, deadline.queued);
}
