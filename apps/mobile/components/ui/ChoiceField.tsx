import type { ReactNode } from 'react';
import { Chip, chipRow } from './Chip';
import { FieldFrame } from './FieldFrame';
import { View } from './View';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, labelOf, value, onChange } = props;
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={chipRow}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
