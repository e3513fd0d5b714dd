import type { IsoDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { View } from '../View';

export function useDateText(value: IsoDate | null): string {
  const { t } = useTranslation();
  const format = useFormat();
  return value ? format.dateWithYear(value) : t('common.chooseDate');
}

/** How a date field looks on every platform. */
export function DateFace({ value }: { value: IsoDate | null }): ReactNode {
  return (
    <View style={styles.face}>
      <Text ink={value ? 'text' : 'secondary'} style={[layout.fill, styles.text]}>
        {useDateText(value)}
      </Text>
      <Icon name="calendar-outline" ink="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    backgroundColor: colors.panel,
  },
  text: { fontSize: 16, lineHeight: 22 },
});
