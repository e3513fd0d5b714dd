import {
  FACT_FIELDS,
  pickFields,
  type ProcessFacts,
  type ProcessStatus,
  type ScheduledProcess,
} from '@chagok/contract';
import { earlierOf, type IsoDate } from '../days';
import { dated, isStarted } from '../rules/dated';
import type { WorkCalendar } from '../workCalendar';
import { findRisks, isCure, type Risk } from './risks';
import type { Schedule } from './schedule';

/** What the user says has happened. Saying it twice changes nothing more. */
export type Report =
  /** On the dates shown, or today where those are still ahead. */
  | { type: 'asPlanned'; status: ProcessStatus }
  | { type: 'startedToday' | 'finishedToday' }
  /** Corrects a recorded date. */
  | { type: 'startedOn' | 'finishedOn'; date: IsoDate };

export type FactRefusal = 'afterToday' | 'finishBeforeStart' | 'startAfterFinish';

export function factsOf(process: ProcessFacts): ProcessFacts {
  return pickFields(process, FACT_FIELDS);
}

export function sameFacts(first: ProcessFacts, second: ProcessFacts): boolean {
  return FACT_FIELDS.every((field) => first[field] === second[field]);
}

function reported(process: ScheduledProcess, report: Report, today: IsoDate): ProcessFacts {
  const facts = factsOf(process);
  const { status } = facts;
  const actualStart = earlierOf(process.start, today);
  switch (report.type) {
    case 'asPlanned':
      if (report.status === status) return facts;
      return {
        status: report.status,
        actualStart: report.status === 'todo' ? null : actualStart,
        actualEnd: report.status === 'done' ? earlierOf(process.end, today) : null,
      };
    case 'startedToday':
      return status === 'todo' ? { status: 'doing', actualStart: today, actualEnd: null } : facts;
    case 'finishedToday':
      return status === 'done' ? facts : { status: 'done', actualStart, actualEnd: today };
    case 'startedOn':
      return status === 'todo' ? facts : { ...facts, actualStart: report.date };
    case 'finishedOn':
      return status === 'done' ? { ...facts, actualEnd: report.date } : facts;
  }
}

/** The facts of a process, as it is on screen, after a report. */
export function factsAfter(
  process: ScheduledProcess,
  report: Report,
  today: IsoDate,
): ProcessFacts | { refusal: FactRefusal } {
  if ('date' in report && report.date > today) return { refusal: 'afterToday' };
  const facts = reported(process, report, today);
  const { actualStart, actualEnd } = facts;
  if (actualStart && actualEnd && actualEnd < actualStart) {
    return { refusal: report.type === 'startedOn' ? 'startAfterFinish' : 'finishBeforeStart' };
  }
  return facts;
}

/**
 * The real cure that a report would have a crew walk into today, unless the user has accepted it.
 * A start on an earlier day is past stopping.
 */
export function cureEntered(
  schedule: Schedule,
  process: ScheduledProcess,
  report: Report,
  calendar: WorkCalendar,
  today: IsoDate,
): Risk | undefined {
  const facts = reported(process, report, today);
  if (facts.status !== 'doing' || facts.actualStart !== today || process.actualStart === today)
    return;
  const begun = dated({ ...process, ...facts }, calendar);
  const processes = schedule.processes
    .map((it) => (it.id === begun.id ? begun : it))
    .filter(isStarted);
  return findRisks({ ...schedule, processes }, calendar, today).find(
    (it) => it.process === begun && isCure(it) && !it.settled,
  );
}
