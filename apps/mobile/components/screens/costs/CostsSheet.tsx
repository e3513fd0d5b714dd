import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { Tiles } from '@/components/ui/Tiles';
import { jobName, useJobAccounts } from '@/lib/costs/useJobAccounts';
import { useFormat } from '@/lib/i18n/useFormat';
import { OverpaidNotice } from './OverpaidNotice';
import { PaymentList } from './PaymentList';
import { QuoteList } from './QuoteList';
import { RemovedJobNotice } from './RemovedJobNotice';

interface Props {
  planId: string;
  processId: string;
  onClose: () => void;
}

/** One job's quotes and payments. */
export function CostsSheet({ planId, processId, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t, krw } = format;
  const account = useJobAccounts().find((it) => it.processId === processId);
  // The last record of a removed job takes its account with it.
  if (!account) return null;
  const props = { planId, account };

  return (
    <Sheet title={t('costs.titleOf', { name: jobName(account, format) })} onClose={onClose}>
      {account.process ? (
        <Tiles
          figures={[
            { label: t('costs.paid'), value: krw(account.paidKrw) },
            { label: t('costs.owed'), value: krw(account.owedKrw) },
          ]}
        />
      ) : (
        <RemovedJobNotice account={account} />
      )}
      <OverpaidNotice {...props} />
      <QuoteList {...props} />
      <PaymentList {...props} />
    </Sheet>
  );
}
