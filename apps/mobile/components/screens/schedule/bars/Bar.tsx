import { type IsoDate, toDay, type WorkCalendar, workDates } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { Hatch } from '../Hatch';
import { type Geometry, runsIn, waitWidth, xOf } from './geometry';

/** Plain values, so that a bar which an edit leaves alone is not drawn again. */
interface Props {
  row: number;
  start: IsoDate;
  end: IsoDate;
  waitUntil: IsoDate;
  color: string;
  isDone: boolean;
  isRisky: boolean;
  isHeld: boolean;
  glideMs: number;
  geometry: Geometry;
  calendar: WorkCalendar;
}

/** Narrower than this, a bar is one piece and does not thin out over its off days. */
const MIN_SPLIT_DAY_WIDTH = 2;
const MIN_WIDTH = 3;
const LETTER_WIDTH = 9;
const RING = 3;

export function Bar(props: Props): ReactNode {
  const { row, start, end, waitUntil, color, isDone, isRisky, isHeld, glideMs } = props;
  const { geometry, calendar } = props;
  const { dayWidth, rowHeight, barTop, barHeight, textScale, compact } = geometry;
  const { t } = useFormat();

  const range = { first: toDay(start), last: toDay(end) };
  const worked = new Set(workDates({ start, end }, calendar).map(toDay));
  const runs = dayWidth < MIN_SPLIT_DAY_WIDTH ? [range] : runsIn(range, (day) => worked.has(day));
  const pieces = runs.map(({ first, last }) => ({
    left: (first - range.first) * dayWidth,
    width: Math.max(MIN_WIDTH, (last - first + 1) * dayWidth),
  }));
  const length = t('bars.length', { count: worked.size });
  const labelled = compact
    ? -1
    : pieces.findIndex((it) => it.width >= length.length * LETTER_WIDTH * textScale);
  const width = Math.max(MIN_WIDTH, (range.last - range.first + 1) * dayWidth);
  const wait = waitWidth(end, waitUntil, dayWidth);
  const borderRadius = Math.min(5, barHeight / 4, dayWidth / 2);

  return (
    <Animated.View
      testID={`bar-${row + 1}`}
      style={{
        position: 'absolute',
        top: row * rowHeight + barTop,
        width,
        height: barHeight,
        transform: [{ translateX: xOf(geometry, range.first) }],
        transitionProperty: 'transform',
        transitionDuration: glideMs,
        transitionTimingFunction: 'ease-out',
      }}
    >
      {wait > 0 ? (
        <View style={[styles.wait, { left: width }, isDone && styles.faded]}>
          <Hatch width={wait} height={barHeight} color={color} />
        </View>
      ) : null}
      {pieces.length > 1 ? <View style={[styles.link, { backgroundColor: color }]} /> : null}
      {pieces.map((piece, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            piece,
            { backgroundColor: color, borderRadius },
            isDone && styles.faded,
          ]}
        >
          {index === labelled && !isDone ? (
            <Text variant="pill" ink="onPrimary" style={styles.length}>
              {length}
            </Text>
          ) : null}
        </View>
      ))}
      {isRisky || isHeld ? (
        <View
          style={[
            styles.ring,
            {
              borderRadius: borderRadius + RING,
              borderColor: isRisky ? tones.caution.text : colors.active,
            },
          ]}
        />
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  length: { fontSize: 10, textAlign: 'center', letterSpacing: -0.3 },
  link: { position: 'absolute', left: 0, right: 0, top: '42%', bottom: '42%', opacity: 0.4 },
  wait: { position: 'absolute', top: 0 },
  faded: { opacity: 0.45 },
  ring: { position: 'absolute', inset: -RING, borderWidth: 1.5 },
});
