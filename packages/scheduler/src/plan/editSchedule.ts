import { PROCESS_DEFAULTS, type ScheduledProcess } from '@chagok/contract';
import { byRank } from '../arrange';
import { catalogueEntry, OWN_CODE } from '../catalogue';
import { type IsoDate, laterOf } from '../days';
import { crewCanStart, isStarted } from '../rules/dated';
import type { Occasion } from '../rules/policy';
import type { WorkCalendar } from '../workCalendar';
import { inUsualPlace, pickedProcess, placeAt, visitNumber } from './order';
import { rearrange, type Schedule, withOwnDates } from './schedule';
import type { EditOf, ScheduleEdit } from './scheduleEdit';

type Processes = readonly ScheduledProcess[];

/** Its days and dates are stand-ins until `rearrange` has run. */
function newProcess(id: string, code: string, date: IsoDate): ScheduledProcess {
  const rank = catalogueEntry(code)?.rank ?? 0;
  return {
    ...PROCESS_DEFAULTS,
    id,
    code,
    rank,
    workDays: 1,
    start: date,
    end: date,
    waitUntil: date,
  };
}

function editedFields(
  process: ScheduledProcess,
  edit: EditOf<'pin' | 'workDays' | 'wait' | 'crew'>,
): Partial<ScheduledProcess> {
  switch (edit.type) {
    case 'pin':
      return isStarted(process) ? {} : { pinnedStart: edit.date };
    case 'workDays':
      return {
        workDays: edit.workDays ?? process.workDays,
        workDaysEdited: edit.workDays !== null,
      };
    case 'wait': {
      const { waitDays, waitIsCalendar } = {
        ...process,
        ...(edit.wait ?? catalogueEntry(process.code)),
      };
      return { waitDays, waitIsCalendar, waitEdited: edit.wait !== null };
    }
    case 'crew':
      return edit.choices;
  }
}

function withPair(processes: Processes, { id, otherId, paired }: EditOf<'pair'>): Processes {
  return processes.map((process) => {
    if (process.id !== id && process.id !== otherId) return process;
    const rest = process.sharesDayWith.filter((it) => it !== id && it !== otherId);
    return { ...process, sharesDayWith: paired && process.id === id ? [...rest, otherId] : rest };
  });
}

/** From the third on, a visit has its number as its name, so that it never changes. */
function visitName(processes: Processes, code: string): string {
  const numbers = processes.filter((it) => it.code === code && it.secondVisit).map(visitNumber);
  return numbers.length > 0 ? String(Math.max(...numbers) + 1) : '';
}

function withAdded(processes: Processes, edit: EditOf<'add'>, date: IsoDate): Processes {
  const { id, code, name, workDays, afterId, shortVisit = false } = edit;
  const secondVisit = code !== OWN_CODE;
  const added = {
    ...newProcess(id, code, date),
    name: secondVisit ? visitName(processes, code) : name,
    workDays,
    workDaysEdited: true,
    secondVisit,
    shortVisit,
  };
  const ranked = byRank(processes);
  return placeAt(ranked, added, ranked.findIndex((other) => other.id === afterId) + 1);
}

/** The processes after an edit, and what the policy has to know of it. */
function editedProcesses(
  { processes, arrangement }: Schedule,
  edit: Exclude<ScheduleEdit, EditOf<'plan' | 'place'>>,
  firstOpenDate: IsoDate,
): { processes: Processes } & Pick<Occasion, 'newId' | 'moved'> {
  const { id } = edit;
  const others = processes.filter((it) => it.id !== id);
  const process = processes.find((it) => it.id === id);
  switch (edit.type) {
    case 'pick':
      if (pickedProcess(processes, edit.code)) return { processes };
      return { processes: [...others, newProcess(id, edit.code, firstOpenDate)], newId: id };
    case 'add':
      return { processes: withAdded(others, edit, firstOpenDate), newId: id };
    case 'remove':
      return { processes: others };
    case 'restore':
      return { processes: [...others, edit.process] };
    case 'pair':
      return { processes: withPair(processes, edit) };
    case 'restoreOrder':
      return { processes: process ? inUsualPlace(byRank(processes), process) : processes };
    case 'move':
    case 'moveBefore': {
      if (!process) return { processes };
      const from = processes.indexOf(process);
      const index =
        edit.type === 'move' ? from + edit.by : others.findIndex((it) => it.id === edit.otherId);
      if (index === from || !processes[index]) return { processes };
      return arrangement === 'flexible'
        ? { processes, moved: { id, index } }
        : { processes: placeAt(others, process, index) };
    }
    default:
      return {
        processes: processes.map((it) =>
          it === process ? { ...it, ...editedFields(it, edit) } : it,
        ),
      };
  }
}

function withStarts(
  schedule: Schedule,
  { starts, sharesDays = schedule.sharesDays, saturdays = [] }: EditOf<'place'>,
): Schedule {
  const processes = schedule.processes.map((process) => {
    if (isStarted(process)) return process;
    const start = starts[process.id] ?? process.start;
    const worksSaturdays = process.worksSaturdays || saturdays.includes(process.id);
    return { ...process, start, worksSaturdays, pinnedStart: process.pinnedStart && start };
  });
  return { ...schedule, arrangement: 'flexible', sharesDays, processes };
}

/** Whether arranging after the next pin alone gives the same dates, which keeps a run of them quick. */
function canWaitForNext(
  { arrangement, processes }: Schedule,
  edit: ScheduleEdit,
  next: ScheduleEdit | undefined,
  calendar: WorkCalendar,
): boolean {
  if (edit.type !== 'pin' || next?.type !== 'pin') return false;
  if (arrangement === 'inOrder') return true;
  const process = processes.find(({ id }) => id === edit.id);
  return (
    !!process &&
    (edit.date ?? process.start) === process.start &&
    !process.worksDaysOff &&
    crewCanStart(process, calendar)
  );
}

function afterEdit(
  before: Schedule,
  edit: ScheduleEdit,
  calendar: WorkCalendar,
  today: IsoDate | undefined,
  next: ScheduleEdit | undefined,
): Schedule {
  if (edit.type === 'place') return withOwnDates(withStarts(before, edit), calendar);
  if (edit.type === 'plan') {
    const { type, ...choices } = edit;
    return rearrange({ ...before, ...choices }, calendar, { today, before });
  }
  const firstOpenDate = laterOf(before.startDate, today);
  const { processes, ...occasion } = editedProcesses(before, edit, firstOpenDate);
  if (canWaitForNext(before, edit, next, calendar)) return { ...before, processes };
  return rearrange({ ...before, processes }, calendar, { ...occasion, today, before });
}

/** Makes the edits in turn. None but a pin gives unstarted work a new date before `today`. */
export function editSchedule(
  schedule: Schedule,
  edits: readonly ScheduleEdit[],
  calendar: WorkCalendar,
  today?: IsoDate,
): Schedule {
  return edits.reduce(
    (current, edit, index) => afterEdit(current, edit, calendar, today, edits[index + 1]),
    schedule,
  );
}
