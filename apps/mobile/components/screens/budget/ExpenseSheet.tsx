import { type Expense, EXPENSE_CATEGORIES, expenseFieldsSchema } from '@chagok/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { AmountField } from '@/components/ui/AmountField';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/lib/dates/useToday';
import { changedFields } from '@/lib/forms/changedFields';
import { typedKrw, typedText } from '@/lib/forms/typedSchemas';
import { useDateField, useField } from '@/lib/forms/useField';
import { useFollowedRecord } from '@/lib/forms/useFollowedRecord';
import { useFormat } from '@/lib/i18n/useFormat';
import { commitFromSheet } from '@/lib/store/commit';
import { useOpenForm } from '@/lib/store/openForms';
import type { FormWrite } from '@/lib/store/write';

type Fields = Pick<Expense, 'category' | 'amountKrw' | 'date' | 'memo'>;

interface Props {
  planId: string;
  /** As it was when the sheet opened. Without one, the sheet adds an expense. */
  opened?: Expense;
  /** The same expense as it is stored now. */
  latest?: Expense;
  onClose: () => void;
}

export function ExpenseSheet({ planId, opened, latest, onClose }: Props): ReactNode {
  const { t, digits, krw } = useFormat();
  const today = useToday();
  const [id] = useState(() => opened?.id ?? randomUUID());
  const toValues = (record?: Expense): Omit<Fields, 'amountKrw'> & { amountKrw: string } => ({
    category: record?.category ?? 'material',
    amountKrw: record ? digits(record.amountKrw) : '',
    date: record?.date ?? today,
    memo: record?.memo ?? '',
  });
  const { control, handleSubmit, getValues, resetField } = useForm({
    resolver: zodResolver(
      expenseFieldsSchema.extend({
        amountKrw: typedKrw(t),
        memo: typedText(t, expenseFieldsSchema.shape.memo),
      }),
    ),
    defaultValues: toValues(opened),
  });
  const { isDirty } = useFormState({ control });
  const expense = useFollowedRecord({ getValues, resetField }, { opened, latest, toValues });

  const writesOf = (fields: Fields): FormWrite[] => {
    if (!expense) return [{ type: 'createExpense', planId, body: { id, ...fields } }];
    const body = changedFields<Fields>(expense, fields);
    return body ? [{ type: 'updateExpense', planId, id, body, seen: expense }] : [];
  };
  const store = (writes: FormWrite[]): Promise<void> => commitFromSheet({ writes }, onClose);
  const save = handleSubmit((fields) => store(writesOf(fields)));
  useOpenForm(() => {
    if (!isDirty) return undefined;
    const { category, amountKrw, date, memo } = getValues();
    const amount = typedKrw(t).safeParse(amountKrw).data;
    // An amount that cannot be read yet is kept as it was typed.
    const words = amount === undefined ? `${amountKrw} ${memo}`.trim() : memo;
    return writesOf({ category, amountKrw: amount ?? 0, date: date || today, memo: words });
  });

  return (
    <FormSheet
      title={t(expense ? 'budget.edit' : 'budget.add')}
      dirty={isDirty}
      onSave={save}
      onClose={onClose}
      deletion={
        expense && {
          title: t('budget.deleteTitle'),
          message: t('budget.deleteMessage', { amount: krw(expense.amountKrw) }),
          onConfirm: () => store([{ type: 'deleteExpense', planId, id, seen: expense }]),
        }
      }
    >
      <AmountField
        {...useField(control, 'amountKrw')}
        label={t('budget.amount')}
        hint={t('input.krwHint')}
        onSubmit={save}
      />
      <ChoiceField
        {...useField(control, 'category')}
        label={t('budget.category')}
        options={EXPENSE_CATEGORIES}
        labelOf={(category) => t(`budget.categories.${category}`)}
      />
      <DateField {...useDateField(control, 'date')} label={t('budget.date')} />
      <TextField {...useField(control, 'memo')} label={t('budget.memo')} onSubmit={save} />
    </FormSheet>
  );
}
