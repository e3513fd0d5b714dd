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
