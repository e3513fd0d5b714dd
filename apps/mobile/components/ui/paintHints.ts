import type { ViewStyle } from 'react-native';

export const coveredStyle: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** A native view is moved without being drawn again, so it needs no hint. */
export const selfContainedStyle: ViewStyle = {};

export const fillingStyle: ViewStyle = { flex: 1 };

export const stackedStyle: ViewStyle = {};
