import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { Hatch } from './Hatch';

export const SWATCH = { width: 18, height: 12 };

/** One mark and its meaning. */
export function KeyEntry({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.entry}>
      {children}
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
    </View>
  );
}

/** Explains the hatching and shading that Calendar and Bars share, and then a tab's own marks. */
export function ChartKey({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useFormat();
  return (
    <View aria-hidden style={[layout.wrap, styles.key]}>
      <KeyEntry label={t('calendar.wait')}>
        <Hatch {...SWATCH} color={colors.primary} />
      </KeyEntry>
      <KeyEntry label={t('common.offDay')}>
        <View style={styles.shade} />
      </KeyEntry>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { columnGap: space.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shade: {
    ...SWATCH,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.recessed,
  },
});
