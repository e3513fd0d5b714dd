import { tradeOf } from '@chagok/contract';
import type { JobAccount } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';

/** Only a trade's first visit is known again, as a plan may hold any number of the rest. */
export function ifAddedAgain({ job }: JobAccount, { t }: Format): string {
  return t(tradeOf(job) ? 'costs.gone.returns' : 'costs.gone.staysApart');
}

/** What becomes of a job's quotes and payments if it leaves the plan. Null when it has none. */
export function keptRecords(account: JobAccount | undefined, format: Format): string | null {
  if (!account) return null;
  const { t, krw, processName } = format;
  const { job, quotes, payments, paidKrw } = account;
  const records = [
    quotes.length > 0 && t('costs.quote.count', { count: quotes.length }),
    payments.length > 0 && t('costs.payment.count', { count: payments.length }),
    paidKrw > 0 && t('costs.paidAmount', { amount: krw(paidKrw) }),
  ].filter(Boolean);
  if (records.length === 0) return null;
  const kept = t('costs.gone.kept', { name: processName(job), records: records.join(', ') });
  return `${kept} ${ifAddedAgain(account, format)}`;
}
