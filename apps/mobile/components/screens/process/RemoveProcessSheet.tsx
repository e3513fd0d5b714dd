import type { ScheduledProcess } from '@chagok/contract';
import { type EnteredField, enteredFields, hasDetails, type JobAccount } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { keptRecords } from '@/lib/costs/keptRecords';
import { useJobAccounts } from '@/lib/costs/useJobAccounts';
import { useFormat } from '@/lib/i18n/useFormat';

/** Whether removing it takes more than a tick would put back. */
export function isWorthAsking(process: ScheduledProcess, accounts: readonly JobAccount[]): boolean {
  const { quotes = [], payments = [] } = accounts.find((it) => it.processId === process.id) ?? {};
  return process.pinnedStart !== null || hasDetails(process) || quotes.length + payments.length > 0;
}

interface Props {
  process: ScheduledProcess;
  onConfirm: () => void;
  onClose: () => void;
}

export function RemoveProcessSheet({ process, onConfirm, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t, krw, date, processName } = format;
  const { id, status, pinnedStart, estimateKrw } = process;
  const account = useJobAccounts().find(({ processId }) => processId === id);
  // Null where one of the other sentences says it.
  const wording: Record<EnteredField, string | null> = {
    estimateKrw: t('picker.remove.estimate', { amount: krw(estimateKrw ?? 0) }),
    contactName: t('picker.remove.contact'),
    contactPhone: t('picker.remove.contact'),
    notes: t('picker.remove.notes'),
    orderedOn: t('picker.remove.ordered'),
    visitTime: t('picker.remove.visitTime'),
    status: null,
    actualStart: null,
    actualEnd: null,
  };
  const entered: string[] = enteredFields(process);
  const lost = Object.entries(wording).filter(([field, text]) => text && entered.includes(field));
  const details = [...new Set(lost.map(([, text]) => text))].join(', ');
  const sentences = [
    status !== 'todo' && t(`picker.remove.${status}`),
    status === 'todo' && pinnedStart && t('picker.remove.pinned', { date: date(pinnedStart) }),
    details && t('picker.remove.details', { details }),
    keptRecords(account, format),
    t('picker.remove.undoable'),
  ];
  return (
    <ConfirmSheet
      title={t('picker.remove.title', { name: processName(process) })}
      message={sentences.filter(Boolean).join('\n')}
      confirmLabel={t('picker.remove.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
