import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function triggerHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
