import type { ProcessStatus } from '@chagok/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { processColor } from '@/lib/schedule/processColor';
import { ProcessBadge } from '../ProcessBadge';
import type { Geometry } from './geometry';

/** Plain values, so that a label which an edit leaves alone is not drawn again. */
interface Props {
  row: number;
  id: string;
  code: string;
  name: string;
  date: string;
  status: ProcessStatus;
  isPinned: boolean;
  isRisky: boolean;
  isOverdue: boolean;
  geometry: Geometry;
}

export function RowLabel(props: Props): ReactNode {
  const { row, id, code, name, date, status, isPinned, isRisky, isOverdue, geometry } = props;
  const { rowHeight, barTop, inset, textScale, compact } = geometry;
  const top = row * rowHeight;
  const iconSize = compact ? 11 : 14;
  const marks = (
    <>
      {status === 'done' ? <Icon name="checkmark-circle" size={iconSize} ink="good" /> : null}
      {isPinned ? <Icon name="pin" size={iconSize} ink="neutral" /> : null}
      {isRisky ? <Icon name="warning" size={iconSize} ink="caution" /> : null}
      {isOverdue ? <Icon name="alert-circle" size={iconSize} ink="bad" /> : null}
    </>
  );

  if (compact) {
    return (
      <View style={[styles.compact, { top, height: rowHeight, width: inset }]}>
        <Text
          variant="pill"
          style={[styles.number, { color: processColor({ id, code }), minWidth: 14 * textScale }]}
        >
          {row + 1}
        </Text>
        <Text variant="pill" numberOfLines={1} style={styles.compactName}>
          {name}
        </Text>
        {marks}
      </View>
    );
  }
  return (
    <View style={[styles.line, { top, height: barTop }]}>
      <ProcessBadge process={{ id, code }} number={row + 1} />
      <Text variant="label" numberOfLines={1} style={layout.shrink}>
        {name}
      </Text>
      {marks}
      {/* Enlarged text leaves room for the name only; the axis still has the date. */}
      {textScale > 1.5 ? null : (
        <Text variant="caption" ink={isOverdue ? 'bad' : 'secondary'} style={styles.date}>
          {date}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  date: { marginLeft: 'auto', flexShrink: 0 },
  compact: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  number: { textAlign: 'right', flexShrink: 0 },
  compactName: { flexShrink: 1, fontWeight: '400' },
});
