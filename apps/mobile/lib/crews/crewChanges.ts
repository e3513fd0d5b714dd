import type { ScheduledProcess } from '@chagok/contract';
import { compareSchedules, type Schedule } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';

export type CrewChange =
  | { kind: 'moved'; process: ScheduledProcess; before: ScheduledProcess }
  | { kind: 'added' | 'removed'; process: ScheduledProcess };

/** Who has to be told about a save, soonest first. A crew that has finished does not. */
export function crewChanges(before: Schedule, after: Schedule): CrewChange[] {
  const { moved, added, removed } = compareSchedules(before, after);
  const changes: CrewChange[] = [
    ...moved.map((move) => ({ kind: 'moved' as const, process: move.after, before: move.before })),
    ...added.map((process) => ({ kind: 'added' as const, process })),
    ...removed.map((process) => ({ kind: 'removed' as const, process })),
  ];
  return changes
    .filter(({ process }) => process.status !== 'done')
    .sort((first, second) => first.process.start.localeCompare(second.process.start));
}

function factsOf(change: CrewChange, format: Format): { name: string; dates: string; old: string } {
  const { process } = change;
  const old = change.kind === 'moved' ? change.before : process;
  return {
    name: format.processName(process),
    dates: format.range(process.start, process.end),
    old: format.range(old.start, old.end),
  };
}

/** `Mon 10 May → Mon 17 May` */
export function changeLine(change: CrewChange, format: Format): string {
  return format.t(`crews.line.${change.kind}`, factsOf(change, format));
}

export function changeMessage(change: CrewChange, planName: string, format: Format): string {
  return format.t(`crews.message.${change.kind}`, { ...factsOf(change, format), plan: planName });
}
