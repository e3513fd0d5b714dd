import { withShownStarts } from '@chagok/scheduler';
import { useEffect } from 'react';
import { useToday } from '@/lib/dates/useToday';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useAccount } from '@/lib/store/useAccount';
import { commitToPlan } from './commitToPlan';
import { calendarOf } from './namedCalendar';
import { keepShownCommit } from './scheduleCommits';
import { type ScheduleView, scheduleViewOf } from './scheduleView';

// Once each, or a full disk would have the same view offered for ever.
const shownViews = new WeakSet<ScheduleView>();

function keepShownDates(view: ScheduleView): void {
  if (shownViews.has(view)) return;
  shownViews.add(view);
  const { plan, stored, draft, schedule } = view;
  if (withShownStarts(stored, draft, schedule) !== draft)
    void commitToPlan(plan.id, keepShownCommit);
}

/** The plan's schedule. Drafted dates that it has once shown stay as they are when days pass. */
export function useScheduleView(): ScheduleView {
  const offDays = useAccount((data) => data.offDays);
  const view = scheduleViewOf(usePlanData(), calendarOf(offDays), useToday());
  useEffect(() => keepShownDates(view), [view]);
  return view;
}
