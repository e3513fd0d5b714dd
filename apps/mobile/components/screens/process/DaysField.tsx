import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { typedDays } from '@/lib/forms/typedSchemas';
import { useAutoSave } from '@/lib/forms/useAutoSave';

interface Props {
  label: string;
  hint?: string;
  days: number;
  min: number;
  max: number;
  onChange: (days: number) => Promise<boolean>;
}

export function DaysField({ label, hint, days, min, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const schema = typedDays(t, min, max);
  const { field, setValue } = useAutoSave({
    stored: days,
    toText: String,
    schema,
    save: onChange,
  });
  const shown = schema.safeParse(field.value).data ?? days;
  return (
    <TextField
      {...field}
      label={label}
      hint={hint}
      inputMode="numeric"
      trailing={
        <>
          <IconButton
            rapid
            outlined
            icon="remove"
            label={t('process.fewer', { label })}
            disabled={shown <= min}
            onPress={() => setValue(shown - 1)}
          />
          <IconButton
            rapid
            outlined
            icon="add"
            label={t('process.more', { label })}
            disabled={shown >= max}
            onPress={() => setValue(shown + 1)}
          />
        </>
      }
    />
  );
}
