import { isNeverSaved, type PlanChoices } from '@chagok/contract';
import { type PinsAlong, withPinsAlong } from '@chagok/scheduler';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { changedFields } from '@/lib/forms/changedFields';
import { priceText } from '@/lib/forms/typedSchemas';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { commit } from '@/lib/store/commit';
import type { FormWrite } from '@/lib/store/write';
import { PassedPins } from './PassedPins';
import { PlanForm } from './PlanForm';
import type { PlanFields } from './planFormSchema';

export function EditPlanScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, schedule, calendar, today } = useScheduleView();
  const { then } = useLocalSearchParams<{ then?: 'back' }>();
  const [movesPins, setMovesPins] = useState(true);
  // Only what differs from the opened form is sent, so another device's edit to the rest survives.
  const [opened] = useState({
    details: { name: plan.name, budgetKrw: plan.budgetKrw },
    choices: {
      startDate: schedule.startDate,
      areaM2: schedule.areaM2,
      moveInDate: schedule.moveInDate,
    },
  });
  const pinsAlong = (choices: Partial<PlanChoices>): PinsAlong =>
    withPinsAlong(schedule, { type: 'plan', ...choices }, calendar, today);

  function detailWrites({ name, budgetKrw }: Pick<PlanFields, 'name' | 'budgetKrw'>): FormWrite[] {
    const body = changedFields(opened.details, { name, budgetKrw });
    return body ? [{ type: 'updatePlan', planId: plan.id, body, seen: opened.details }] : [];
  }

  async function save(fields: PlanFields): Promise<'pick' | 'back' | null> {
    const { startDate, areaM2, moveInDate } = fields;
    const choices = changedFields(opened.choices, { startDate, areaM2, moveInDate });
    const edits =
      choices && (movesPins ? pinsAlong(choices).edits : [{ type: 'plan', ...choices } as const]);
    const isStored =
      (!edits || (await stepSchedule(plan.id, edits))) &&
      (await commit({ writes: detailWrites(fields) }));
    if (!isStored) return null;
    // New dates are a draft, which has to be seen to be saved.
    return then === 'back' && !choices ? 'back' : 'pick';
  }

  return (
    <PlanForm
      planId={plan.id}
      title={t('plans.menu.edit')}
      back={planRoute(plan.id, then === 'back' ? 'budget' : 'schedule')}
      initial={{
        ...opened.details,
        ...opened.choices,
        budgetKrw: priceText(opened.details.budgetKrw, format),
        areaM2: String(opened.choices.areaM2),
      }}
      notice={isNeverSaved(plan) ? null : <Banner text={t('planForm.movesDates')} />}
      belowStart={(typed) => (
        <PassedPins
          moves={pinsAlong(changedFields<Partial<PlanChoices>>(opened.choices, typed) ?? {}).moves}
          isMoving={movesPins}
          onChange={setMovesPins}
        />
      )}
      unsavedWrites={detailWrites}
      onSave={save}
    />
  );
}
