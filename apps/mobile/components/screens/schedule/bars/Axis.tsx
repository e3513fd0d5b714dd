import { type Day, toDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { colors } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import type { BackdropProps } from './Backdrop';
import { xOf } from './geometry';
import { markersIn } from './markers';
import { Tick } from './Tick';
import { LABEL_WIDTH, ticksIn } from './ticks';

interface Props extends BackdropProps {
  /** Where the held bar would start. */
  heldDay: Day | undefined;
  scrollX: SharedValue<number>;
  contentWidth: number;
}

const HEIGHT = 48;
const FLAG_WIDTH = 54;

export function axisHeight(textScale: number): number {
  return Math.round(HEIGHT * textScale);
}

/** It sits above the rows' scroll view, and follows their sideways scroll on the UI thread. */
export function Axis(props: Props): ReactNode {
  const { days, today, moveIn, heldDay, scrollX, contentWidth, geometry, calendar } = props;
  const { t, pattern } = useFormat();
  const { textScale } = geometry;
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const { unit, days: ticks } = ticksIn(days, geometry);
  const isDaily = unit === 'day';
  const lastTickAt = contentWidth - (isDaily ? 0 : LABEL_WIDTH * textScale);

  // Each flag is centred on its line, as far as the edges and the other flag allow.
  const markers = markersIn(days, today, moveIn);
  const flagWidth = FLAG_WIDTH * textScale;
  const wanted = markers.map(({ day }, index) => {
    const latest = contentWidth - (markers.length - index) * flagWidth;
    return Math.max(0, Math.min(xOf(geometry, day + 0.5) - flagWidth / 2, latest));
  });
  const lefts = wanted.map((left, index) =>
    Math.max(left, (wanted[index - 1] ?? -Infinity) + flagWidth),
  );
  const monthStarts = (isDaily ? ticks : []).filter(
    (day) =>
      toDate(day).endsWith('-01') &&
      lefts.every((left) => Math.abs(left - xOf(geometry, day)) > flagWidth),
  );

  return (
    <View aria-hidden style={[styles.axis, { height: axisHeight(textScale) }]}>
      <Animated.View style={[styles.track, { width: contentWidth }, following]}>
        {ticks.map((day) =>
          xOf(geometry, day) > lastTickAt ? null : (
            <Tick
              key={day}
              day={day}
              unit={unit}
              isOff={!calendar.isWorkDay(day)}
              fill={day === heldDay ? colors.active : markers.find((it) => it.day === day)?.color}
              geometry={geometry}
            />
          ),
        )}
        {monthStarts.map((day) => (
          <Text
            key={day}
            variant="pill"
            style={[styles.flag, { left: xOf(geometry, day), width: flagWidth }]}
          >
            {pattern(toDate(day), t('bars.pattern.month'))}
          </Text>
        ))}
        {markers.map(({ label, color }, index) => (
          <Text
            key={label}
            variant="pill"
            style={[
              styles.flag,
              styles.centred,
              !isDaily && styles.low,
              { color, width: flagWidth, left: lefts[index] },
            ]}
          >
            {t(label)}
          </Text>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { overflow: 'hidden', borderBottomWidth: 1, borderBottomColor: colors.line },
  track: { height: '100%' },
  flag: { position: 'absolute' },
  centred: { textAlign: 'center' },
  low: { bottom: 1 },
});
