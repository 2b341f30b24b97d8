import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the theme. Overrides `color`. */
  tint?: string;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text', tint, style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} style={style} />
  );
}
