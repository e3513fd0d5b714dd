import { LIMITS, type ProcessPatch } from '@chagok/contract';
import type { DraftStep, IsoDate, WorkCalendar } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { withCalls } from '@/lib/crews/callWrites';
import { pinHaptic } from '@/lib/feedback/pinHaptic';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { type PlanData, planDataOf } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import type { Commit } from '@/lib/store/write';
import { calendarOf } from './namedCalendar';
import {
  detailsCommit,
  discardCommit,
  reviewCommit,
  saveCommit,
  type ScheduleRefusal,
  stepCommit,
} from './scheduleCommits';

type Build = (data: PlanData, calendar: WorkCalendar) => Commit | { refusal: ScheduleRefusal };

/** False when nothing was stored, in which case the user has been told why. */
async function commitToPlan(planId: string, build: Build): Promise<boolean> {
  const refusals: ScheduleRefusal[] = [];
  const stored = await commit((account) => {
    const data = planDataOf(account, planId);
    const result = data ? build(data, calendarOf(account.offDays)) : {};
    if (!('refusal' in result)) return result;
    refusals.push(result.refusal);
    return {};
  });
  const [refusal] = refusals;
  if (refusal) showToast(i18n.t(`schedule.refusal.${refusal}`, LIMITS), 'failed');
  return stored && !refusal;
}

export function stepSchedule(planId: string, step: DraftStep): Promise<boolean> {
  return commitToPlan(planId, (data, calendar) => stepCommit(data, step, calendar, randomUUID()));
}

export async function pinProcess(planId: string, id: string, date: IsoDate): Promise<boolean> {
  const stored = await stepSchedule(planId, [{ type: 'pin', id, date }]);
  if (stored) pinHaptic();
  return stored;
}

export function saveSchedule(planId: string): Promise<boolean> {
  return commitToPlan(planId, (data, calendar) => {
    const save = saveCommit(data, calendar, randomUUID());
    return 'refusal' in save ? save : withCalls(save, data, calendar, randomUUID);
  });
}

export function discardDraft(planId: string): Promise<boolean> {
  return commitToPlan(planId, discardCommit);
}

export function reviewSchedule(planId: string): Promise<boolean> {
  return commitToPlan(planId, reviewCommit);
}

export function saveDetails(planId: string, id: string, details: ProcessPatch): Promise<boolean> {
  return commitToPlan(planId, (data) => detailsCommit(data, id, details));
}

/** The day on which work really started or finished. What follows moves as a draft. */
export function correctDate(
  planId: string,
  id: string,
  status: 'doing' | 'done',
  date: IsoDate,
): Promise<boolean> {
  return stepSchedule(planId, [{ type: status === 'doing' ? 'pin' : 'finish', id, date }]);
}
