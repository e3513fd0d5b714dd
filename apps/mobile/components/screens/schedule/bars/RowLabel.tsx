import type { ProcessStatus } from '@chagok/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import type { Geometry } from './geometry';

/** Plain values, so that a label which an edit leaves alone is not drawn again. */
interface Props extends Pick<Geometry, 'rowHeight' | 'barTop' | 'textScale'> {
  row: number;
  color: string;
  name: string;
  date: string;
  status: ProcessStatus;
  isPinned: boolean;
  isRisky: boolean;
  isOverdue: boolean;
}

/** Past this, enlarged text leaves room for the name only; the axis still has the date. */
const MAX_SCALE_WITH_DATE = 1.5;

/** The number is in the bar's colour but has no disc, which would pass for a one-day bar. */
export const RowLabel = memo(function RowLabel(props: Props): ReactNode {
  const { row, color, name, date, status, isPinned, isRisky, isOverdue } = props;
  const { rowHeight, barTop, textScale } = props;
  const iconSize = Math.round(14 * Math.sqrt(textScale));

  return (
    <View style={[styles.label, { top: row * rowHeight, height: barTop }]}>
      <Text variant="label" style={[styles.number, { color, minWidth: 15 * textScale }]}>
        {row + 1}
      </Text>
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {status === 'done' ? <Icon name="checkmark-circle" size={iconSize} ink="good" /> : null}
      {isPinned ? <Icon name="pin" size={iconSize} ink="note" /> : null}
      {isRisky ? <Icon name="warning" size={iconSize} ink="caution" /> : null}
      {isOverdue ? <Icon name="alert-circle" size={iconSize} ink="bad" /> : null}
      {textScale > MAX_SCALE_WITH_DATE ? null : (
        <Text variant="caption" ink={isOverdue ? 'bad' : 'secondary'} style={styles.date}>
          {date}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  number: { flexShrink: 0, fontWeight: '700', textAlign: 'center' },
  name: { flexShrink: 1, fontWeight: '500' },
  date: { flexShrink: 0, marginLeft: 'auto' },
});
