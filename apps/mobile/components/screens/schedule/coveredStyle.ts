import type { ViewStyle } from 'react-native';

export const coveredStyle: ViewStyle = { opacity: 0, pointerEvents: 'none' };
