import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { getTintColors } from '@/domain/colors';
import type { IdeaAuthor } from '@/domain/ideaGroups';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import type { Idea } from '@/types/api';

interface IdeaCardProps {
  idea: Idea;
  author: IdeaAuthor;
  isSectionHidden?: boolean;
  /** A control or hint of the size of a touch target. */
  trailing: ReactNode;
}

export function IdeaCard({
  idea,
  author,
  isSectionHidden = false,
  trailing,
}: IdeaCardProps): ReactElement {
  const { colors } = useTheme();
  const hasSection = !isSectionHidden && idea.sectionLabel !== null;
  return (
    <View testID="idea-card" style={[styles.card, getTintColors(author.color, colors.surface)]}>
      <View style={styles.avatar}>
        <Avatar name={author.name} color={author.color} size={30} />
      </View>
      <View style={styles.texts}>
        <Text>{idea.text}</Text>
        <Text variant="caption" color="textSecondary">
          {hasSection ? `${author.name} · ${idea.sectionLabel}` : author.name}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  avatar: { alignSelf: 'flex-start', marginTop: 13 },
  texts: { flex: 1, paddingLeft: 10, paddingVertical: 9 },
});
