import type { WorkCalendar } from '../workCalendar';
import { Job } from './Job';
import { type Queue, queueOf } from './queue';
import { APART, freeFrom, isGuest, KEEPS_OUT, LEADS, NEEDED, rulesBetween } from './rules';
import type { ReplanInput } from './types';

/** All that stays the same throughout a search. */
export interface Site {
  /** In the input's order. */
  jobs: readonly Job[];
  /** The unfixed jobs, each after its leaders. */
  order: readonly Job[];
  queue: Queue;
}

function readRules(jobs: readonly Job[]): void {
  const byId = new Map(jobs.map((job) => [job.process.id, job]));
  const add = (first: Job | undefined, second: Job | undefined, rule: number): void => {
    if (first && second) first.rules[second.index] = rulesBetween(first, second) | rule;
  };
  for (const job of jobs) job.rules.fill(APART);
  for (const job of jobs) {
    const { mustFollow, staysAfter, waitKeepsOut, sharesDayWith } = job.process;
    for (const id of mustFollow) add(byId.get(id), job, NEEDED);
    for (const id of staysAfter) add(byId.get(id), job, LEADS);
    for (const id of waitKeepsOut) add(job, byId.get(id), KEEPS_OUT);
    for (const id of sharesDayWith) {
      const other = byId.get(id);
      if (!other) continue;
      job.rules[other.index] = rulesBetween(job, other) & ~APART;
      other.rules[job.index] = rulesBetween(other, job) & ~APART;
    }
  }
}

/** Rules with fixed work become limits on the other job alone, so the search never meets them. */
function link(first: Job, second: Job): void {
  const rules = rulesBetween(first, second);
  const isLeader = (rules & (NEEDED | LEADS)) !== 0;
  if (!first.process.fixed) {
    if (isLeader) first.followers.push(second);
    if (second.process.fixed) return;
    if (isLeader) second.leaders.push(first);
    if (isGuest(first, second) || isGuest(second, first)) first.companions.push(second);
  } else if (!second.process.fixed) {
    if (isLeader) second.firstDay = Math.max(second.firstDay, freeFrom(first.present, rules));
    if (first.present.ready > second.firstDay) second.obstacles.push(first.present);
  }
}

/** The unfixed jobs in the order of their present dates, but each after its leaders. */
function inWorkingOrder(jobs: readonly Job[]): Job[] {
  const ordered = new Set<Job>();
  const visiting = new Set<Job>();
  function visit(job: Job): void {
    if (ordered.has(job)) return;
    if (visiting.has(job)) throw new RangeError(`${job.process.id} would have to follow itself`);
    visiting.add(job);
    job.leaders.forEach(visit);
    ordered.add(job);
  }
  jobs
    .filter(({ process }) => !process.fixed)
    .sort((first, second) => first.present.start - second.present.start)
    .forEach(visit);
  return [...ordered];
}

export function readSite(input: ReplanInput, calendar: WorkCalendar): Site {
  const jobs = input.processes.map((process, index) => new Job(process, index, input, calendar));
  readRules(jobs);
  for (const first of jobs) for (const second of jobs) if (first !== second) link(first, second);
  const order = inWorkingOrder(jobs);
  return { jobs, order, queue: queueOf(order, calendar) };
}
