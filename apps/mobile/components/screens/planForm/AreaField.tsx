import { readArea, usualOwnArea } from '@chagok/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, chipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { View } from '@/components/ui/View';

const COMMON_AREAS = [59, 74, 84, 101, 114];

export function AreaField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const typed = readArea(field.value);
  const { value, pyeong } = 'error' in typed ? { value: null, pyeong: null } : typed;
  const usual = pyeong && usualOwnArea(pyeong);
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
        <Banner text={t('planForm.pyeongNote', { pyeong, area: inM2(usual) })}>
          <Button
            kind="outlined"
            label={t('planForm.useArea', { area: inM2(usual) })}
            onPress={() => field.onChange(String(usual))}
          />
        </Banner>
      ) : (
        <View style={chipRow}>
          {COMMON_AREAS.map((areaM2) => (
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
