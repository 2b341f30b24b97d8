import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    // A long address or URL breaks across lines instead of widening its row.
    minWidth: 0,
    maxWidth: '100%',
    // Android's extra font padding pushes Poppins off the vertical center.
    includeFontPadding: false,
  },
});
