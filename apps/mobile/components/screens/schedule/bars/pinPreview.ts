import type { ScheduledProcess } from '@chagok/contract';
import {
  compareSchedules,
  editSchedule,
  findRisks,
  type IsoDate,
  type Risk,
} from '@chagok/scheduler';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** What letting go of a held bar would do. */
export interface PinPreview {
  /** The held process, at the dates that it would have. */
  process: ScheduledProcess;
  row: number;
  moved: boolean;
  processes: readonly ScheduledProcess[];
  risks: readonly Risk[];
  /** The open risks on the held process, and those that its move brings to others. */
  warnings: Risk[];
  finishShift: number;
}

function isSameRisk(first: Risk, second: Risk): boolean {
  return (
    first.kind === second.kind &&
    first.process.id === second.process.id &&
    first.other.id === second.other.id &&
    first.daysEarly === second.daysEarly
  );
}

/** Null if the process has gone, as it may when another device saves during the drag. */
export function previewPin(view: ScheduleView, id: string, date: IsoDate): PinPreview | null {
  const moved = view.schedule.processes.some((it) => it.id === id && it.start !== date);
  const schedule = moved
    ? editSchedule(view.schedule, [{ type: 'pin', id, date }], view.calendar, view.today)
    : view.schedule;
  // A flexible plan is sorted by date, which would take the bar's row from under the finger.
  const previewed = new Map(schedule.processes.map((it) => [it.id, it]));
  const processes = moved
    ? view.schedule.processes.map((it) => previewed.get(it.id) ?? it)
    : schedule.processes;
  const row = processes.findIndex((it) => it.id === id);
  const process = processes[row];
  if (!process) return null;

  const risks = moved ? findRisks(schedule, view.calendar, view.today) : view.risks;
  const isNews = (risk: Risk): boolean => !view.risks.some((known) => isSameRisk(known, risk));
  return {
    process,
    row,
    moved,
    processes,
    risks,
    warnings: risks.filter((risk) => !risk.settled && (risk.process.id === id || isNews(risk))),
    finishShift: compareSchedules(view.schedule, schedule).finishShift,
  };
}
