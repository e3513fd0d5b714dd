import { readKrw, type TypedKrw } from '@chagok/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import { Chip, chipRow } from './Chip';
import { TextField, type TextFieldProps } from './TextField';
import { View } from './View';

interface Props extends TextFieldProps {
  /** A budget or a crew's price, which is never small change and is spoken in 만. */
  large?: boolean;
  /** Offers to add VAT. */
  taxable?: boolean;
}

const ADDED_VAT = ' +VAT';

function reading(text: string): TypedKrw | null {
  const read = readKrw(text);
  return 'error' in read ? null : read;
}

/** `350,000 × 6 + VAT 210,000`, or nothing for a plain amount. */
function working({ terms, vatKrw }: TypedKrw, { t, digits }: Format): string {
  const parts = terms.map(({ krw, counts }) => [digits(krw), ...counts].join(' × '));
  if (vatKrw > 0) parts.push(t('input.vat', { amount: digits(vatKrw) }));
  return parts.length > 1 || terms[0]?.counts.length
    ? parts.join(' + ').replaceAll('+ -', '− ')
    : '';
}

/** Holds the text as typed, and says how it reads it. It keeps the full keyboard, for 만 and 억. */
export function AmountField({ hint, large, taxable, trailing, ...field }: Props): ReactNode {
  const format = useFormat();
  const { t, digits, krw } = format;
  const [typed, setTyped] = useState('');
  const onChange = (text: string): void => {
    setTyped(text);
    field.onChange(text);
  };
  // A tap on a chip is a whole edit, as typing and then leaving the field is.
  const [taps, setTaps] = useState(0);
  const choose = (text: string): void => {
    onChange(text);
    setTaps(taps + 1);
  };
  const leave = useEffectEvent(() => field.onBlur?.());
  useEffect(() => {
    if (taps > 0) leave();
  }, [taps]);
  // Once stored, a sum comes back as its result. It stays a sum here, to be checked or corrected.
  const sum = reading(typed);
  const keepsSum = sum && working(sum, format) && field.value === digits(sum.value);
  const text = keepsSum ? typed : field.value;
  const read = reading(text);
  const inMan = large ? read?.inMan : null;
  const hasVat = text.endsWith(ADDED_VAT);
  const offersVat = taxable && read && read.value > 0 && (hasVat || read.vat === 'unsaid');
  const result = read && `${working(read, format)} = ${format.krwSpelled(read.value)}`.trim();

  return (
    <View>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
        value={text}
        onChange={onChange}
        hint={inMan ? t('input.meantMan', { amount: krw(inMan) }) : (result ?? hint)}
        trailing={
          <>
            {offersVat ? (
              <Chip
                role="checkbox"
                label={t('input.addVat')}
                selected={hasVat}
                onPress={() => choose(hasVat ? text.slice(0, -ADDED_VAT.length) : text + ADDED_VAT)}
              />
            ) : null}
            {trailing}
          </>
        }
      />
      {read && inMan ? (
        <View style={chipRow}>
          <Chip label={krw(inMan)} onPress={() => choose(digits(inMan))} />
          <Chip label={krw(read.value)} onPress={() => choose(krw(read.value))} />
        </View>
      ) : null}
    </View>
  );
}
