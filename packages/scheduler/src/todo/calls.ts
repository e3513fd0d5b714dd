import type { ItemFields, ScheduledProcess } from '@chagok/contract';
import { addDays, type IsoDate } from '../days';
import { workDates } from '../plan/workDates';
import type { WorkCalendar } from '../workCalendar';

// A job with no `call` record is known to its crew as it is stored. The first save that changes
// its days records the old ones, and each tick replaces the record. None is ever edited, so two
// devices can at worst leave two, and `lastCall` picks between them.

export type CallFields = ItemFields['call'];

/** One job, as its crew knows it and as it is stored. */
export interface Booking extends CallFields {
  /** None once it has been removed. */
  dates: IsoDate[];
  visitTime: string | null;
  isTold: boolean;
}

function jobOf(process: ScheduledProcess): Omit<CallFields, 'toldDates' | 'toldOn'> {
  const { id, code, name, secondVisit, contactName, contactPhone } = process;
  return { processId: id, code, name, secondVisit, contactName, contactPhone };
}

/** The last telling; before any, the first days that were recorded. `calls` is oldest first. */
function lastCall(calls: readonly CallFields[], processId: string): CallFields | undefined {
  return calls
    .filter((call) => call.processId === processId)
    .reduce<CallFields | undefined>(
      (last, call) => (!last || (call.toldOn && call.toldOn >= (last.toldOn ?? '')) ? call : last),
      undefined,
    );
}

/** The days ahead are all that a crew on site can be wrong about. */
function isKnown(told: IsoDate[], dates: IsoDate[], from = ''): boolean {
  const ahead = (days: IsoDate[]): string => days.filter((day) => day >= from).join();
  return ahead(told) === ahead(dates);
}

export function bookingOf(
  process: ScheduledProcess,
  calls: readonly CallFields[],
  calendar: WorkCalendar,
  today: IsoDate,
): Booking {
  const { status, visitTime } = process;
  const dates = workDates(process, calendar);
  const { toldDates = dates, toldOn = null } = lastCall(calls, process.id) ?? {};
  // A crew that began today needs no telling about today.
  const ahead = process.start === today ? addDays(today, 1) : today;
  const isTold = status === 'done' || isKnown(toldDates, dates, status === 'doing' ? ahead : '');
  return { ...jobOf(process), toldDates, toldOn, dates, visitTime, isTold };
}

/** The jobs whose days have ever changed, removed ones too, soonest first. */
export function changedBookings(
  processes: readonly ScheduledProcess[],
  calls: readonly CallFields[],
  calendar: WorkCalendar,
  today: IsoDate,
): Booking[] {
  const firstDay = ({ dates, toldDates }: Booking): string => dates[0] ?? toldDates[0] ?? '';
  return [...new Set(calls.map(({ processId }) => processId))]
    .flatMap((processId): Booking | [] => {
      const process = processes.find(({ id }) => id === processId);
      if (process) return bookingOf(process, calls, calendar, today);
      const call = lastCall(calls, processId);
      return call ? { ...call, dates: [], visitTime: null, isTold: !call.toldDates[0] } : [];
    })
    .sort((first, second) => firstDay(first).localeCompare(firstDay(second)));
}

/** What the crews knew before a save, for the jobs that it moves, adds or removes. */
export function knownBeforeSave(
  before: readonly ScheduledProcess[],
  after: readonly ScheduledProcess[],
  calls: readonly CallFields[],
  calendar: WorkCalendar,
): CallFields[] {
  const added = after.filter(({ id }) => !before.some((process) => process.id === id));
  return [
    ...before.flatMap((process) => {
      const saved = after.find(({ id }) => id === process.id);
      const call = lastCall(calls, process.id);
      const toldDates = workDates(process, calendar);
      const job = { ...jobOf(process), toldDates, toldOn: null };
      if (saved) return call || isKnown(toldDates, workDates(saved, calendar)) ? [] : job;
      // The record has to stand in for a removed job, with its latest contact.
      if (process.status === 'done') return call ? { ...job, toldDates: [] } : [];
      return call ? { ...job, toldDates: call.toldDates, toldOn: call.toldOn } : job;
    }),
    ...added
      .filter(({ id }) => !lastCall(calls, id))
      .map((process) => ({ ...jobOf(process), toldDates: [], toldOn: null })),
  ];
}
