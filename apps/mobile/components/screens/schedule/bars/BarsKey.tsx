import { type IsoDate, isOverdue } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { ChartKey, KeyEntry, SWATCH } from '../ChartKey';
import type { ChartRow } from './rows';
import { savedLook } from './SavedBar';

/** Explains only the marks that this chart has. */
export function BarsKey({ rows, today }: { rows: readonly ChartRow[]; today: IsoDate }): ReactNode {
  const { t } = useFormat();
  return (
    <View style={styles.key}>
      <ChartKey>
        {rows.some(({ saved }) => saved) ? (
          <KeyEntry label={t('bars.saved')}>
            <View style={[SWATCH, savedLook]} />
          </KeyEntry>
        ) : null}
        {rows.some(({ process }) => process.pinnedStart) ? (
          <KeyEntry label={t('schedule.pinned')}>
            <Icon name="pin" size={14} ink="note" />
          </KeyEntry>
        ) : null}
        {rows.some(({ process }) => isOverdue(process, today)) ? (
          <KeyEntry label={t('schedule.overdue')}>
            <Icon name="alert-circle" size={14} ink="bad" />
          </KeyEntry>
        ) : null}
      </ChartKey>
    </View>
  );
}

const styles = StyleSheet.create({
  key: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
