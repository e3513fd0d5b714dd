import { totalOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { isRemovalUnsaved, useJobAccounts } from '@/lib/costs/useJobAccounts';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { OwedSheet } from './OwedSheet';

/** It appears with the first payment, or with records that a removed process has left. */
export function OwedRow({ planId }: { planId: string }): ReactNode {
  const { t, krw } = useFormat();
  const accounts = useJobAccounts();
  const { stored } = useScheduleView();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && accounts.every((it) => it.process && it.payments.length === 0)) return null;
  const uncountedKrw = totalOf(
    accounts.filter((it) => !isRemovalUnsaved(it, stored)),
    'overpaidKrw',
  );
  return (
    <>
      <Row
        title={t('costs.byCrew.title')}
        detail={dotted(
          t('costs.paidAmount', { amount: krw(totalOf(accounts, 'paidKrw')) }),
          t('costs.owedAmount', { amount: krw(totalOf(accounts, 'owedKrw')) }),
        )}
        trailing={<Icon name="chevron-forward" ink="secondary" />}
        onPress={() => setOpen(true)}
      />
      {uncountedKrw > 0 ? (
        <Text variant="detail" ink="caution">
          {t('costs.gone.uncounted', { amount: krw(uncountedKrw) })}
        </Text>
      ) : null}
      {isOpen ? <OwedSheet planId={planId} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
