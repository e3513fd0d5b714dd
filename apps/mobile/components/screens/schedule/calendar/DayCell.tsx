import type { IsoDate } from '@chagok/scheduler';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { colors, radius, space, tones } from '@/constants/theme';
import { Hatch } from '../Hatch';
import type { DayMarks } from './dayMarks';

interface Props {
  marks: DayMarks;
  /** Enlarged text runs on over more lines, where normal text would be cut short. */
  isEnlarged: boolean;
  onPress: (date: IsoDate) => void;
}

const DOT = 6;
const WAIT = { width: 80, height: 16 };
const LONG_WORD = /\w{8}/;
/** Such a word is cut short rather than broken across lines. */
const WIDER_THAN_A_DAY = /\w{11}/;
/** Appended to a colour, it makes a tint on which dark text stays legible. */
const TINT = '24';

function linesFor(text: string, isEnlarged: boolean): number {
  return isEnlarged ? 4 : WIDER_THAN_A_DAY.test(text) ? 1 : 2;
}

function Cell({ marks, isEnlarged, onPress }: Props): ReactNode {
  const { date, spoken, isOff, isToday, isMoveIn, isRisky, hasOrders } = marks;
  const { caption, trades, more, waitColor } = marks;
  return (
    <Touchable
      aria-label={spoken}
      onPress={() => onPress(date)}
      style={[styles.cell, isOff && styles.off, isMoveIn && styles.moveIn, isToday && styles.today]}
    >
      <View style={styles.top}>
        <Text
          variant={isToday ? 'label' : 'detail'}
          ink={isToday ? 'onPrimary' : isOff ? 'secondary' : 'text'}
          style={isToday && styles.todayDate}
        >
          {Number(date.slice(8))}
        </Text>
        {trades.map(({ color }, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: color }]} />
        ))}
        {isRisky ? <Icon name="warning" size={12} ink="caution" /> : null}
        {hasOrders ? <Icon name="cart-outline" size={13} ink="neutral" /> : null}
      </View>
      {trades.map(({ name, color }, index) => (
        <Text
          key={index}
          numberOfLines={linesFor(name, isEnlarged)}
          style={[
            styles.name,
            LONG_WORD.test(name) && styles.long,
            { backgroundColor: color + TINT },
          ]}
        >
          {name}
        </Text>
      ))}
      {more > 0 ? <Text style={styles.name}>+{more}</Text> : null}
      {caption ? (
        <Text
          ink={isMoveIn ? 'good' : 'neutral'}
          numberOfLines={linesFor(caption, isEnlarged)}
          style={[styles.name, LONG_WORD.test(caption) && styles.long]}
        >
          {caption}
        </Text>
      ) : null}
      {waitColor ? <Hatch {...WAIT} color={waitColor} /> : null}
    </Touchable>
  );
}

/** Every edit makes all the marks anew, but leaves most of them as they were. */
export const DayCell = memo(Cell, isEqual);

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    gap: 1,
    minWidth: 0,
    minHeight: 62,
    paddingBottom: space.xxs,
    overflow: 'hidden',
  },
  off: { backgroundColor: colors.recessed },
  moveIn: { backgroundColor: tones.good.fill },
  today: { backgroundColor: tones.note.fill },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xxs,
    paddingVertical: space.xxs,
    paddingLeft: space.xs,
  },
  todayDate: {
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.link,
  },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2 },
  name: { paddingVertical: 1, fontSize: 11, lineHeight: 14, textAlign: 'center' },
  long: { fontSize: 10, letterSpacing: -0.4 },
});
