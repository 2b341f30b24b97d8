import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { DragList } from '@/components/drag/DragList';
import { DragProvider } from '@/components/drag/DragProvider';
import { getBeforeIdForStep } from '@/components/drag/reorderStep';
import { getIdeaAuthor } from '@/domain/ideaGroups';
import { useIdeaActions } from '@/hooks/useIdeaActions';
import type { ListEndScroll } from '@/hooks/useListEndScroll';
import { radii, SCREEN_PADDING, spacing } from '@/theme/layout';
import type { Idea, Report } from '@/types/api';

import { IdeaListHeader } from './IdeaListHeader';
import { IdeaRow } from './IdeaRow';
import { IdeaSheet } from './IdeaSheet';

interface IdeasTabProps {
  report: Report;
  listProps: ListEndScroll<Idea>['listProps'];
  onAddPeople: () => void;
}

export function IdeasTab({ report, listProps, onAddPeople }: IdeasTabProps): ReactElement {
  const { ideas, participants, problem } = report;
  const { getIdeas, updateIdea } = useIdeaActions(report.id);
  const [editedIdeaId, setEditedIdeaId] = useState<string>();
  const editedIdea = ideas.find(({ id }) => id === editedIdeaId);

  const moveIdea = useCallback(
    (ideaId: string, direction: 'up' | 'down') => {
      const beforeId = getBeforeIdForStep(getIdeas(), ideaId, direction);
      if (beforeId !== undefined) void updateIdea(ideaId, { beforeId });
    },
    [getIdeas, updateIdea],
  );
  const renderIdea = useCallback(
    (idea: Idea) => (
      <IdeaRow
        idea={idea}
        author={getIdeaAuthor(participants, idea)}
        onEdit={setEditedIdeaId}
        onMove={moveIdea}
      />
    ),
    [moveIdea, participants],
  );

  if (participants.length === 0) {
    return (
      <EmptyState
        illustration="people"
        title="Who’s here?"
        message="Add the people first. Each idea takes its person’s color."
        action={{ label: 'Add people', icon: 'add', onPress: onAddPeople }}
      />
    );
  }
  if (ideas.length === 0) {
    return (
      <EmptyState
        illustration="ideas"
        title="Ready for the first idea"
        message={problem || 'Tap a name, type what they said and tap Add.'}
      />
    );
  }
  return (
    <>
      <DragProvider onDrop={({ itemId, beforeId }) => updateIdea(itemId, { beforeId })}>
        <DragList
          {...listProps}
          listId="ideas"
          data={ideas}
          renderRow={renderIdea}
          rowGap={spacing.sm}
          rowRadius={radii.card}
          ListHeaderComponent={<IdeaListHeader report={report} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </DragProvider>
      {editedIdea && (
        <IdeaSheet
          report={report}
          idea={editedIdea}
          onMove={moveIdea}
          onClose={() => setEditedIdeaId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.xs },
});
