import { LIMITS } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import { currentDate } from '@/lib/dates/useToday';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { type PlanData, planDataOf } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { calendarOf, type NamedCalendar } from './namedCalendar';
import type { Outcome, ScheduleRefusal } from './scheduleCommits';

type Build = (data: PlanData, calendar: NamedCalendar, today: IsoDate) => Outcome;

/** False when nothing was stored, in which case the user has been told why. */
export async function commitToPlan(
  planId: string,
  build: Build,
  onShown?: () => void,
): Promise<boolean> {
  const refusals: ScheduleRefusal[] = [];
  const stored = await commit(
    (account) => {
      const data = planDataOf(account, planId);
      const result = data ? build(data, calendarOf(account.offDays), currentDate()) : {};
      if (!('refusal' in result)) return result;
      refusals.push(result.refusal);
      return {};
    },
    () => refusals.length === 0 && onShown?.(),
  );
  const [refusal] = refusals;
  if (refusal) showToast(i18n.t(`schedule.refusal.${refusal}`, LIMITS), 'failed');
  return stored && !refusal;
}
