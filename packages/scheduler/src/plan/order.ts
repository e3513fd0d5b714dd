import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';

const RANK_GAP = 10;

/** Where the catalogue puts this process. Own work and second visits have no such place. */
export function usualRank({ code, secondVisit }: ScheduledProcess): number | undefined {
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
  const distance = (it: ScheduledProcess): number => Math.abs(it.rank - (usualRank(it) ?? it.rank));
  return distance(second) > distance(first) ? second : first;
}
