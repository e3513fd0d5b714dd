import { dateSchema, LIMITS } from '@chagok/contract';
import { type CSSProperties, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, radius, space } from '@/constants/theme';
import { FieldFrame } from '../FieldFrame';
import { View } from '../View';
import { DateFace } from './DateFace';
import type { DateFieldProps } from './types';

/** The browser's date input lies unseen over the face, and shows itself to keyboard users. */
export function DateField(props: DateFieldProps): ReactNode {
  const { label, error, value, suggested, min = LIMITS.firstDate, onChange, onFalseDate } = props;
  const { t } = useTranslation();
  // Typing passes through dates that nobody means, so it counts only on Enter or on leaving.
  const [typed, setTyped] = useState<string | null>(null);
  const [byKeyboard, setByKeyboard] = useState(false);
  // The error stays until the value next changes, whoever changes it.
  const [refusedAt, setRefusedAt] = useState<{ value: string | null } | null>(null);
  const refused = value === '' || refusedAt?.value === value;

  const accept = (date: string): void => {
    const isDate = dateSchema.safeParse(date).success;
    setRefusedAt(isDate ? null : { value });
    setTyped(null);
    if (!isDate) onFalseDate?.();
    else if (date !== value) onChange(date);
  };

  return (
    <FieldFrame {...props} error={refused ? t('input.date', LIMITS) : error}>
      <View>
        <DateFace value={value} />
        <input
          type="date"
          aria-label={label}
          min={min}
          max={LIMITS.lastDate}
          value={typed ?? value ?? suggested ?? ''}
          onClick={(event) => event.currentTarget.showPicker()}
          onKeyDown={({ key, currentTarget }) => {
            if (key === 'Enter') accept(currentTarget.value);
            else if (/^(\d|Arrow|Backspace|Delete)/.test(key)) setTyped(currentTarget.value);
          }}
          onChange={({ target }) =>
            typed === null ? accept(target.value) : setTyped(target.value)
          }
          onKeyUp={() => setByKeyboard(true)}
          onBlur={({ target }) => {
            setByKeyboard(false);
            if (typed !== null) accept(target.value);
          }}
          style={{ ...INPUT_STYLE, opacity: byKeyboard || typed !== null ? 1 : 0 }}
        />
      </View>
    </FieldFrame>
  );
}

const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.md}px`,
  border: `2px solid ${colors.primary}`,
  borderRadius: radius.sm,
  background: colors.panel,
  color: colors.text,
  font: '16px system-ui',
  cursor: 'pointer',
};
