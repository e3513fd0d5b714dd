import { LIMITS, type ScheduledProcess } from '@chagok/contract';
import { waitUntilAfter } from '../arrange';
import { type Day, type IsoDate, toDate, toDay } from '../days';
import type { Schedule } from '../plan/schedule';
import { workDates } from '../plan/workDates';
import { crewCalendar, type WorkCalendar } from '../workCalendar';

export function isStarted({ status }: Pick<ScheduledProcess, 'status'>): boolean {
  return status !== 'todo';
}

/** Whether the process could stay on its start without a pin, as far as its crew goes. */
export function crewCanStart(process: ScheduledProcess, calendar: WorkCalendar): boolean {
  const { start, freeFrom } = process;
  return start >= (freeFrom ?? start) && crewCalendar(process, calendar).isWorkDay(toDay(start));
}

/** The process as it would be from this day. */
export function startingOn(
  process: ScheduledProcess,
  start: Day,
  calendar: WorkCalendar,
): ScheduledProcess {
  const end = crewCalendar(process, calendar).addWorkDays(start, process.workDays - 1);
  const waitUntil = waitUntilAfter(end, process, calendar);
  return { ...process, start: toDate(start), end: toDate(end), waitUntil: toDate(waitUntil) };
}

/** Works out a process's own dates: from its facts, or else its pin, or else where it stands. */
export function dated(process: ScheduledProcess, calendar: WorkCalendar): ScheduledProcess {
  const start = (isStarted(process) ? process.actualStart : process.pinnedStart) ?? process.start;
  if (process.status !== 'done') return startingOn(process, toDay(start), calendar);
  const end = process.actualEnd ?? process.end;
  const done = { ...process, start, end };
  return {
    ...done,
    waitUntil: toDate(waitUntilAfter(toDay(end), process, calendar)),
    workDays: Math.min(LIMITS.workDays, workDates(done, calendar).length),
  };
}

/** A stored process with what really happened laid over the dates that its crew was told. */
export function withFacts(process: ScheduledProcess, calendar: WorkCalendar): ScheduledProcess {
  const { start, end, actualStart, actualEnd } = process;
  const wentToPlan = (actualStart ?? start) === start && (actualEnd ?? end) === end;
  return wentToPlan ? process : dated(process, calendar);
}

/** Work that is still under way after its last day cannot begin its wait before today. */
export function withOverruns(schedule: Schedule, calendar: WorkCalendar, today = ''): Schedule {
  const processes = schedule.processes.map((it) =>
    it.status === 'doing' && it.waitDays > 0 && it.end < today
      ? { ...it, waitUntil: toDate(waitUntilAfter(toDay(today), it, calendar)) }
      : it,
  );
  return { ...schedule, processes };
}

/** Steps over the crew's days until `blockedUntil`, which names a later day to try, has none. */
export function firstClearStart(
  process: ScheduledProcess,
  from: Day,
  calendar: WorkCalendar,
  blockedUntil: (candidate: ScheduledProcess) => IsoDate | undefined,
): ScheduledProcess {
  const crew = crewCalendar(process, calendar);
  let day = Math.max(from, process.freeFrom ? toDay(process.freeFrom) : from);
  for (;;) {
    const candidate = startingOn(process, crew.firstWorkDay(day), calendar);
    const until = blockedUntil(candidate);
    if (!until) return candidate;
    day = toDay(until);
  }
}
