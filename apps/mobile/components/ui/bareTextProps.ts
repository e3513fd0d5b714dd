import type { AccessibilityProps, TextProps } from 'react-native';

export interface BareTextProps
  extends
    AccessibilityProps,
    Pick<
      TextProps,
      'children' | 'style' | 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'
    > {}
