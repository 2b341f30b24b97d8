import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToastClearance } from '@/hooks/useToastClearance';
import { radii, SCREEN_PADDING, shadows, spacing } from '@/theme/layout';

import { Button } from './Button';
import type { IconName } from './Icon';

const BUTTON_HEIGHT = 52;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SCREEN_PADDING;

interface FloatingButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function FloatingButton(props: FloatingButtonProps): ReactElement {
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  useToastClearance(tabBarHeight + SCREEN_PADDING + BUTTON_HEIGHT);
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_PADDING,
    bottom: SCREEN_PADDING,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
