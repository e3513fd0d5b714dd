import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressAreaProps } from './pressAreaProps';

/** Takes a tap, and dims while it is pressed. */
export function PressArea({ style, ...props }: PressAreaProps): ReactNode {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
