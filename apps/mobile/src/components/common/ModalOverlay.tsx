import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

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
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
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
        {children}
        <ToastHost isInModal />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
