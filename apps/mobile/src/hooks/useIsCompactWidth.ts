import { useWindowDimensions } from 'react-native';

// Two buttons fit their labels on one line beside icons from this width, at the default font size.
const MIN_REGULAR_WIDTH = 360;

export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
