import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { useIsTopToastHost } from '@/hooks/useIsTopToastHost';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissToast, selectCurrentToast, type Toast } from '@/store/slices/toast';
import {
  CONTROL_HEIGHT,
  radii,
  SCREEN_PADDING,
  shadows,
  spacing,
  TAB_BAR_HEIGHT,
} from '@/theme/layout';
import { CONTROL_FONT_SCALE } from '@/theme/typography';
import { darkTheme, lightTheme, ThemeContext, useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'primary' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastHostProps {
  /** In a modal the toast appears at the top, clear of the sheet's buttons. */
  isInModal?: boolean;
  /** The height of the controls at the bottom edge. The tab bar is always cleared. */
  clearance?: number;
}

export function ToastHost({
  isInModal = false,
  clearance = 0,
}: ToastHostProps): ReactElement | null {
  const toast = useAppSelector(selectCurrentToast);
  const isTopHost = useIsTopToastHost(isInModal);
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  if (toast === null || !isTopHost) return null;
  const bottom = Math.max(clearance, insets.bottom + TAB_BAR_HEIGHT) + spacing.sm;
  const position = isInModal ? { top: insets.top + spacing.sm } : { bottom };
  return (
    <KeyboardStickyView
      enabled={!isInModal}
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
    >
      {/* The opposite theme makes it stand out from the cards under it. */}
      <ThemeContext value={isDark ? lightTheme : darkTheme}>
        <ToastBar key={toast.id} toast={toast} />
      </ThemeContext>
    </KeyboardStickyView>
  );
}

function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { id, message, tone, action } = toast;
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }));
  useAnnouncement(message);

  const durationMs = action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useEffect(() => {
    const timer = setTimeout(() => dispatch(dismissToast(id)), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, durationMs]);

  return (
    <Animated.View style={[styles.toast, { backgroundColor: colors.muted }, entranceStyle]}>
      <View accessible role="alert" style={styles.content}>
        <Icon {...TONE_ICONS[tone]} />
        <Text variant="bodySmall" maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            dispatch(dismissToast(id));
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        color="textSecondary"
        size={18}
        onPress={() => dispatch(dismissToast(id))}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
