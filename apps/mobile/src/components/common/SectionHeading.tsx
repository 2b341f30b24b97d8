import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '@/theme/layout';

import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  style?: StyleProp<TextStyle>;
}

export function SectionHeading({ title, style }: SectionHeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textSecondary"
      style={[styles.heading, style]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, textTransform: 'uppercase', letterSpacing: 0.3 },
});
