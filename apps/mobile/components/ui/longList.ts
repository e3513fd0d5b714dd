import { space } from '@/constants/theme';

/** Props for a page's `FlatList`. It draws about three screens of rows, however many there are. */
export const longList = {
  initialNumToRender: 10,
  windowSize: 3,
  // Even a sheet's buttons need two taps with the keyboard open, if a list around it lacks this.
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { padding: space.lg },
} as const;

export const longListHeader = { gap: space.lg, paddingBottom: space.sm };
