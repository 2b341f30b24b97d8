import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconCaptionProps {
  icon: IconName;
  text: string;
  /** Any color but the default also makes the text bold. */
  color?: ColorName;
}

export function IconCaption({
  icon,
  text,
  color = 'textSecondary',
}: IconCaptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="caption"
        weight={color === 'textSecondary' ? 'regular' : 'semibold'}
        color={color}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
