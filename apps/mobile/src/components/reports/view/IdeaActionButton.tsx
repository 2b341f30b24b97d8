import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { getTitleFromIdea } from '@/domain/actionItemForm';
import type { ActionItem, Idea } from '@/types/api';

interface IdeaActionButtonProps {
  reportId: string;
  idea: Idea;
  actionItems: readonly ActionItem[];
}

/** Turns an idea into an action item, or opens the one that already has its text as the title. */
export function IdeaActionButton({
  reportId,
  idea,
  actionItems,
}: IdeaActionButtonProps): ReactElement {
  const navigation = useNavigation();
  const ideaTitle = getTitleFromIdea(idea.text);
  const item = actionItems.find(({ title }) => title === ideaTitle);
  return item ? (
    <IconButton
      icon="clipboard"
      label={`Open the action item: ${idea.text}`}
      size={20}
      onPress={() => navigation.navigate('ActionItemDetail', { actionItemId: item.id })}
    />
  ) : (
    <IconButton
      icon="clipboard-outline"
      label={`Turn into an action item: ${idea.text}`}
      size={20}
      color="textSecondary"
      onPress={() => navigation.navigate('ActionItemForm', { reportId, title: idea.text })}
    />
  );
}
