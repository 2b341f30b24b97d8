import { ScrollView } from 'react-native';

/** Reanimated subscribes to scroll events by native tag, which the ScrollView mock lacks. */
export function mockScrollViewTag(): void {
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(1);
}
