import { type PlanChoices, PROCESS_DEFAULTS, type ScheduledProcess } from '@chagok/contract';
import type { Wait } from '../arrange';
import { catalogueEntry, OWN_CODE } from '../catalogue';
import type { IsoDate } from '../days';
import type { WorkCalendar } from '../workCalendar';
import { amendProcess } from './amendProcess';
import { placeAt, usualRank } from './order';
import { rearrange, type Schedule } from './schedule';

/** Everything that moves dates. A null date, day count or wait goes back to the automatic one. */
export type ScheduleEdit =
  | { type: 'pick'; id: string; code: string }
  /** Own work (`OWN_CODE`, with a name) or a second visit, placed after `afterId`, or first. */
  | {
      type: 'add';
      id: string;
      code: string;
      name: string;
      workDays: number;
      afterId: string | null;
    }
  | { type: 'remove'; id: string }
  | { type: 'pin'; id: string; date: IsoDate | null }
  /** The real last day of done work. */
  | { type: 'finish'; id: string; date: IsoDate }
  | { type: 'workDays'; id: string; workDays: number | null }
  | { type: 'wait'; id: string; wait: Partial<Wait> | null }
  | { type: 'move'; id: string; by: -1 | 1 }
  | { type: 'restoreOrder'; id: string }
  | ({ type: 'plan' } & Partial<PlanChoices>);

type FieldEdit = Exclude<ScheduleEdit, { type: 'pick' | 'add' | 'remove' | 'move' | 'plan' }>;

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

/** The process that the picker's checkbox for this trade stands for. */
export function pickedProcess(
  processes: readonly ScheduledProcess[],
  code: string,
): ScheduledProcess | undefined {
  return processes.find((it) => it.code === code && usualRank(it) !== undefined);
}

function editedFields(process: ScheduledProcess, edit: FieldEdit): Partial<ScheduledProcess> {
  switch (edit.type) {
    case 'pin':
      // Work that began on its planned day needs no pin to stay there.
      if (process.status !== 'todo' && edit.date === process.start) return {};
      return { pinnedStart: edit.date };
    case 'finish':
      return edit.date < process.start
        ? { end: edit.date, pinnedStart: edit.date }
        : { end: edit.date };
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
    case 'restoreOrder':
      return { rank: usualRank(process) ?? process.rank };
  }
}

function editedProcesses(
  { processes, startDate }: Schedule,
  edit: Exclude<ScheduleEdit, { type: 'plan' }>,
  calendar: WorkCalendar,
): readonly ScheduledProcess[] {
  const others = processes.filter(({ id }) => id !== edit.id);
  switch (edit.type) {
    case 'pick':
      if (pickedProcess(processes, edit.code)) return processes;
      return [...others, newProcess(edit.id, edit.code, startDate)];
    case 'add': {
      const { id, code, name, workDays, afterId } = edit;
      const added = {
        ...newProcess(id, code, startDate),
        name,
        workDays,
        workDaysEdited: true,
        secondVisit: code !== OWN_CODE,
      };
      return placeAt(others, added, others.findIndex((other) => other.id === afterId) + 1);
    }
    case 'remove':
      return others;
    case 'move': {
      const index = processes.findIndex(({ id }) => id === edit.id);
      const process = processes[index];
      return process && processes[index + edit.by]
        ? placeAt(others, process, index + edit.by)
        : processes;
    }
    default:
      return processes.map((process) =>
        process.id === edit.id
          ? amendProcess(process, editedFields(process, edit), calendar)
          : process,
      );
  }
}

/** Makes the edits in turn, and arranges the result. */
export function editSchedule(
  schedule: Schedule,
  edits: readonly ScheduleEdit[],
  calendar: WorkCalendar,
): Schedule {
  return edits.reduce((current, edit) => {
    if (edit.type === 'plan') {
      const { type, ...choices } = edit;
      return rearrange({ ...current, ...choices }, calendar);
    }
    const edited = { ...current, processes: editedProcesses(current, edit, calendar) };
    return rearrange(edited, calendar);
  }, schedule);
}
