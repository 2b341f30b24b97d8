import * as Haptics from 'expo-haptics';

export function playLiftHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}

export function playHoverHaptic(): void {
  void Haptics.selectionAsync();
}

export function playDropHaptic(): void {
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function playRefusalHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
}
