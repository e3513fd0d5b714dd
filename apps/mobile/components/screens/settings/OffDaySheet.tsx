import { offDayCreateSchema } from '@chagok/contract';
import { toDay, type WorkCalendar } from '@chagok/scheduler';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/components/ui/DateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { typedText } from '@/lib/forms/typedSchemas';
import { useDateField, useField } from '@/lib/forms/useField';
import { commitFromSheet } from '@/lib/store/commit';

const rules = offDayCreateSchema.shape;

interface Props {
  calendar: WorkCalendar;
  onClose: () => void;
}

export function OffDaySheet({ calendar, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const chosenDate = z
    .string()
    .nullable()
    .pipe(z.string(t('settings.offDays.dateNeeded')));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        date: chosenDate
          .pipe(rules.date)
          .pipe(
            z
              .string()
              .refine((date) => calendar.isWorkDay(toDay(date)), t('settings.offDays.alreadyOff')),
          ),
        label: typedText(t, rules.label.unwrap()),
      }),
    ),
    defaultValues: { date: null, label: '' },
  });
  const { isDirty } = useFormState({ control });

  const save = handleSubmit((fields) =>
    commitFromSheet({ writes: [{ type: 'createOffDay', body: { id, ...fields } }] }, onClose),
  );

  return (
    <FormSheet title={t('settings.offDays.add')} dirty={isDirty} onSave={save} onClose={onClose}>
      <DateField {...useDateField(control, 'date')} label={t('settings.offDays.date')} />
      <TextField
        {...useField(control, 'label')}
        label={t('settings.offDays.label')}
        onSubmit={save}
      />
    </FormSheet>
  );
}
