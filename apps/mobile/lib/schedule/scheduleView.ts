import type { Plan } from '@chagok/contract';
import {
  draftedSchedule,
  findRisks,
  type IsoDate,
  type Risk,
  type Schedule,
  type ScheduleDraft,
} from '@chagok/scheduler';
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

const views = new WeakMap<PlanData, ScheduleView>();

/** Worked out once per change, however many screens are showing the plan. */
export function scheduleViewOf(
  data: PlanData,
  calendar: NamedCalendar,
  today: IsoDate,
): ScheduleView {
  const known = views.get(data);
  if (known?.calendar === calendar && known.today === today) return known;
  const { plan, draft } = data;
  const stored = storedSchedule(data, calendar);
  const schedule = draftedSchedule(stored, draft, calendar, today);
  const view = {
    plan,
    draft,
    calendar,
    today,
    stored,
    schedule,
    risks: findRisks(schedule, calendar, today),
  };
  views.set(data, view);
  return view;
}
