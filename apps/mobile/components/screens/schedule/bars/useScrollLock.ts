import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, a gesture that has begun takes the touch from the scroll views by itself. */
export function useScrollLock(_area: RefObject<View | null>, _isLocked: () => boolean): void {}
