import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactNode, useInsertionEffect } from 'react';
import { StyleSheet } from 'react-native';
import { domStyle } from './domStyle';

interface Props {
  name: keyof typeof Ionicons.glyphMap;
  size: number;
  color: string;
}

let loading: Promise<unknown> | undefined;

function loadFont(): void {
  // The library stops waiting on a slow network, but the browser still uses the font once it is in.
  loading ??= Ionicons.loadFont().catch(console.warn);
}

/** One element. The library's icon is seven components, and reads the page's style sheets. */
export function Glyph({ name, size, color, ...props }: Props): ReactNode {
  useInsertionEffect(loadFont, []);
  const look = domStyle('text', [styles.glyph, { fontSize: size, color }]);
  const character = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
  return (
    <span {...props} {...look}>
      {character}
    </span>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', userSelect: 'none' },
});
