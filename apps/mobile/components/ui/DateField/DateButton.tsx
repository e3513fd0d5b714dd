import type { ReactNode } from 'react';
import { FieldFrame } from '../FieldFrame';
import { Touchable } from '../Touchable';
import { DateFace, useDateText } from './DateFace';
import type { DateFieldProps } from './types';

/** The field on a phone, where a tap opens the system's picker. */
export function DateButton(props: DateFieldProps & { onPress: () => void }): ReactNode {
  const { label, value, onPress } = props;
  return (
    <FieldFrame {...props}>
      <Touchable aria-label={label} aria-valuetext={useDateText(value)} onPress={onPress}>
        <DateFace value={value} />
      </Touchable>
    </FieldFrame>
  );
}
