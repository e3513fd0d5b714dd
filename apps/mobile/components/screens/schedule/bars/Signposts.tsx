import { type Day, toDay } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import type { Geometry, Viewport } from './geometry';
import { type ChartRow, rowsInView, sideOf } from './rows';
import type { Offset } from './useChartScroll';

interface Props {
  rows: readonly ChartRow[];
  rest: Offset;
  geometry: Geometry;
  viewport: Viewport;
  onReveal: (day: Day) => void;
}

const ARROW = 16;

/** An arrow at the edge of each row whose bar is off the screen, which scrolls to it. */
export function Signposts({ rows, rest, geometry, viewport, onReveal }: Props): ReactNode {
  const format = useFormat();
  const { rowHeight, barTop, barHeight } = geometry;
  return rows.slice(...rowsInView(rest.y, rowHeight, viewport.height)).map(({ row, process }) => {
    const side = sideOf(process, rest.x, geometry, viewport.width);
    if (!side) return null;
    const place = {
      top: row * rowHeight,
      height: rowHeight,
      paddingTop: barTop + (barHeight - ARROW) / 2,
      left: rest.x + (side === 'left' ? 0 : viewport.width - size.touch),
    };
    return (
      <Touchable
        key={process.id}
        aria-label={format.t('bars.reveal', { date: format.dateWithYear(process.start) })}
        onPress={() => onReveal(toDay(process.start))}
        style={[styles.signpost, styles[side], place]}
      >
        <Icon
          name={side === 'left' ? 'arrow-back' : 'arrow-forward'}
          size={ARROW}
          ink="secondary"
        />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  signpost: { position: 'absolute', width: size.touch },
  left: { alignItems: 'flex-start', paddingLeft: space.lg },
  right: { alignItems: 'flex-end', paddingRight: space.lg },
});
