import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function pinHaptic(): void {
  // A device without a vibration motor may reject, and the pin stands all the same.
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
