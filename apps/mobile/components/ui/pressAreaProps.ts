import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import type { PressEvent } from '@/lib/feedback/taps';

export interface PressAreaProps extends AccessibilityProps {
  onPress: (event: PressEvent) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
