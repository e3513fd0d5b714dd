import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Reanimated has such a hook too, but sheets should not have to load it.
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
