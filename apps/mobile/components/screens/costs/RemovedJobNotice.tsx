import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ifAddedAgain } from '@/lib/costs/keptRecords';
import { paidAsExpenses } from '@/lib/costs/paidAsExpenses';
import { isRemovalUnsaved, jobName } from '@/lib/costs/useJobAccounts';
import { useFormat } from '@/lib/i18n/useFormat';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { commit } from '@/lib/store/commit';
import type { CostProps } from './costProps';

export function RemovedJobNotice({ account }: Pick<CostProps, 'account'>): ReactNode {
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
            void commit({ writes: paidAsExpenses(account.payments, name, today) });
          }}
        />
      ) : null}
    </Banner>
  );
}
