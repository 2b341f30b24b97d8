import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHoverHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it("uses the platform's own touch feedback and not the other's", () => {
  playHoverHaptic();

  const isAndroid = Platform.OS === 'android';
  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
