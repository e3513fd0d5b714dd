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
  const { plan, processes, expenses, defects, payments } = data;
  const message = t('plans.delete.message', {
    processes: t('common.processes', { count: processes.length }),
    expenses: t('plans.delete.expenses', { count: expenses.length }),
    defects: t('plans.delete.defects', { count: defects.length }),
  });
  return (
    <ConfirmSheet
      title={t('plans.delete.title', { name: plan.name })}
      message={
        payments.length > 0
          ? `${t('plans.delete.payments', { count: payments.length })} ${message}`
          : message
      }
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
