import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { changedFields } from '@/lib/forms/changedFields';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { commit } from '@/lib/store/commit';
import { PlanForm } from './PlanForm';
import type { PlanFields } from './planFormSchema';

export function EditPlanScreen(): ReactNode {
  const { t, digits } = useFormat();
  const { plan, schedule } = useScheduleView();
  // Only what differs from the opened form is sent, so another device's edit to the rest survives.
  const [opened] = useState<PlanFields>({
    name: plan.name,
    budgetKrw: plan.budgetKrw,
    moveInDate: plan.moveInDate,
    startDate: schedule.startDate,
    areaM2: schedule.areaM2,
  });

  async function save(fields: PlanFields): Promise<boolean> {
    const { startDate, areaM2, ...body } = changedFields(opened, fields) ?? {};
    if (!(await stepSchedule(plan.id, [{ type: 'plan', startDate, areaM2 }]))) return false;
    return (
      Object.keys(body).length === 0 ||
      commit({ writes: [{ type: 'updatePlan', planId: plan.id, body }] })
    );
  }

  return (
    <PlanForm
      planId={plan.id}
      title={t('plans.menu.edit')}
      back={planRoute(plan.id, 'schedule')}
      initial={{ ...opened, budgetKrw: digits(opened.budgetKrw), areaM2: String(opened.areaM2) }}
      notice={plan.status === 'saved' ? <Banner text={t('planForm.movesDates')} /> : null}
      onSave={save}
    />
  );
}
