import type { ComponentType } from 'react';
import { View as NativeView } from 'react-native';
import type { ViewProps } from './viewProps';

/** A box. One that is measured, by `ref` or `onLayout`, has to be React Native's own. */
export const View: ComponentType<ViewProps> = NativeView;
