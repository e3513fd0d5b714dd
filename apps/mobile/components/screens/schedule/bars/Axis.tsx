import { type Day, toDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import type { BackdropProps } from './Backdrop';
import { xOf } from './geometry';
import { markersIn } from './markers';
import { LABEL_WIDTH, ticksIn, type TickUnit } from './ticks';

interface Props extends BackdropProps {
  /** Where the held bar would start. */
  heldDay: Day | undefined;
  scrollX: SharedValue<number>;
  contentWidth: number;
}

const FLAG = { width: 52, height: 16 };
const TICK_HEIGHT = 32;

export function axisHeight(textScale: number): number {
  return Math.round((FLAG.height + TICK_HEIGHT) * textScale);
}

interface TickProps extends Pick<Props, 'geometry' | 'calendar'> {
  day: Day;
  unit: TickUnit;
  fill: string | undefined;
}

function Tick({ day, unit, fill, geometry, calendar }: TickProps): ReactNode {
  const { t, pattern } = useFormat();
  const date = toDate(day);
  const left = xOf(geometry, day);
  if (unit !== 'day') {
    return (
      <Text ink="secondary" style={[styles.tick, styles.coarse, { left }]}>
        {pattern(date, t(`bars.pattern.${unit}`))}
      </Text>
    );
  }
  const isOff = !calendar.isWorkDay(day);
  const dayOfMonth = Number(date.slice(8));
  const above = pattern(date, t(dayOfMonth === 1 ? 'bars.pattern.month' : 'bars.pattern.weekday'));
  return (
    <Text
      ink={fill ? 'onPrimary' : isOff ? 'secondary' : 'text'}
      style={[
        styles.tick,
        styles.day,
        isOff && styles.off,
        dayOfMonth === 1 && styles.monthStart,
        fill ? [styles.filled, { backgroundColor: fill }] : null,
        { left, width: geometry.dayWidth },
      ]}
    >
      {`${above}\n${dayOfMonth}`}
    </Text>
  );
}

/** It sits above the rows' scroll view, and follows their sideways scroll on the UI thread. */
export function Axis(props: Props): ReactNode {
  const { days, today, moveIn, heldDay, scrollX, contentWidth, geometry, calendar } = props;
  const { t } = useFormat();
  const { textScale } = geometry;
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const { unit, days: ticks } = ticksIn(days, geometry);
  const lastTickAt = contentWidth - (unit === 'day' ? 0 : LABEL_WIDTH * textScale);

  const markers = markersIn(days, today, moveIn);
  const flagWidth = FLAG.width * textScale;
  const flags = markers.map(({ day }, index) => {
    const centred = xOf(geometry, day + 0.5) - flagWidth / 2;
    const latest = contentWidth - (markers.length - index) * flagWidth;
    return Math.max(0, Math.min(centred, latest));
  });

  return (
    <View aria-hidden style={[styles.axis, { height: axisHeight(textScale) }]}>
      <Animated.View style={[styles.track, { width: contentWidth }, following]}>
        {ticks.map((day) =>
          xOf(geometry, day) > lastTickAt ? null : (
            <Tick
              key={day}
              day={day}
              unit={unit}
              fill={day === heldDay ? colors.active : markers.find((it) => it.day === day)?.color}
              geometry={geometry}
              calendar={calendar}
            />
          ),
        )}
        {markers.map(({ label, color }, index) => (
          <Text
            key={label}
            variant="pill"
            style={[
              styles.flag,
              {
                color,
                width: flagWidth,
                left: Math.max(flags[index] ?? 0, (flags[index - 1] ?? -Infinity) + flagWidth),
              },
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
  tick: { position: 'absolute', bottom: 0, fontSize: 11, lineHeight: 14 },
  day: { paddingVertical: space.xxs, textAlign: 'center', letterSpacing: -0.3 },
  off: { backgroundColor: colors.recessed },
  monthStart: { fontWeight: '700' },
  filled: { borderRadius: radius.xs, overflow: 'hidden', fontWeight: '700' },
  coarse: {
    paddingLeft: 3,
    paddingBottom: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
  flag: { position: 'absolute', top: 0, textAlign: 'center' },
});
