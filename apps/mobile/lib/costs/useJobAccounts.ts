import { processOfItem } from '@chagok/contract';
import { type JobAccount, jobAccounts, OWN_CODE, type Schedule } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useScheduleView } from '@/lib/schedule/useScheduleView';

/** For the schedule on screen, so that a process that is only drafted has its own. */
export function useJobAccounts(): JobAccount[] {
  const { quotes, payments } = usePlanData();
  return jobAccounts(useScheduleView().schedule.processes, { quotes, payments });
}

/** Until a job's removal is saved, its estimate still counts, and Discard would bring it back. */
export function isRemovalUnsaved(account: JobAccount, stored: Schedule): boolean {
  return !account.process && processOfItem(account, stored.processes) !== undefined;
}

export function jobName({ job }: JobAccount, { t, processName }: Format): string {
  return job.code === OWN_CODE && job.name === '' ? t('costs.unnamedJob') : processName(job);
}

/** `3 quotes`, `₩500,000 paid`, `₩2,500,000 still owed`: none for a job with no records. */
export function costFacts(account: JobAccount, { t, krw }: Format): string[] {
  const { quotes, payments, paidKrw, owedKrw } = account;
  return [
    quotes.length > 0 && t('costs.quote.count', { count: quotes.length }),
    payments.length > 0 && t('costs.paidAmount', { amount: krw(paidKrw) }),
    payments.length > 0 && owedKrw > 0 && t('costs.owedAmount', { amount: krw(owedKrw) }),
  ].filter((fact) => fact !== false);
}
