import type { ScheduledProcess } from '@chagok/contract';
import { findWarnings, type WarningKind } from '../findWarnings';
import { movedOne } from './order';
import { withPrerequisites } from './schedule';

/** A warning as the user meets it: with its processes, its cause and whether it is settled. */
export interface Risk {
  kind: WarningKind;
  process: ScheduledProcess;
  other: ScheduledProcess;
  daysEarly: number;
  /** The pin or the reordering behind it, which may be on an earlier process that pulls this one. */
  cause: { type: 'pin' | 'order'; process: ScheduledProcess };
  /** Accepted with "Save anyway", or on done work. */
  settled: boolean;
}

export interface RiskGroup {
  cause: Risk['cause'];
  settled: boolean;
  risks: Risk[];
}

/** Holds both processes' dates, so that acceptance lapses when either of them moves. */
function acceptanceKey({ kind, process, other }: Pick<Risk, 'kind' | 'process' | 'other'>): string {
  const dates = [process, other].flatMap(({ start, end, waitUntil }) => [start, end, waitUntil]);
  return [kind, other.id, ...dates].join(' ');
}

function causeOf(
  process: ScheduledProcess,
  other: ScheduledProcess,
  processes: readonly ScheduledProcess[],
): Risk['cause'] {
  if (other.rank > process.rank) return { type: 'order', process: movedOne(process, other) };
  const anchors = processes.filter(
    ({ rank, pinnedStart, status }) => rank <= process.rank && (pinnedStart || status !== 'todo'),
  );
  return { type: 'pin', process: anchors[anchors.length - 1] ?? process };
}

export function findRisks(processes: readonly ScheduledProcess[]): Risk[] {
  const byId = new Map(processes.map((process) => [process.id, process]));
  return findWarnings(withPrerequisites(processes)).flatMap((warning) => {
    const { kind, daysEarly } = warning;
    const process = byId.get(warning.processId);
    const other = byId.get(warning.otherId);
    if (!process || !other) return [];
    const accepted = process.acceptedWarnings.includes(acceptanceKey({ kind, process, other }));
    const cause = causeOf(process, other, processes);
    return {
      kind,
      process,
      other,
      daysEarly,
      cause,
      settled: accepted || process.status === 'done',
    };
  });
}

/** One group per cause, the new ones before the settled ones. */
export function groupRisks(risks: readonly Risk[]): RiskGroup[] {
  const groups = new Map<string, RiskGroup>();
  for (const risk of risks) {
    const { cause, settled } = risk;
    const key = `${settled} ${cause.type} ${cause.process.id}`;
    const group = groups.get(key) ?? { cause, settled, risks: [] };
    group.risks.push(risk);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => +first.settled - +second.settled);
}

/** Marks every present warning as accepted, and forgets those that have lapsed. */
export function acceptRisks(processes: readonly ScheduledProcess[]): ScheduledProcess[] {
  const risks = findRisks(processes);
  return processes.map((process) => ({
    ...process,
    acceptedWarnings: risks.filter((risk) => risk.process === process).map(acceptanceKey),
  }));
}
