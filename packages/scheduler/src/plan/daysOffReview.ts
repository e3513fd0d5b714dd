import type { PlanChoices, ScheduledProcess } from '@chagok/contract';
import type { IsoDate } from '../days';
import { crewCanStart, dated } from '../rules/dated';
import type { WorkCalendar } from '../workCalendar';
import { needsReview, rearrange, sameDates, scheduleFrom } from './schedule';

/** Whether a plan needs review because a day off came or went, and not only for what happened on site. */
export function needsReviewForDaysOff(
  plan: PlanChoices,
  stored: readonly ScheduledProcess[],
  calendar: WorkCalendar,
  today: IsoDate,
): boolean {
  if (!needsReview(scheduleFrom(plan, stored, calendar), calendar, today)) return false;
  const asSaved = stored.map((it) => ({ ...it, actualStart: null, actualEnd: null }));
  const { processes } = rearrange(scheduleFrom(plan, asSaved, calendar), calendar, { today });
  return asSaved.some((saved) => {
    const fresh = processes.find(({ id }) => id === saved.id) ?? saved;
    // A status alone can push work, but never changes its own days or brings it forward.
    return (
      !sameDates(saved, dated(saved, calendar)) ||
      fresh.start < saved.start ||
      (fresh.start > saved.start && !crewCanStart(saved, calendar))
    );
  });
}
