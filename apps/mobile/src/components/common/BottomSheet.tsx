import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { radii, SCREEN_PADDING, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';

const ENTRANCE_OFFSET = 320;
const DISMISS_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A virtualized list, which scrolls in place of the sheet. `children` stay above it. */
  list?: ReactNode;
  children?: ReactNode;
}

export function BottomSheet({
  isVisible,
  ...panelProps
}: SheetPanelProps & { isVisible: boolean }): ReactElement | null {
  if (!isVisible) return null;
  return (
    <ModalOverlay label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalOverlay>
  );
}

function SheetPanel({ title, onClose, footer, list, children }: SheetPanelProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET + dragOffset.get() }],
  }));
  const dismissGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => {
      dragOffset.set(Math.max(event.translationY, 0));
    })
    .onEnd((event, isSuccessful) => {
      if (isSuccessful && event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <View style={styles.titleRow}>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {list ? (
          <>
            {children ? <View style={[styles.content, styles.listHeader]}>{children}</View> : null}
            {list}
          </>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 36, height: 4, alignSelf: 'center', marginTop: spacing.sm, borderRadius: 2 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: SCREEN_PADDING, paddingTop: spacing.sm },
  listHeader: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: SCREEN_PADDING, paddingTop: spacing.xs },
});
