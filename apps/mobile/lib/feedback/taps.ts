import { coverSpot } from './coverSpot';
import { noteInput } from './quiet';

/** A second touch this soon and this near is the rest of a double tap, whatever it lands on. */
const DOUBLE_TAP = { ms: 400, reach: 24 };

/** What a phone's press, a click and a touch in a browser have in common. */
export interface PressEvent {
  nativeEvent: { pageX: number; pageY: number; timestamp?: number };
  timeStamp: number;
}

interface Tap {
  x: number;
  y: number;
  at: number;
  /** Whether a second touch on the same spot is dropped. */
  isHeld: boolean;
}

let last: Tap | undefined;

function repeatsLast({ x, y, at }: Tap): boolean {
  if (!last?.isHeld || at - last.at >= DOUBLE_TAP.ms) return false;
  return Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < DOUBLE_TAP.reach;
}

/** For what opens under a finger that was free to tap again, as when Undo has to ask first. */
export function holdLastTap(): void {
  if (!last || last.isHeld) return;
  last.isHeld = true;
  coverSpot(last, DOUBLE_TAP);
}

/**
 * A press handler that drops the second half of a double tap. A `rapid` control, such as a stepper,
 * takes every tap of its own, but not the rest of one that began on another control.
 */
export function tapHandler(action: () => unknown, rapid = false): (event?: PressEvent) => void {
  return (event) => {
    // A keyboard or a screen reader presses with no place.
    if (event?.nativeEvent.pageX || event?.nativeEvent.pageY) {
      // The touch's own time counts, since a busy app may hear of it much later.
      const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
      const tap = { x, y, at, isHeld: false };
      if (repeatsLast(tap)) return;
      last = tap;
      if (!rapid) holdLastTap();
    }
    noteInput();
    action();
  };
}
