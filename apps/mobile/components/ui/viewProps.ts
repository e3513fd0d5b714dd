import type { AccessibilityProps, ViewProps as NativeProps } from 'react-native';

export interface ViewProps
  extends AccessibilityProps, Pick<NativeProps, 'children' | 'style' | 'testID'> {}
