import { LIMITS } from '@chagok/contract';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/lib/dates/useToday';
import type { PlanData } from '@/lib/store/accountData';
import { commit } from '@/lib/store/commit';
import { useAccount } from '@/lib/store/useAccount';
import { DeletePlanSheet } from '../plan/DeletePlanSheet';
import { PlanForm } from './PlanForm';

/** A second plan can arrive from another device mid-form. Room is made here, with nothing retyped. */
function LimitNotice({ plans }: { plans: PlanData[] }): ReactNode {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState<PlanData | null>(null);
  return (
    <Banner tone="caution" text={t('plans.limit')}>
      {plans.map((data) => (
        <Button
          key={data.plan.id}
          kind="outlined"
          label={t('planForm.deleteOther', { name: data.plan.name })}
          onPress={() => setDeleting(data)}
        />
      ))}
      {deleting ? <DeletePlanSheet data={deleting} onClose={() => setDeleting(null)} /> : null}
    </Banner>
  );
}

export function CreatePlanScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [id] = useState(randomUUID);
  const others = useAccount((data) => data.plans).filter(({ plan }) => plan.id !== id);
  const atLimit = others.length >= LIMITS.plans;
  return (
    <PlanForm
      planId={id}
      title={t('planForm.createTitle')}
      back="/"
      initial={{ name: '', startDate: today, budgetKrw: '', areaM2: '', moveInDate: null }}
      earliestStart={today}
      disabled={atLimit}
      notice={atLimit ? <LimitNotice plans={others} /> : null}
      onSave={async (fields) =>
        (await commit({ writes: [{ type: 'createPlan', body: { id, ...fields } }] }))
          ? 'pick'
          : null
      }
    />
  );
}
