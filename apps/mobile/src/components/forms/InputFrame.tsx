import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, radii } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function InputFrame({
  isFocused = false,
  isInvalid = false,
  children,
}: InputFrameProps): ReactElement {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.border;
  const borderColor = isInvalid ? colors.danger : validColor;
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.background, borderColor },
        // An outline thickens the border without shifting the text.
        { outlineColor: borderColor, outlineWidth: isFocused ? 1 : 0 },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    outlineStyle: 'solid',
  },
});
