import { type IsoDate, isOverdue } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { processColor } from '@/lib/schedule/processColor';
import type { Geometry } from './geometry';
import { RowLabel } from './RowLabel';
import type { ChartRow } from './rows';

interface Props {
  rows: readonly ChartRow[];
  today: IsoDate;
  geometry: Geometry;
}

/** It lies over the chart and outside its sideways scroll, so names never leave the screen. */
export function LabelLayer({ rows, today, geometry }: Props): ReactNode {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.layer}>
      {rows.map(({ row, process, isRisky }) => (
        <RowLabel
          key={process.id}
          row={row}
          color={processColor(process)}
          name={format.processName(process)}
          date={[format.date(process.start), process.visitTime].filter(Boolean).join(' ')}
          status={process.status}
          isPinned={process.pinnedStart !== null && process.status === 'todo'}
          isRisky={isRisky}
          isOverdue={isOverdue(process, today)}
          rowHeight={geometry.rowHeight}
          barTop={geometry.barTop}
          textScale={geometry.textScale}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
