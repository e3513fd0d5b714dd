import { ITEM_FIELDS_SCHEMAS, type Quote } from '@chagok/contract';
import { chosenQuote, termsOf } from '@chagok/scheduler';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { AmountField } from '@/components/ui/AmountField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { changedFields } from '@/lib/forms/changedFields';
import { priceText, typedPrice, typedText } from '@/lib/forms/typedSchemas';
import { useField } from '@/lib/forms/useField';
import { useFollowedRecord } from '@/lib/forms/useFollowedRecord';
import { useFormat } from '@/lib/i18n/useFormat';
import { saveDetails } from '@/lib/schedule/scheduleActions';
import { type RecordFormProps, useRecordForm } from './useRecordForm';

type TypedQuote = Record<'amountKrw' | 'crewName' | 'phone' | 'note', string>;

const RULES = ITEM_FIELDS_SCHEMAS.quote.shape;

export function QuoteSheet(props: RecordFormProps<'quote'>): ReactNode {
  const { planId, account, record: opened } = props;
  const format = useFormat();
  const { t } = format;
  const toValues = (quote?: Quote): TypedQuote => ({
    amountKrw: priceText(quote?.amountKrw ?? null, format),
    crewName: quote?.crewName ?? '',
    phone: quote?.phone ?? '',
    note: quote?.note ?? '',
  });
  const { control, handleSubmit, getValues, resetField } = useForm({
    resolver: zodResolver(
      z.object({
        amountKrw: typedPrice(t),
        crewName: typedText(t, RULES.crewName),
        phone: typedText(t, RULES.phone),
        note: typedText(t, RULES.note),
      }),
    ),
    defaultValues: toValues(opened),
  });
  const { isDirty } = useFormState({ control });
  const latest = account.quotes.find(({ id }) => id === opened?.id);
  const quote = useFollowedRecord({ getValues, resetField }, { opened, latest, toValues });
  const form = useRecordForm('quote', { ...props, record: quote }, () =>
    isDirty ? getValues() : undefined,
  );

  const save = handleSubmit(async (fields) => {
    // A new price or number from the crew that was chosen is the process's too.
    const isChosen = quote && chosenQuote(account)?.id === quote.id;
    const terms = isChosen && changedFields(termsOf(quote), termsOf(fields));
    if (!terms || (await saveDetails(planId, account.processId, terms))) await form.save(fields);
  });

  return (
    <FormSheet {...form.sheet} dirty={isDirty} onSave={save}>
      <AmountField
        {...useField(control, 'amountKrw')}
        large
        taxable
        label={t('budget.amount')}
        hint={t('costs.quote.amountHint')}
      />
      <TextField {...useField(control, 'crewName')} label={t('costs.quote.crewName')} />
      <TextField {...useField(control, 'phone')} label={t('costs.quote.phone')} inputMode="tel" />
      <TextField
        {...useField(control, 'note')}
        label={t('costs.quote.note')}
        hint={t('costs.quote.noteHint')}
        onSubmit={save}
      />
    </FormSheet>
  );
}
