declare module 'react-native-web' {
  import type { CSSProperties } from 'react';

  /** React Native's styles as an element's classes and inline style. */
  export function StyleSheet(styles: unknown): [string, CSSProperties | null];
}
