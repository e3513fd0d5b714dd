import type { Plan } from '@chagok/contract';
import {
  draftedSchedule,
  findRisks,
  type IsoDate,
  type Risk,
  type Schedule,
  type ScheduleDraft,
} from '@chagok/scheduler';
import { weakMapMemoize } from 'reselect';
import type { PlanData } from '@/lib/store/accountData';
import type { NamedCalendar } from './namedCalendar';
import { storedSchedule } from './scheduleCommits';

/** A plan's schedule as every view of it needs it. */
export interface ScheduleView {
  plan: Plan;
  draft: ScheduleDraft;
  calendar: NamedCalendar;
  today: IsoDate;
  /** What is stored, with the facts laid over it. */
  stored: Schedule;
  /** What is on screen. It is `stored` itself when there are no unsaved changes. */
  schedule: Schedule;
  risks: Risk[];
}

const viewOf = weakMapMemoize(
  (
    stored: Schedule,
    plan: Plan,
    draft: ScheduleDraft,
    calendar: NamedCalendar,
    today: IsoDate,
  ): ScheduleView => {
    const schedule = draftedSchedule(stored, draft, calendar, today);
    const risks = findRisks(schedule, calendar, today);
    return { plan, draft, calendar, today, stored, schedule, risks };
  },
);

/** Worked out once for each change of the schedule, however many screens are showing the plan. */
export function scheduleViewOf(
  data: PlanData,
  calendar: NamedCalendar,
  today: IsoDate,
): ScheduleView {
  return viewOf(storedSchedule(data, calendar), data.plan, data.draft, calendar, today);
}
