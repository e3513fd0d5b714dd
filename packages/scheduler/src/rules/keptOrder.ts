import type { ScheduledProcess } from '@chagok/contract';
import { byRank } from '../arrange';
import { isExtra, needs, usuallyFollows } from './siteRules';

type Process = ScheduledProcess;

export function byDate(processes: readonly Process[]): Process[] {
  return byRank(processes).sort(
    (first, second) => Number(first.start > second.start) - Number(first.start < second.start),
  );
}

/** Whether a process belongs after another when it is first placed. */
export function defaultOrder(
  processes: readonly Process[],
): (process: Process, other: Process) => boolean {
  const ranked = byRank(processes);
  const placedAfter = new Map(ranked.map((it, index) => [it.id, ranked[index - 1]?.id]));
  return (process, other) =>
    usuallyFollows(process, other) ||
    (isExtra(process) && placedAfter.get(process.id) === other.id);
}

/** The order that the user has a flexible plan in. */
export interface KeptOrder {
  /** As given, except that each comes after what it needs. */
  processes: Process[];
  /** It starts no earlier than the other starts. */
  staysAfter(process: Process, other: Process): boolean;
}

export function keptOrder(given: readonly Process[]): KeptOrder {
  const processes: Process[] = [];
  const seen = new Set<Process>();
  function visit(process: Process): void {
    seen.add(process);
    for (const other of given) if (!seen.has(other) && needs(process, other)) visit(other);
    processes.push(process);
  }
  for (const process of given) if (!seen.has(process)) visit(process);

  const belongsAfter = defaultOrder(given);
  const comesAfter = (
    list: readonly Process[],
  ): ((process: Process, other: Process) => boolean) => {
    const places = new Map(list.map(({ id }, index) => [id, index]));
    return (process, other) => (places.get(process.id) ?? 0) > (places.get(other.id) ?? 0);
  };
  const [isLater, wasLater] = [comesAfter(processes), comesAfter(given)];
  return {
    processes,
    staysAfter: (process, other) =>
      isLater(process, other) &&
      wasLater(process, other) &&
      // A short visit holds nothing back.
      (belongsAfter(process, other) ||
        usuallyFollows(other, process) ||
        (isExtra(other) && !other.shortVisit)),
  };
}
