import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { Hatch } from '../Hatch';
import { type Geometry, runsIn } from './geometry';

interface Props {
  /** From `workPattern`. */
  days: string;
  waitWidth: number;
  color: string;
  isDone: boolean;
  /** The colour of an outline, for a risk or a hold. */
  ring: string | undefined;
  geometry: Geometry;
}

/** Narrower than this, a bar is one piece and does not thin out over its off days. */
const MIN_SPLIT_DAY_WIDTH = 2;
const MIN_WIDTH = 3;
const LETTER_WIDTH = 9;
const RING = 3;

/** A bar's look, which knows no dates, so it is not drawn again when it only moves. */
export function BarShape({ days, waitWidth, color, isDone, ring, geometry }: Props): ReactNode {
  const { dayWidth, barHeight, textScale } = geometry;
  const { t } = useFormat();
  const isSolid = dayWidth < MIN_SPLIT_DAY_WIDTH;
  const runs = runsIn({ first: 0, last: days.length - 1 }, (day) => isSolid || days[day] === '#');
  const pieces = runs.map(({ first, last }) => ({
    left: first * dayWidth,
    width: Math.max(MIN_WIDTH, (last - first + 1) * dayWidth),
  }));
  const length = isDone ? '' : t('bars.length', { count: days.split('#').length - 1 });
  const labelled = pieces.findIndex((it) => it.width >= length.length * LETTER_WIDTH * textScale);
  const borderRadius = Math.min(5, barHeight / 4, dayWidth / 2);

  return (
    <>
      {waitWidth > 0 ? (
        <View style={[styles.wait, isDone && styles.faded]}>
          <Hatch width={waitWidth} height={barHeight} color={color} />
        </View>
      ) : null}
      {pieces.length > 1 ? <View style={[styles.link, { backgroundColor: color }]} /> : null}
      {pieces.map((piece, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            { ...piece, backgroundColor: color, borderRadius },
            isDone && styles.faded,
          ]}
        >
          {length && index === labelled ? (
            <Text variant="pill" ink="onPrimary" style={styles.length}>
              {length}
            </Text>
          ) : null}
        </View>
      ))}
      {ring ? (
        <View style={[styles.ring, { borderRadius: borderRadius + RING, borderColor: ring }]} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  length: { textAlign: 'center', letterSpacing: -0.5 },
  link: { position: 'absolute', left: 0, right: 0, top: '42%', bottom: '42%', opacity: 0.4 },
  wait: { position: 'absolute', top: 0, left: '100%' },
  faded: { opacity: 0.45 },
  ring: { position: 'absolute', inset: -RING, borderWidth: 1.5 },
});
