import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBadge } from '@/components/sync/OfflineBadge';
import { contentColumn, SCREEN_PADDING, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  isFullWidth?: boolean;
  actions?: ReactNode;
  /** Controls under the title, such as filters. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = false,
  isFullWidth = false,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.header,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={!isFullWidth && contentColumn}>
        <View style={styles.titleRow}>
          {hasBackButton && (
            <IconButton
              icon="chevron-back"
              label="Back"
              onPress={() => navigation.goBack()}
              style={styles.backButton}
            />
          )}
          <View style={hasBackButton ? styles.compactHeading : styles.largeHeading}>
            <Text
              role="heading"
              variant={hasBackButton ? 'heading' : 'title'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={hasBackButton ? styles.compactTitle : styles.largeTitle}
            >
              {title}
            </Text>
            <View style={styles.badge}>
              <OfflineBadge />
            </View>
          </View>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
  },
  // Negative margins align the glyphs, not their touch targets, with the screen padding.
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  largeHeading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  largeTitle: { flexShrink: 0 },
  compactHeading: { flex: 1, alignItems: 'flex-start', paddingVertical: 6 },
  compactTitle: { fontSize: 18 },
  badge: { maxWidth: '100%', flexShrink: 1 },
  controls: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.md },
});
