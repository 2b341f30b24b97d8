import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { AWARD_DESCRIPTIONS } from '@/content/awards';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNewAward } from '@/hooks/useNewAward';
import { radii, SCREEN_PADDING, shadows, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import type { Award } from '@/types/api';

import { AwardBadge } from './AwardBadge';
import { Confetti } from './Confetti';

function CelebrationBanner({ award }: { award: Award }): ReactElement {
  const { title, criterion } = AWARD_DESCRIPTIONS[award.code];
  const { colors } = useTheme();
  useAnnouncement(`Award earned: ${title}`);
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOutUp} style={styles.banner}>
      <Card
        role="status"
        aria-label={`Award earned: ${title}`}
        style={[styles.card, { backgroundColor: colors.successTint, borderColor: colors.success }]}
      >
        <View style={styles.badge}>
          <Confetti />
          <AwardBadge award={award} size={52} />
        </View>
        <View style={styles.texts}>
          <Text
            variant="caption"
            weight="semibold"
            color="success"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Award earned
          </Text>
          <Text variant="subheading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {criterion}
          </Text>
        </View>
      </Card>
    </Animated.View>
  );
}

/** Floats above the current screen and lets every touch through. */
export function AwardCelebration(): ReactElement {
  const award = useNewAward();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      {award && <CelebrationBanner key={award.code} award={award} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    pointerEvents: 'none',
  },
  banner: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.dialog,
    boxShadow: shadows.floating,
  },
  badge: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});
