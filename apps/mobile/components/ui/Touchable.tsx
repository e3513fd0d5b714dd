import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { tapHandler } from '@/lib/feedback/taps';
import { PressArea } from './PressArea';
import type { PressAreaProps } from './pressAreaProps';

interface Props extends PressAreaProps {
  onPress: () => void;
  /** Takes every tap of a quick run, as a stepper must. Checkboxes, radios and tabs do so anyway. */
  rapid?: boolean;
}

const RAPID_ROLES: Props['role'][] = ['checkbox', 'radio', 'tab'];

/** Anything tappable: thumb-sized, a button unless told otherwise, and dimmed while pressed. */
export function Touchable({ style, role = 'button', rapid, onPress, ...props }: Props): ReactNode {
  return (
    <PressArea
      {...props}
      onPress={tapHandler(onPress, rapid ?? RAPID_ROLES.includes(role))}
      role={role}
      style={[styles.target, style, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  disabled: { opacity: 0.4 },
});
