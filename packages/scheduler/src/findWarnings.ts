import { type Arranged, byRank } from './arrange';
import { daysBetween, type IsoDate } from './days';

export type WarningKind = 'short_wait' | 'reversed_order' | 'overlap';

export interface Warning {
  processId: string;
  kind: WarningKind;
  otherId: string;
  /** In calendar days. */
  daysEarly: number;
}

/** The clashing process whose date is latest. Ties go to the larger rank. */
function latest(
  candidates: readonly Arranged[],
  field: 'start' | 'end' | 'waitUntil',
  clashes: (other: Arranged) => boolean,
): Arranged | undefined {
  let found: Arranged | undefined;
  for (const other of candidates) {
    if (clashes(other) && (!found || other[field] >= found[field])) found = other;
  }
  return found;
}

/** At most one warning of each kind on a process, among others that are in rank order. */
export function warningsOn(process: Arranged, ordered: readonly Arranged[]): Warning[] {
  const { id, rank, start, end, mustFollow, keptDates, sharesDayWith } = process;
  const isNeeded = (other: Arranged): boolean => mustFollow.includes(other.id);
  // What is over, wait and all, cannot be in its way. That is most of a plan.
  const earlier = ordered.filter(
    (it) => it.rank <= rank && (start <= it.end || start < it.waitUntil) && it.id !== id,
  );
  const later = ordered.filter((it) => it.rank > rank && isNeeded(it));
  if (earlier.length + later.length === 0) return [];
  const warnings: Warning[] = [];
  const warn = (kind: WarningKind, other: Arranged, until: IsoDate, extraDays = 0): void => {
    const daysEarly = daysBetween(start, until) + extraDays;
    warnings.push({ processId: id, kind, otherId: other.id, daysEarly });
  };
  // Two crews that have both begun are past warning about, apart from a cure.
  const isOpen = (other: Arranged): boolean => !keptDates || !other.keptDates;
  const mustBeAway = (other: Arranged): boolean =>
    isOpen(other) && !sharesDayWith?.includes(other.id);

  const curing = latest(
    [...earlier, ...later.filter((it) => it.keptDates && it.start <= end)],
    'waitUntil',
    (it) => start < it.waitUntil && isNeeded(it) && (it.waitDays > 0 || mustBeAway(it)),
  );
  if (curing) warn('short_wait', curing, curing.waitUntil);

  const overtakes = (other: Arranged): boolean => start < other.start && isOpen(other);
  const overtaken =
    latest(earlier, 'start', (it) => overtakes(it) && (mustBeAway(it) || isNeeded(it))) ??
    // A prerequisite that the user has moved to come later.
    latest(later, 'start', overtakes);
  if (overtaken) warn('reversed_order', overtaken, overtaken.start);

  const running = latest(
    earlier,
    'end',
    (it) => it.start <= start && start <= it.end && mustBeAway(it),
  );
  if (running) warn('overlap', running, running.end, 1);
  return warnings;
}

/** The warnings of a plan in order, in rank order. */
export function findWarnings(arranged: readonly Arranged[]): Warning[] {
  const ordered = byRank(arranged);
  return ordered.flatMap((process) => warningsOn(process, ordered));
}
