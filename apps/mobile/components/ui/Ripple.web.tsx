import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedStyle } from './Touchable';

interface Props extends Omit<PressableProps, 'style'> {
  style: StyleProp<ViewStyle>;
}

/** It dims instead. Paper's web ripple is drawn on the main thread, ahead of the tap's result. */
export function Ripple({ style, ...props }: Props): ReactNode {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}
