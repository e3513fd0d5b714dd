import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { movePaidToExpenses } from '@/lib/costs/costActions';
import { ifAddedAgain } from '@/lib/costs/keptRecords';
import { isRemovalUnsaved, jobName } from '@/lib/costs/useJobAccounts';
import { useFormat } from '@/lib/i18n/useFormat';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import type { CostProps } from './costProps';

export function RemovedJobNotice({ planId, account }: CostProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { stored, today } = useScheduleView();
  const [confirming, setConfirming] = useState(false);
  const name = jobName(account, format);
  const amount = format.krw(account.paidKrw);
  return (
    <Banner text={`${t('costs.gone.note', { name })} ${ifAddedAgain(account, format)}`}>
      {account.paidKrw > 0 && !isRemovalUnsaved(account, stored) ? (
        <Button
          kind="outlined"
          label={t('costs.gone.toExpense', { amount })}
          onPress={() => setConfirming(true)}
        />
      ) : null}
      {confirming ? (
        <ConfirmSheet
          title={t('costs.gone.toExpenseTitle')}
          message={t('costs.gone.toExpenseMessage', { name, amount })}
          confirmLabel={t('costs.gone.toExpenseConfirm')}
          onClose={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            void movePaidToExpenses(planId, account, name, today);
          }}
        />
      ) : null}
    </Banner>
  );
}
