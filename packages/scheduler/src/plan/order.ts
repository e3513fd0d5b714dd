import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';

const RANK_GAP = 10;

/** Where the catalogue puts this process. Own work and second visits have no such place. */
function usualRank({ code, secondVisit }: ScheduledProcess): number | undefined {
  return secondVisit ? undefined : catalogueEntry(code)?.rank;
}

/**
 * Puts a process at this index among the others. Only its own rank changes where there is room,
 * so later picks still land in their usual places; `rearrange` spreads out a repeated rank.
 */
export function placeAt(
  others: readonly ScheduledProcess[],
  process: ScheduledProcess,
  index: number,
): ScheduledProcess[] {
  const before = others[index - 1]?.rank ?? 0;
  const after = others[index]?.rank ?? Infinity;
  const usual = usualRank(process);
  const rank =
    usual !== undefined && before < usual && usual < after
      ? usual
      : before + Math.floor(Math.min(RANK_GAP, after - before) / 2);
  return [...others.slice(0, index), { ...process, rank }, ...others.slice(index)];
}

/** Of two processes in the wrong order, the one that the user moved. */
export function movedOne(first: ScheduledProcess, second: ScheduledProcess): ScheduledProcess {
  if (first.secondVisit) return first;
  const distance = (it: ScheduledProcess): number => Math.abs(it.rank - (usualRank(it) ?? it.rank));
  return distance(second) > distance(first) ? second : first;
}

/** Back at the catalogue's rank, or for a second visit, just after its first. */
export function inUsualPlace(
  ranked: readonly ScheduledProcess[],
  process: ScheduledProcess,
): ScheduledProcess[] {
  const others = ranked.filter((it) => it !== process);
  const first = pickedProcess(others, process.code);
  return process.secondVisit && first && first.rank > process.rank
    ? placeAt(others, process, others.indexOf(first) + 1)
    : [...others, { ...process, rank: usualRank(process) ?? process.rank }];
}

/** The process that the picker's checkbox for this trade stands for. */
export function pickedProcess(
  processes: readonly ScheduledProcess[],
  code: string,
): ScheduledProcess | undefined {
  return processes.find((it) => it.code === code && usualRank(it) !== undefined);
}

/** Which visit of its trade a second or later one is. */
export function visitNumber({ name }: Pick<ScheduledProcess, 'name'>): number {
  return Number(name) || 2;
}
