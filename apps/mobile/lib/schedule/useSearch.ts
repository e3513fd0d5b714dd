import type { Sliced } from '@chagok/scheduler';
import { startTransition, useEffect, useState } from 'react';
import { runInBackground } from './runInBackground';
import type { ScheduleView } from './scheduleView';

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
