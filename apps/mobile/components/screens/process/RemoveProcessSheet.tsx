import type { ScheduledProcess } from '@chagok/contract';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormat } from '@/lib/i18n/useFormat';

interface Props {
  process: ScheduledProcess;
  onConfirm: () => void;
  onClose: () => void;
}

export function RemoveProcessSheet({ process, onConfirm, onClose }: Props): ReactNode {
  const { t, krw, processName } = useFormat();
  const { estimateKrw, paidKrw, contactName, contactPhone, notes } = process;
  const details = [
    estimateKrw !== null && t('process.remove.estimate', { amount: krw(estimateKrw) }),
    paidKrw > 0 && t('process.remove.paid', { amount: krw(paidKrw) }),
    contactName + contactPhone !== '' && t('process.remove.contact'),
    notes !== '' && t('process.remove.notes'),
  ].filter(Boolean);
  return (
    <ConfirmSheet
      title={t('process.remove.title', { name: processName(process) })}
      message={t('process.remove.message', { details: details.join(', ') })}
      confirmLabel={t('process.remove.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
