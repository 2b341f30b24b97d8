import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IsWindowShownContext } from '@/hooks/useAutoFocus';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { useTheme } from '@/theme/useTheme';

import { ToastHost } from './ToastHost';

interface ModalOverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The dimmed native window behind a sheet or dialog, open while mounted. It has no native
 * transition, because iOS refuses to present a modal while another is still animating out.
 */
export function ModalOverlay({ label, onClose, children }: ModalOverlayProps): ReactElement {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const [isShown, setIsShown] = useState(false);

  // A field behind the modal would keep its focus, and on some systems its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => setIsShown(true)}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
        >
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <IsWindowShownContext value={isShown}>{children}</IsWindowShownContext>
        <ToastHost isInModal />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
