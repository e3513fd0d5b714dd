import type { Sliced } from '@chagok/scheduler';
import { startTransition, useEffect, useState } from 'react';
import { msSinceTap } from '@/lib/feedback/taps';
import type { ScheduleView } from './scheduleView';

/** Long enough for what a tap or a change asked for to be painted, on a slow phone too. */
const QUIET_MS = 200;
const SLICE_MS = 5;

/** Runs the work between frames, and never soon after a tap. Gives a function that stops it. */
export function runInBackground<Result>(
  work: Sliced<Result>,
  onDone: (result: Result) => void,
): () => void {
  function resume(): void {
    const wait = QUIET_MS - msSinceTap();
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

export interface Searched<Result> {
  /** What it was found for. Until the next search ends, this may no longer be on screen. */
  view: ScheduleView;
  result: Result;
}

/** The latest result of a search of the schedule, so that nothing blinks with every edit. */
export function useSearch<Result>(
  view: ScheduleView,
  search: (view: ScheduleView) => Sliced<Result>,
): Searched<Result> | null {
  const [latest, setLatest] = useState<Searched<Result> | null>(null);
  useEffect(
    () =>
      runInBackground(search(view), (result) => startTransition(() => setLatest({ view, result }))),
    [view, search],
  );
  return latest;
}
