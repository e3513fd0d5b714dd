import { readArea } from '@chagok/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, chipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

/** Flats are advertised in 평 with their share of the stairs and lift; the work is on less. */
const COMMON_FLATS = [
  { areaM2: 59, fromPyeong: 23, toPyeong: 26 },
  { areaM2: 74, fromPyeong: 28, toPyeong: 30 },
  { areaM2: 84, fromPyeong: 31, toPyeong: 35 },
  { areaM2: 101, fromPyeong: 37, toPyeong: 40 },
  { areaM2: 114, fromPyeong: 42, toPyeong: 45 },
];

export function AreaField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const typed = readArea(field.value);
  const { value, pyeong } = 'error' in typed ? { value: null, pyeong: null } : typed;
  const usual = COMMON_FLATS.find(
    ({ fromPyeong, toPyeong }) => pyeong !== null && pyeong >= fromPyeong && pyeong <= toPyeong,
  );
  const inM2 = (area: number): string => t('common.area', { area });

  return (
    <View style={layout.stack}>
      <TextField
        {...field}
        label={t('planForm.area')}
        autoCapitalize="none"
        autoCorrect={false}
        hint={value === null ? t('planForm.areaHint') : `= ${inM2(value)}`}
      />
      {usual && pyeong ? (
        <Banner text={t('planForm.pyeongNote', { pyeong, area: inM2(usual.areaM2) })}>
          <Button
            kind="outlined"
            label={t('planForm.useArea', { area: inM2(usual.areaM2) })}
            onPress={() => field.onChange(String(usual.areaM2))}
          />
        </Banner>
      ) : (
        <View style={chipRow}>
          {COMMON_FLATS.map(({ areaM2 }) => (
            <Chip
              key={areaM2}
              label={inM2(areaM2)}
              selected={value === areaM2}
              onPress={() => field.onChange(String(areaM2))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
