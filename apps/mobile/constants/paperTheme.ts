import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, radius, tones } from './theme';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: radius.sm,
  fonts: configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } }),
  // A field would animate its floating label on every focus and blur, and none has one.
  animation: { scale: 0 },
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.page,
    surface: colors.panel,
    onSurface: colors.text,
    surfaceVariant: colors.line,
    onSurfaceVariant: colors.secondary,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.secondary,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: tones.bad.text,
    inverseSurface: colors.active,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: tones.note.border,
  },
};
