import type { Payment } from '@chagok/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { Chip, chipRow } from '@/components/ui/Chip';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { View } from '@/components/ui/View';
import { useToday } from '@/lib/dates/useToday';
import { priceText } from '@/lib/forms/typedSchemas';
import { useDateField, useField } from '@/lib/forms/useField';
import { useFollowedRecord } from '@/lib/forms/useFollowedRecord';
import { useFormat } from '@/lib/i18n/useFormat';
import { type RecordFormProps, useRecordForm } from './useRecordForm';
import { paymentFormSchema } from './paymentFormSchema';

type TypedPayment = Pick<Payment, 'label' | 'isPaid' | 'date'> & { amountKrw: string };

const LABELS = ['deposit', 'interim', 'balance'] as const;

export function PaymentSheet(props: RecordFormProps<'payment'>): ReactNode {
  const { account, record: opened } = props;
  const format = useFormat();
  const { t, krw } = format;
  const today = useToday();
  const { process } = account;
  const others = account.payments.filter((other) => other.id !== opened?.id);
  const restKrw = others.reduce((rest, it) => rest - it.amountKrw, process?.estimateKrw ?? 0);
  const toValues = (payment?: Payment): TypedPayment => ({
    amountKrw: priceText(payment?.amountKrw ?? null, format),
    label: payment?.label ?? t(`costs.payment.labels.${others[0] ? 'balance' : 'deposit'}`),
    isPaid: payment?.isPaid ?? true,
    date: payment ? payment.date : today,
  });
  const { control, handleSubmit, getValues, resetField } = useForm({
    resolver: zodResolver(paymentFormSchema(t, today)),
    defaultValues: toValues(opened),
  });
  const { isDirty } = useFormState({ control });
  const latest = account.payments.find(({ id }) => id === opened?.id);
  const payment = useFollowedRecord({ getValues, resetField }, { opened, latest, toValues });
  const form = useRecordForm('payment', { ...props, record: payment }, () =>
    isDirty ? getValues() : undefined,
  );
  const amount = useField(control, 'amountKrw');
  const paid = useField(control, 'isPaid');
  const date = useDateField(control, 'date');
  const labels = LABELS.map((label): string => t(`costs.payment.labels.${label}`));

  const setPaid = (isPaid: boolean): void => {
    if (isPaid === paid.value) return;
    paid.onChange(isPaid);
    if (isPaid === payment?.isPaid) return date.onChange(payment.date);
    // A deposit falls due by the time that the work starts, and the rest when it ends.
    const dueOn = getValues('label') === labels[0] ? process?.start : process?.end;
    date.onChange(!isPaid && dueOn && dueOn > today ? dueOn : today);
  };

  const save = handleSubmit(form.save);

  return (
    <FormSheet {...form.sheet} dirty={isDirty} onSave={save}>
      <View>
        <AmountField {...amount} large label={t('budget.amount')} hint={t('input.krwHint')} />
        {restKrw > 0 && amount.value === '' ? (
          <View style={chipRow}>
            <Chip
              label={t('costs.payment.rest', { amount: krw(restKrw) })}
              onPress={() => amount.onChange(priceText(restKrw, format))}
            />
          </View>
        ) : null}
      </View>
      <ChoiceField
        {...useField(control, 'label')}
        label={t('costs.payment.label')}
        // One that was written in the other language, or through the API, stays on offer.
        options={[...new Set([...labels, payment?.label ?? ''])].filter(Boolean)}
        labelOf={String}
      />
      <ChoiceField
        label={t('costs.payment.state')}
        options={['paid', 'due'] as const}
        labelOf={(state) => t(`costs.payment.${state}`)}
        value={paid.value ? 'paid' : 'due'}
        onChange={(state) => setPaid(state === 'paid')}
      />
      <DateField {...date} label={t(paid.value ? 'costs.payment.paidOn' : 'costs.payment.dueOn')} />
    </FormSheet>
  );
}
