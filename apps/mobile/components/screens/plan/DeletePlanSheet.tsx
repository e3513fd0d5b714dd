import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { PlanData } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';

interface Props {
  data: PlanData;
  onClose: () => void;
  /** Leaves the plan's own screens. */
  onDeleting?: () => void;
}

export function DeletePlanSheet({ data, onClose, onDeleting }: Props): ReactNode {
  const { t } = useTranslation();
  const { plan, processes, expenses, defects, quotes, payments } = data;
  const contents = [
    processes.length > 0 && t('common.processes', { count: processes.length }),
    quotes.length > 0 && t('costs.quote.count', { count: quotes.length }),
    payments.length > 0 && t('costs.payment.count', { count: payments.length }),
    expenses.length > 0 && t('plans.delete.expenses', { count: expenses.length }),
    defects.length > 0 && t('plans.delete.defects', { count: defects.length }),
  ].filter(Boolean);
  const holds = contents.length > 0 && t('plans.delete.holds', { contents: contents.join(', ') });
  return (
    <ConfirmSheet
      title={t('plans.delete.title', { name: plan.name })}
      message={[holds, t('plans.delete.message')].filter(Boolean).join('\n')}
      confirmLabel={t('common.delete')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onDeleting?.();
        void commit({ writes: [{ type: 'deletePlan', planId: plan.id }] });
      }}
    />
  );
}
