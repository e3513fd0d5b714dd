// For the web only.
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native-web';

/** React Native's styles for a DOM element, over the rules of its `base` classes in `index.html`. */
export function domStyle(
  base: string,
  styles: unknown,
): { className: string; style?: CSSProperties } {
  const [classes, inline] = StyleSheet(styles);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
}
