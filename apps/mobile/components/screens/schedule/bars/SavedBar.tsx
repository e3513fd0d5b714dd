import { type IsoDate, toDay } from '@chagok/scheduler';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/ui/View';
import { colors } from '@/constants/theme';
import { type Geometry, xOf } from './geometry';

interface Props {
  row: number;
  start: IsoDate;
  end: IsoDate;
  geometry: Geometry;
}

/** Where a moved process was saved. It stands a little taller, to show behind its own bar. */
export const SavedBar = memo(function SavedBar({ row, start, end, geometry }: Props): ReactNode {
  const left = xOf(geometry, toDay(start));
  const place = {
    left,
    width: xOf(geometry, toDay(end) + 1) - left,
    top: row * geometry.rowHeight + geometry.barTop - 1,
    height: geometry.barHeight + 2,
  };
  return <View testID={`saved-bar-${row + 1}`} style={[styles.bar, savedLook, place]} />;
});

const styles = StyleSheet.create({
  bar: { position: 'absolute' },
  look: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 4,
    borderColor: colors.outline,
    backgroundColor: colors.pressed,
  },
});

export const savedLook = styles.look;
