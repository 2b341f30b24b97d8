import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getContrastColor } from '@/domain/colors';
import { getInitials } from '@/domain/text';
import { radii } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A participant's color. People without one get the theme's tint. */
  color?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the name appears in the text or label beside it. */
export function Avatar({ name, color, size = 26, style }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.primaryTint;
  const textColor = color ? getContrastColor(color) : colors.primary;
  const fontSize = Math.round(size * 0.38);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }, style]}
    >
      <Text
        weight="semibold"
        allowFontScaling={false}
        style={{ color: textColor, fontSize, lineHeight: Math.round(fontSize * 1.45) }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
