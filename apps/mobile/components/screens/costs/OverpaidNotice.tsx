import { LIMITS } from '@chagok/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { replaceDetails } from '@/lib/costs/replaceDetails';
import { useFormat } from '@/lib/i18n/useFormat';
import type { CostProps } from './costProps';

/** The budget counts estimates, so money paid beyond one is missing from it until it is raised. */
export function OverpaidNotice({ planId, account }: CostProps): ReactNode {
  const { t, krw } = useFormat();
  const { process, paidKrw, owedKrw, overpaidKrw } = account;
  if (!process || overpaidKrw === 0) return null;
  const estimateKrw = Math.min(paidKrw + owedKrw, LIMITS.maxKrw);
  const amount = krw(estimateKrw);
  const text =
    process.estimateKrw === null
      ? t('costs.unpriced')
      : t('costs.overpaid', { amount: krw(overpaidKrw) });
  return (
    <Banner tone="caution" text={text}>
      <Button
        kind="outlined"
        label={t('costs.raise', { amount })}
        onPress={() =>
          void replaceDetails(planId, process, { estimateKrw }, t('costs.raised', { amount }))
        }
      />
    </Banner>
  );
}
