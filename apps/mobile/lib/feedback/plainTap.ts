// For the web only, where a touch reports no gesture.

const TAP = { ms: 400, reach: 10 };
/** A touch this soon after a scroll may be meant to stop it. */
const SETTLED_MS = 200;

let down: { touch: Touch; at: number } | undefined;
let scrolledAt = -Infinity;

const WATCHING = { capture: true, passive: true };
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), WATCHING);
addEventListener(
  'touchstart',
  ({ touches: [touch, second], timeStamp }) => {
    down = touch && !second ? { touch, at: timeStamp } : undefined;
  },
  WATCHING,
);

/**
 * Whether this end of a touch can only be a tap. Any other is left to the browser, which then sends
 * a click or none. So is one that leaves a date field, as a typed date counts only on leaving it.
 */
export function isPlainTap(end: TouchEvent): boolean {
  const [up] = end.changedTouches;
  if (!down || !up || !end.cancelable || end.defaultPrevented) return false;
  const { touch, at } = down;
  return (
    end.timeStamp - at < TAP.ms &&
    Math.hypot(up.pageX - touch.pageX, up.pageY - touch.pageY) < TAP.reach &&
    at - scrolledAt > SETTLED_MS &&
    !document.activeElement?.matches('input[type=date]')
  );
}
