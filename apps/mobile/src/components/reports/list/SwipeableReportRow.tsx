import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import type { ReportMatch } from '@/domain/reportSearch';
import { radii, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import type { Report } from '@/types/api';

import { ReportCard } from './ReportCard';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete report' }];

interface SwipeableReportRowProps extends ReportMatch {
  isConfirmingDelete: boolean;
  onOpen: (report: Report) => void;
  onDelete: (report: Report) => void;
}

function DeleteIndicator({ progress }: { progress: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  // Hidden at rest, because a pressed card is translucent.
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get() * 2) }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.indicator, { backgroundColor: colors.danger }, fadeStyle]}
    >
      <Icon name="trash-outline" size={22} color="onPrimary" />
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Delete
      </Text>
    </Animated.View>
  );
}

export const SwipeableReportRow = memo(function SwipeableReportRow({
  report,
  matchingIdeas,
  isConfirmingDelete,
  onOpen,
  onDelete,
}: SwipeableReportRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A mouse button that is released at the end of a swipe also presses the card.
  const isSwipedRef = useRef(false);
  useEffect(() => {
    if (!isConfirmingDelete) return undefined;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isConfirmingDelete]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={(progress) => <DeleteIndicator progress={progress} />}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipedRef.current = false;
      }}
      onSwipeableWillOpen={() => onDelete(report)}
      containerStyle={styles.container}
    >
      <ReportCard
        report={report}
        matchingIdeas={matchingIdeas}
        onPress={() => {
          if (!isSwipedRef.current) onOpen(report);
        }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(report)}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md, overflow: 'visible' },
  indicator: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
  },
});
