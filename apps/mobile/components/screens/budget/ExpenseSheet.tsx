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
import { useFormat } from '@/lib/i18n/useFormat';
import { commit } from '@/lib/store/commit';
import type { Write } from '@/lib/store/write';

interface Props {
  planId: string;
  /** As it was when the sheet opened. Without one, the sheet adds an expense. */
  expense?: Expense;
  onClose: () => void;
}

export function ExpenseSheet({ planId, expense, onClose }: Props): ReactNode {
  const { t, digits, krw } = useFormat();
  const today = useToday();
  const [id] = useState(() => expense?.id ?? randomUUID());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      expenseFieldsSchema.extend({
        amountKrw: typedKrw(t),
        memo: typedText(t, expenseFieldsSchema.shape.memo),
      }),
    ),
    defaultValues: {
      category: expense?.category ?? 'material',
      amountKrw: expense ? digits(expense.amountKrw) : '',
      date: expense?.date ?? today,
      memo: expense?.memo ?? '',
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control });

  const store = async (write: Write): Promise<void> => {
    if (await commit({ writes: [write] })) onClose();
  };
  const save = handleSubmit((fields) => {
    if (!expense) return store({ type: 'createExpense', planId, body: { id, ...fields } });
    const body = changedFields(expense, fields);
    return body ? store({ type: 'updateExpense', planId, id, body }) : onClose();
  });

  return (
    <FormSheet
      title={t(expense ? 'budget.edit' : 'budget.add')}
      dirty={isDirty}
      busy={isSubmitting}
      onSave={save}
      onClose={onClose}
      deletion={
        expense && {
          title: t('budget.deleteTitle'),
          message: t('budget.deleteMessage', { amount: krw(expense.amountKrw) }),
          onConfirm: () => store({ type: 'deleteExpense', planId, id }),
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
