import type { Defect } from '@chagok/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { CheckMark } from '@/components/ui/CheckMark';
import { layout } from '@/components/ui/layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';

interface Props {
  defect: Defect;
  onPress: (defect: Defect) => void;
  /** Some of its photos are still only on this device. */
  isWaiting?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
}

export function DefectRow({ defect, onPress, isWaiting, checked }: Props): ReactNode {
  const { t } = useTranslation();
  const { type, location, status, photoPaths } = defect;
  const [cover] = photoPaths;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress(defect)}
      style={[styles.row, layout.hairline]}
    >
      {checked === undefined ? null : <CheckMark checked={checked} />}
      {cover ? <Photo key={cover} path={cover} size="thumb" style={styles.thumb} /> : null}
      <View style={[layout.fill, layout.tight]}>
        <View style={[layout.wrap, styles.heading]}>
          <Text variant="rowTitle">{t(`defects.types.${type}`)}</Text>
          <Pill
            label={t(`defects.statuses.${status}`)}
            tone={status === 'fixed' ? 'good' : 'caution'}
          />
        </View>
        {location ? <Text numberOfLines={2}>{location}</Text> : null}
        <Text variant="detail" ink="secondary">
          {isWaiting
            ? t('defects.photos.waiting')
            : t('defects.photos.count', { count: photoPaths.length })}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  heading: { justifyContent: 'space-between' },
  thumb: { width: 60, height: 60 },
});
