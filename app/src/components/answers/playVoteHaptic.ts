import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playVoteHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
