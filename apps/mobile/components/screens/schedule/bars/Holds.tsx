import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { extentOf, type Geometry } from './geometry';
import type { ChartRow } from './rows';

interface Props {
  rows: readonly ChartRow[];
  holds: ReadonlyMap<string, string>;
  geometry: Geometry;
  contentWidth: number;
}

const ROOM = 190;

/** What holds each bar, written after it, or before it where the chart ends too soon. */
export function Holds({ rows, holds, geometry, contentWidth }: Props): ReactNode {
  const { rowHeight, barTop, textScale } = geometry;
  return rows.map(({ row, process }) => {
    const text = holds.get(process.id);
    if (!text) return null;
    const { left, right } = extentOf(geometry, process);
    const isAfter = contentWidth - right >= Math.min(ROOM * textScale, left);
    const side = isAfter
      ? { left: right + space.sm, maxWidth: contentWidth - right - space.sm }
      : { right: contentWidth - left + space.sm, maxWidth: left - space.xxl };
    return (
      <Text
        key={process.id}
        aria-hidden
        variant="caption"
        ink="secondary"
        numberOfLines={1}
        style={[styles.hold, { top: row * rowHeight + barTop + 1, ...side }]}
      >
        {text}
      </Text>
    );
  });
}

const styles = StyleSheet.create({ hold: { position: 'absolute', pointerEvents: 'none' } });
