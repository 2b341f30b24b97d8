import { useMemo } from 'react';

import { createId } from '@/domain/ids';
import { useAppStore } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import type { MutationInput } from '@/sync/mutations';
import type { Idea } from '@/types/api';

import { useEnqueueMutation } from './useEnqueueMutation';
import { useToast } from './useToast';

type IdeaContent = Pick<Idea, 'participantId' | 'text' | 'sectionLabel'>;
type IdeaChanges = Extract<MutationInput, { type: 'idea/update' }>['changes'];

interface IdeaActions {
  addIdeas: (contents: readonly IdeaContent[], beforeId?: string) => Promise<boolean>;
  updateIdea: (ideaId: string, changes: IdeaChanges) => Promise<boolean>;
  /** Deletes at once and offers Undo in a toast. */
  deleteIdea: (ideaId: string) => Promise<void>;
  getIdeas: () => readonly Idea[];
}

/** The functions read the store when called, so their identity outlives changes to the report. */
export function useIdeaActions(reportId: string): IdeaActions {
  const store = useAppStore();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();

  return useMemo(() => {
    const getIdeas: IdeaActions['getIdeas'] = () =>
      selectReportById(store.getState(), reportId)?.ideas ?? [];

    const addIdeas: IdeaActions['addIdeas'] = (contents, beforeId) =>
      enqueueMutation(
        ...contents.map(({ participantId, text, sectionLabel }): MutationInput => ({
          type: 'idea/create',
          reportId,
          ideaId: createId(),
          participantId,
          text,
          sectionLabel,
          beforeId,
        })),
      );

    const updateIdea: IdeaActions['updateIdea'] = (ideaId, changes) =>
      enqueueMutation({ type: 'idea/update', reportId, ideaId, changes });

    const deleteIdea: IdeaActions['deleteIdea'] = async (ideaId) => {
      const ideas = getIdeas();
      const index = ideas.findIndex(({ id }) => id === ideaId);
      const idea = ideas[index];
      if (!idea || !(await enqueueMutation({ type: 'idea/delete', reportId, ideaId }))) return;
      showToast({
        message: 'Idea deleted',
        action: { label: 'Undo', onPress: () => void addIdeas([idea], ideas[index + 1]?.id) },
      });
    };

    return { addIdeas, updateIdea, deleteIdea, getIdeas };
  }, [enqueueMutation, reportId, showToast, store]);
}
