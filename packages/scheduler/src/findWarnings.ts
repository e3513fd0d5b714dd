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

/** At most one warning of each kind per process, in rank order. */
export function findWarnings(arranged: readonly Arranged[]): Warning[] {
  const ordered = byRank(arranged);
  const warnings: Warning[] = [];

  ordered.forEach(({ id, start, mustFollow }, index) => {
    const earlier = ordered.slice(0, index);
    const isNeeded = (other: Arranged): boolean => mustFollow.includes(other.id);
    const warn = (kind: WarningKind, other: Arranged, until: IsoDate, extraDays = 0): void => {
      const daysEarly = daysBetween(start, until) + extraDays;
      warnings.push({ processId: id, kind, otherId: other.id, daysEarly });
    };

    const curing = latest(earlier, 'waitUntil', (it) => start < it.waitUntil && isNeeded(it));
    if (curing) warn('short_wait', curing, curing.waitUntil);

    const overtaken =
      latest(earlier, 'start', (it) => start < it.start) ??
      // A prerequisite that the user has moved to come later.
      latest(ordered.slice(index + 1), 'start', (it) => start < it.start && isNeeded(it));
    if (overtaken) warn('reversed_order', overtaken, overtaken.start);

    const running = latest(earlier, 'end', (it) => it.start <= start && start <= it.end);
    if (running) warn('overlap', running, running.end, 1);
  });
  return warnings;
}
