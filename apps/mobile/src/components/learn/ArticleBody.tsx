import { useMemo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/common/Text';
import type { ThemeColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { fontFamilies, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

/** The library's own heading has no role, so a screen reader could not jump to it. */
const RENDER_RULES: RenderRules = {
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading" style={styles.heading}>
      {children}
    </Text>
  ),
};

function buildMarkdownStyles(colors: ThemeColors): Record<string, TextStyle> {
  const listMarker = {
    minWidth: spacing.xl,
    marginLeft: 0,
    marginRight: spacing.xs,
    color: colors.primary,
    fontFamily: fontFamilies.semibold,
  };
  return {
    body: { ...typography.body, lineHeight: 25, color: colors.text },
    heading2: typography.heading,
    paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
    strong: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
    // No italic font file is bundled, and iOS does not synthesize one.
    em: { fontFamily: fontFamilies.medium, fontStyle: 'normal' },
    list_item: { marginVertical: spacing.xs },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderLeftWidth: 0,
      borderRadius: radii.card,
      backgroundColor: colors.primaryTint,
      fontFamily: fontFamilies.medium,
    },
  };
}

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  const { colors } = useTheme();
  const markdownStyles = useMemo(() => buildMarkdownStyles(colors), [colors]);
  return (
    <Markdown rules={RENDER_RULES} style={markdownStyles}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl },
});
