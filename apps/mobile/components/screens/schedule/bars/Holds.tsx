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
  /** Where the chart ends, if it does not scroll. */
  edge: number | undefined;
}

const ROOM = 190;

/** What holds each bar, written after it, or before it where the chart ends too soon. */
export function Holds({ rows, holds, geometry, edge }: Props): ReactNode {
  const { rowHeight, barTop, textScale } = geometry;
  return rows.map(({ row, process }) => {
    const text = holds.get(process.id);
    if (!text) return null;
    const { left, right } = extentOf(geometry, process);
    const side =
      edge === undefined || edge - right >= Math.min(ROOM * textScale, left)
        ? { left: right + space.sm, maxWidth: edge && edge - right - space.sm }
        : { right: edge - left + space.sm, maxWidth: left - space.xxl };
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
