import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getTintColors } from '@/domain/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import type { Participant } from '@/types/api';

interface ParticipantChipProps {
  participant: Participant;
  shortName: string;
  isSelected: boolean;
  /** Puts the name under the avatar in a tile of this width, so that more people fit in a row. */
  tileWidth?: number;
  onPress: () => void;
}

export function ParticipantChip({
  participant,
  shortName,
  isSelected,
  tileWidth,
  onPress,
}: ParticipantChipProps): ReactElement {
  const { colors } = useTheme();
  const isTile = tileWidth !== undefined;
  const { backgroundColor } = getTintColors(participant.color, colors.surface);
  const idleBorderColor = isTile ? 'transparent' : colors.border;
  return (
    <Touchable
      role="radio"
      aria-label={participant.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, { width: tileWidth }]}
    >
      <View
        style={[
          isTile ? styles.tile : styles.pill,
          isSelected
            ? {
                backgroundColor,
                borderColor: colors.primary,
                boxShadow: `inset 0 0 0 1px ${colors.primary}`,
              }
            : { borderColor: idleBorderColor },
        ]}
      >
        <Avatar name={participant.name} color={participant.color} />
        <Text
          variant={isTile ? 'caption' : 'label'}
          weight={isSelected ? 'semibold' : 'medium'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {shortName}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    maxWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  tile: {
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 2,
    paddingTop: 3,
    paddingBottom: 1,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  name: { flexShrink: 1, maxWidth: '100%' },
});
