import { isNeverSaved, pickFields, type PlanChoices } from '@chagok/contract';
import { type PinsAlong, withPinsAlong } from '@chagok/scheduler';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { changedFields } from '@/lib/forms/changedFields';
import { priceText, typedPrice } from '@/lib/forms/typedSchemas';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { commit } from '@/lib/store/commit';
import type { FormWrite } from '@/lib/store/write';
import { PassedPins } from './PassedPins';
import { PlanForm } from './PlanForm';
import type { PlanFields, TypedPlan } from './planFormSchema';

const CHOICES = ['startDate', 'areaM2', 'moveInDate'] as const;

export function EditPlanScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, schedule, calendar, today } = useScheduleView();
  const { then } = useLocalSearchParams<{ then?: 'back' }>();
  const [movesPins, setMovesPins] = useState(true);
  const stored = pickFields(schedule, CHOICES);
  const pinsAlong = (choices: Partial<PlanChoices>): PinsAlong =>
    withPinsAlong(schedule, { type: 'plan', ...choices }, calendar, today);

  function detailWrites(
    { name, budgetKrw }: Pick<PlanFields, 'name' | 'budgetKrw'>,
    shown: TypedPlan,
  ): FormWrite[] {
    const seen = { name: shown.name, budgetKrw: typedPrice(t).parse(shown.budgetKrw) };
    const body = changedFields(seen, { name, budgetKrw });
    return body ? [{ type: 'updatePlan', planId: plan.id, body, seen }] : [];
  }

  async function save(fields: PlanFields, shown: TypedPlan): Promise<'pick' | 'back' | null> {
    const choices = changedFields(stored, pickFields(fields, CHOICES));
    const edits =
      choices && (movesPins ? pinsAlong(choices).edits : [{ type: 'plan', ...choices } as const]);
    const isStored =
      (!edits || (await stepSchedule(plan.id, edits))) &&
      (await commit({ writes: detailWrites(fields, shown) }));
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
        ...stored,
        name: plan.name,
        budgetKrw: priceText(plan.budgetKrw, format),
        areaM2: String(stored.areaM2),
      }}
      notice={isNeverSaved(plan) ? null : <Banner text={t('planForm.movesDates')} />}
      belowStart={(typed) => (
        <PassedPins
          moves={pinsAlong(changedFields<Partial<PlanChoices>>(stored, typed) ?? {}).moves}
          isMoving={movesPins}
          onChange={setMovesPins}
        />
      )}
      unsavedWrites={detailWrites}
      onSave={save}
    />
  );
}
