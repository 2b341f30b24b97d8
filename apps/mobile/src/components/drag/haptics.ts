import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/**
 * On Android the cross-platform calls drive the vibration motor, which buzzes and ignores the
 * touch feedback setting. `androidType` must be one that every Android version has.
 */
function playHaptic(androidType: AndroidHaptics, playOnIos: () => Promise<void>): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playOnIos());
}

export function playLiftHaptic(): void {
  playHaptic(AndroidHaptics.Long_Press, () => impactAsync(ImpactFeedbackStyle.Medium));
}

export function playHoverHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playDropHaptic(): void {
  playHaptic(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light));
}

export function playRefusalHaptic(): void {
  playHaptic(AndroidHaptics.Long_Press, () => notificationAsync(NotificationFeedbackType.Error));
}
