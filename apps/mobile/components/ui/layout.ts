import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';

/** The few arrangements that every screen repeats. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  /** A scroll view's or list's content: page margins and the gap between sections. */
  page: { padding: space.lg, gap: space.lg },
  stack: { gap: space.sm },
  tight: { gap: space.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  hairline: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  card: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    padding: space.md,
    gap: space.sm,
  },
});

/** Props for a page's `FlatList`. It draws about three screens of rows, however many there are. */
export const longList = {
  initialNumToRender: 10,
  windowSize: 3,
  // Even a sheet's buttons need two taps with the keyboard open, if a list around it lacks this.
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { padding: space.lg },
} as const;

export const longListHeader = { gap: space.lg, paddingBottom: space.sm };
