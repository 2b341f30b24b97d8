import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { CONTROL_HEIGHT, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';

interface RadioRowProps {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ title, detail, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={detail ? `${title}, ${detail}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <Text weight={isSelected ? 'semibold' : 'regular'} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
