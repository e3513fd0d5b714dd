import type { NativeScrollEvent } from 'react-native';

// Roughly what the cards above the rows, and the buttons beneath them, take.
const ABOVE_ROWS = 320;
const BELOW_ROWS = 220;
const ROWS_UNDER_CARDS = 6;
const ROWS_ON_SCREEN = 13;
const STEPS = 50;

/** The share of the rows that has gone off the top of the screen; null while the cards fill it. */
export function scrolledShare({ contentOffset, contentSize }: NativeScrollEvent): number | null {
  if (contentOffset.y < ABOVE_ROWS / 4) return null;
  const share = (contentOffset.y - ABOVE_ROWS) / (contentSize.height - ABOVE_ROWS - BELOW_ROWS);
  return Math.max(0, Math.floor(share * STEPS) / STEPS);
}

/** A guess is enough: a row that it misses is drawn a frame later. */
function isInSight(index: number, rowCount: number, scrolled: number | null): boolean {
  if (scrolled === null) return index < ROWS_UNDER_CARDS;
  const first = Math.floor(scrolled * rowCount) - 1;
  return first <= index && index < first + ROWS_ON_SCREEN;
}

/** The fresh rows that are in sight, and elsewhere the stale ones, with no process shown twice. */
export function freshInSight<Row extends { process: { id: string } }>(
  fresh: readonly Row[],
  stale: readonly Row[],
  scrolled: number | null,
): (Row | undefined)[] {
  const inSight = fresh.filter((_, index) => isInSight(index, fresh.length, scrolled));
  return fresh.map((row, index) => {
    if (inSight.includes(row)) return row;
    const old = stale[index];
    return inSight.some(({ process }) => process.id === old?.process.id) ? undefined : old;
  });
}
