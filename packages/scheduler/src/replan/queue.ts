import type { Day } from '../days';
import { type CrewCalendar, crewCalendar, type WorkCalendar } from '../workCalendar';
import type { Job, Slot, SlotsByJob } from './Job';
import { APART, rulesBetween } from './rules';

/** Counts the work days from the first to the last, both included. */
type DayCounter = (first: Day, last: Day) => number;

/** Jobs of which no two share a day, so that their days add up. */
export interface Queue {
  jobs: readonly Job[];
  weekdays: DayCounter;
  daysWithSaturdays: DayCounter;
}

function dayCounter(origin: Day, calendar: CrewCalendar): DayCounter {
  const totals = [0];
  let total = 0;
  return (first, last) => {
    for (let day = origin + totals.length - 1; day <= last; day++) {
      if (calendar.isWorkDay(day)) total++;
      totals.push(total);
    }
    return (totals[last + 1 - origin] ?? 0) - (totals[first - origin] ?? 0);
  };
}

const areApart = (first: Job, second: Job): boolean => (rulesBetween(first, second) & APART) !== 0;

/** Any such set is sound. A long one prunes more, so jobs that rule out few days are taken first. */
export function queueOf(order: readonly Job[], calendar: WorkCalendar): Queue {
  const candidates = order.map((job) => {
    let sharedDays = 0;
    for (const other of order) if (!areApart(job, other)) sharedDays += other.process.workDays;
    return { job, cost: sharedDays / job.process.workDays };
  });
  const jobs: Job[] = [];
  for (const { job } of candidates.sort((first, second) => first.cost - second.cost)) {
    if (jobs.every((other) => areApart(job, other))) jobs.push(job);
  }
  const origin = Math.min(...order.map(({ firstDay }) => firstDay));
  return {
    jobs,
    weekdays: dayCounter(origin, calendar),
    daysWithSaturdays: dayCounter(origin, crewCalendar({ worksSaturdays: true }, calendar)),
  };
}

/** Whether there are days enough for the queue's open jobs, given their last slots by end. */
export function hasRoom(queue: Queue, open: SlotsByJob, lastSlots: readonly Slot[]): boolean {
  let from = Infinity;
  let days = 0;
  let weekdays = 0;
  for (const { job, end } of lastSlots) {
    const first = open[job.index];
    if (!first) continue;
    if (first.start < from) from = first.start;
    days += job.process.workDays;
    if (!job.process.worksSaturdays) weekdays += job.process.workDays;
    if (weekdays > queue.weekdays(from, end)) return false;
    if (days > weekdays && days > queue.daysWithSaturdays(from, end)) return false;
  }
  return true;
}
