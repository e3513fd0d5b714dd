import { dateSchema, parseArea, parseKrw } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Href, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { View } from '@/components/ui/View';
import { useDateField, useField } from '@/lib/forms/useField';
import { useFollowedRecord } from '@/lib/forms/useFollowedRecord';
import { planRoute } from '@/lib/plan/planRoutes';
import { useOpenForm } from '@/lib/store/openForms';
import type { FormWrite } from '@/lib/store/write';
import { AreaField } from './AreaField';
import { type PlanFields, planFormSchema, type TypedPlan } from './planFormSchema';

interface Props {
  planId: string;
  title: string;
  back: Href;
  /** A new plan's first values, or the plan as it is stored now. */
  initial: TypedPlan;
  earliestStart?: IsoDate;
  notice?: ReactNode;
  disabled?: boolean;
  /** Gets the start and the area as typed so far, once both can be read. */
  belowStart?: (typed: Pick<PlanFields, 'startDate' | 'areaM2'>) => ReactNode;
  /** What is shown to the user if another device deletes the plan under the open form. */
  unsavedWrites?: (fields: Pick<PlanFields, 'name' | 'budgetKrw'>, seen: TypedPlan) => FormWrite[];
  /** Gives where to go next, or null if nothing was stored. */
  onSave: (fields: PlanFields, seen: TypedPlan) => Promise<'pick' | 'back' | null>;
}

export function PlanForm(props: Props): ReactNode {
  const { planId, title, back, earliestStart, notice, disabled, onSave } = props;
  const { t } = useTranslation();
  const [initial] = useState(props.initial);
  const { control, handleSubmit, getValues, resetField } = useForm({
    defaultValues: initial,
    resolver: zodResolver(planFormSchema(t, earliestStart)),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const seen = useFollowedRecord(
    { getValues, resetField },
    { opened: initial, latest: props.initial, toValues: (typed) => typed },
  );
  const { guardSheet, allowLeaving } = useLeaveGuard(isDirty);
  const start = useDateField(control, 'startDate');
  const moveIn = useDateField(control, 'moveInDate');
  const areaField = useField(control, 'areaM2');
  const area = parseArea(areaField.value);
  useOpenForm(() => {
    const { name, budgetKrw } = getValues();
    const budget = parseKrw(budgetKrw);
    return isDirty && 'value' in budget
      ? props.unsavedWrites?.({ name, budgetKrw: budget.value }, seen)
      : undefined;
  });

  const submit = handleSubmit(async (fields) => {
    const next = await onSave(fields, seen);
    if (!next) return;
    allowLeaving();
    if (next === 'back') goBack(back);
    else router.replace(planRoute(planId, 'pick'));
  });

  return (
    <Screen
      title={title}
      back={back}
      footer={
        <Button
          label={t('common.save')}
          busy={isSubmitting}
          disabled={disabled}
          onPress={() => void submit()}
        />
      }
    >
      {notice}
      <TextField
        {...useField(control, 'name')}
        label={t('planForm.name')}
        hint={t('planForm.nameHint')}
      />
      <DateField {...start} label={t('planForm.startDate')} min={earliestStart} />
      {'value' in area && dateSchema.safeParse(start.value).success
        ? props.belowStart?.({ startDate: start.value, areaM2: area.value })
        : null}
      <AmountField
        {...useField(control, 'budgetKrw')}
        large
        label={t('planForm.budget')}
        hint={t('input.krwHint')}
      />
      <AreaField {...areaField} />
      <View>
        <DateField
          {...moveIn}
          label={t('planForm.moveIn')}
          min={start.value}
          suggested={start.value}
        />
        {moveIn.value !== null ? (
          <Button
            kind="text"
            label={t('planForm.clearMoveIn')}
            onPress={() => moveIn.onChange(null)}
          />
        ) : null}
      </View>
      {guardSheet}
    </Screen>
  );
}
