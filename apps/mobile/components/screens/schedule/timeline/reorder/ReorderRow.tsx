import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, size, space, tones } from '@/constants/theme';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { ProcessBadge } from '../../ProcessBadge';
import type { Handle } from './useRowDrag';

interface Props {
  id: string;
  code: string;
  row: number;
  number: number;
  name: string;
  dates: string;
  isRisky: boolean;
  isLast: boolean;
  /** How far the finger has carried it, while it is held. */
  lift: SharedValue<number> | undefined;
  /** How far it stands aside for the held row. */
  shift: number;
  handle: Handle;
  onMove: (from: number, to: number) => unknown;
}

export function ReorderRow(props: Props): ReactNode {
  const { id, code, row, number, name, dates, isRisky, isLast, lift, shift, handle, onMove } =
    props;
  const { t } = useFormat();
  const place = useAnimatedStyle(() => ({
    transform: [{ translateY: lift ? lift.get() : shift }],
  }));
  const drag = Gesture.Pan()
    .withTestId(`row-drag-${number}`)
    .runOnJS(true)
    .minDistance(0)
    .onStart(({ absoluteY }) => handle.pickUp(row, absoluteY))
    .onUpdate(({ absoluteY }) => handle.carry(absoluteY))
    .onEnd((_, dropped) => handle.release(dropped));

  return (
    <Animated.View
      role="listitem"
      style={[styles.row, layout.hairline, lift && styles.held, place]}
    >
      <ProcessBadge process={{ id, code }} number={number} />
      <View style={styles.words}>
        <Text variant="rowTitle" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" ink={isRisky ? 'caution' : 'secondary'} numberOfLines={1}>
          {dotted(isRisky && t('schedule.risk'), dates)}
        </Text>
      </View>
      <IconButton
        rapid
        icon="arrow-up"
        ink="secondary"
        label={t('timeline.reorder.up', { name })}
        disabled={row === 0}
        onPress={() => onMove(row, row - 1)}
      />
      <IconButton
        rapid
        icon="arrow-down"
        ink="secondary"
        label={t('timeline.reorder.down', { name })}
        disabled={isLast}
        onPress={() => onMove(row, row + 1)}
      />
      <GestureDetector gesture={drag}>
        <View testID={`handle-${number}`} collapsable={false} style={styles.handle}>
          <Icon name="reorder-three-outline" size={24} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    backgroundColor: colors.panel,
  },
  held: { zIndex: 1, backgroundColor: tones.note.fill },
  words: { flex: 1, paddingLeft: space.md, paddingVertical: 6 },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touch + space.sm,
  },
});
