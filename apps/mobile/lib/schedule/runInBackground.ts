import type { Sliced } from '@chagok/scheduler';
import { msSinceInput } from '@/lib/feedback/quiet';

/** Long enough for what a tap or a change asked for to be painted, on a slow phone too. */
const QUIET_MS = 200;
const SLICE_MS = 5;

/** Runs the work between frames, and never soon after a tap or an edit. Gives a function that stops it. */
export function runInBackground<Result>(
  work: Sliced<Result>,
  onDone: (result: Result) => void,
): () => void {
  function resume(): void {
    const wait = QUIET_MS - msSinceInput();
    const until = performance.now() + SLICE_MS;
    while (wait <= 0 && performance.now() < until) {
      const step = work.next();
      if (step.done) return onDone(step.value);
    }
    timer = setTimeout(resume, Math.max(0, wait));
  }
  let timer = setTimeout(resume, QUIET_MS);
  return () => clearTimeout(timer);
}
