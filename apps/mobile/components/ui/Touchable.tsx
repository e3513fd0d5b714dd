import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/theme';
import { tapHandler } from '@/lib/feedback/taps';
import { spaceKeyProps } from './spaceKeyProps';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Takes every tap of a quick run, as a stepper must. Checkboxes, radios and tabs do so anyway. */
  rapid?: boolean;
}

const RAPID_ROLES: Props['role'][] = ['checkbox', 'radio', 'tab'];

/** Anything tappable: thumb-sized, a button unless told otherwise, and dimmed while pressed. */
export function Touchable({ style, role = 'button', rapid, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && !props.disabled && spaceKeyProps(onPress))}
      onPress={tapHandler(onPress, rapid ?? RAPID_ROLES.includes(role))}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export const pressedStyle = styles.pressed;
