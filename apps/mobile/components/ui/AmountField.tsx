import { parseKrw } from '@chagok/contract';
import type { ReactNode } from 'react';
import { useFormat } from '@/lib/i18n/useFormat';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed, and says how it reads it. It keeps the full keyboard, for 만 and 억. */
export function AmountField({ hint, ...props }: TextFieldProps): ReactNode {
  const format = useFormat();
  const parsed = parseKrw(props.value);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      hint={'value' in parsed ? `= ${format.krwSpelled(parsed.value)}` : hint}
    />
  );
}
