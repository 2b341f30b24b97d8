import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { IdeaAuthor } from '@/domain/ideaGroups';
import { spacing } from '@/theme/layout';
import type { Idea } from '@/types/api';

import { IdeaCard } from '../IdeaCard';

const ACCESSIBILITY_ACTIONS = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];

interface IdeaRowProps {
  idea: Idea;
  author: IdeaAuthor;
  onEdit: (ideaId: string) => void;
  onMove: (ideaId: string, direction: 'up' | 'down') => void;
}

export const IdeaRow = memo(function IdeaRow({
  idea,
  author,
  onEdit,
  onMove,
}: IdeaRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[idea.text, author.name, idea.sectionLabel].filter(Boolean).join(', ')}
      accessibilityHint="Edits the idea"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(idea.id, nativeEvent.actionName === 'up' ? 'up' : 'down')
      }
      onPress={() => onEdit(idea.id)}
    >
      <IdeaCard
        idea={idea}
        author={author}
        trailing={
          <Icon name="reorder-two-outline" size={22} color="textSecondary" style={styles.handle} />
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  handle: { marginLeft: spacing.sm, marginRight: spacing.md },
});
