import {
  type CostFields,
  type Job,
  paidSum,
  type Payment,
  processOfItem,
  type Quote,
  type ScheduledProcess,
  tradeOf,
} from '@chagok/contract';
import { OWN_CODE } from './catalogue';

/** The money side of one job. */
export interface JobAccount {
  processId: string;
  job: Job;
  /** Undefined once it has left the plan. Its records stay, as the money was real. */
  process: ScheduledProcess | undefined;
  quotes: Quote[];
  payments: Payment[];
  paidKrw: number;
  /** The rest of the estimate, or the payments that are due if they come to more. */
  owedKrw: number;
  /** What was paid beyond any estimate, which the remaining budget therefore leaves out. */
  overpaidKrw: number;
}

export interface CostRecords {
  quotes: readonly Quote[];
  payments: readonly Payment[];
}

const UNNAMED_JOB: Job = { code: OWN_CODE, name: '', secondVisit: false };

function settled(account: JobAccount): JobAccount {
  const { process, payments } = account;
  const paidKrw = paidSum(payments);
  const dueKrw = payments.reduce((sum, it) => sum + (it.isPaid ? 0 : it.amountKrw), 0);
  const leftKrw = (process?.estimateKrw ?? 0) - paidKrw;
  return {
    ...account,
    paidKrw,
    owedKrw: process ? Math.max(leftKrw, dueKrw) : 0,
    overpaidKrw: Math.max(0, -leftKrw),
  };
}

/** One for each process, in order, and then one for each job that has left records behind. */
export function jobAccounts(
  processes: readonly ScheduledProcess[],
  { quotes, payments }: CostRecords,
): JobAccount[] {
  const accounts = new Map<string, JobAccount>();
  const open = (key: string, of: Pick<JobAccount, 'processId' | 'job' | 'process'>): JobAccount => {
    const account = { ...of, quotes: [], payments: [], paidKrw: 0, owedKrw: 0, overpaidKrw: 0 };
    accounts.set(key, account);
    return account;
  };
  for (const process of processes)
    open(process.id, { processId: process.id, job: process, process });

  const accountOf = (item: CostFields): JobAccount => {
    const { processId, job = UNNAMED_JOB } = item;
    const key = processOfItem(item, processes)?.id ?? tradeOf(job) ?? processId;
    return accounts.get(key) ?? open(key, { processId, job, process: undefined });
  };
  for (const quote of quotes) accountOf(quote).quotes.push(quote);
  for (const payment of payments) accountOf(payment).payments.push(payment);
  return [...accounts.values()].map(settled);
}

export function totalOf(
  accounts: readonly JobAccount[],
  figure: 'paidKrw' | 'owedKrw' | 'overpaidKrw',
): number {
  return accounts.reduce((sum, account) => sum + account[figure], 0);
}

type Terms = Pick<ScheduledProcess, 'estimateKrw' | 'contactName' | 'contactPhone'>;
type Offer = Pick<Quote, 'crewName' | 'phone' | 'amountKrw'>;

/** What choosing a quote sets. One that names no crew leaves the contact alone. */
export function termsOf({ crewName, phone, amountKrw }: Offer): Partial<Terms> {
  const contact = crewName + phone !== '' && { contactName: crewName, contactPhone: phone };
  return { estimateKrw: amountKrw, ...contact };
}

/** The quote that the estimate and the contact agree with, so that devices cannot differ on it. */
export function chosenQuote({ process, quotes }: JobAccount): Quote | undefined {
  return quotes.find((quote) =>
    Object.entries(termsOf(quote)).every(([field, value]) => {
      return value === '' || process?.[field as keyof Terms] === value;
    }),
  );
}
