import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';
import type { IsoDate } from '../days';
import { isPaperwork } from '../rules/trades';

type Processes = readonly ScheduledProcess[];

export interface Span {
  start: IsoDate;
  end: IsoDate;
  /** The latest `waitUntil`, which is never before `end`. */
  waitUntil: IsoDate;
}

/** From the earliest start to the latest end, whatever the order. Null with no processes. */
export function spanOf(processes: Processes): Span | null {
  const [first] = processes;
  if (!first) return null;
  const span = { start: first.start, end: first.end, waitUntil: first.waitUntil };
  for (const { start, end, waitUntil } of processes) {
    if (start < span.start) span.start = start;
    if (end > span.end) span.end = end;
    if (waitUntil > span.waitUntil) span.waitUntil = waitUntil;
  }
  return span;
}

export function progressPercent(processes: Processes): number {
  const done = processes.filter(({ status }) => status === 'done').length;
  return done === 0 ? 0 : Math.floor((done * 100) / processes.length);
}

/** Not started by its first day, or not finished by its last. */
export function isOverdue({ status, start, end }: ScheduledProcess, today: IsoDate): boolean {
  return (status === 'todo' && start < today) || (status === 'doing' && end < today);
}

/** The unfinished work that is due or under way, or else whatever starts next. */
export function currentWork(processes: Processes, today: IsoDate): ScheduledProcess[] {
  const open = processes.filter(({ status }) => status !== 'done');
  const due = open.filter(({ status, start }) => status === 'doing' || start <= today);
  const nextStart = spanOf(open)?.start;
  return due.length > 0 ? due : open.filter(({ start }) => start === nextStart);
}

/** What the building has to be told of: no paperwork, and no quiet call such as measuring. */
export function siteWork(processes: Processes): ScheduledProcess[] {
  return processes.filter(
    (it) => !isPaperwork(it) && (!it.shortVisit || catalogueEntry(it.code)?.noisy),
  );
}

/** Null unless paperwork is picked along with work on site. */
export function firstDayOnSite(processes: Processes): IsoDate | null {
  return processes.some(isPaperwork) ? (spanOf(siteWork(processes))?.start ?? null) : null;
}
