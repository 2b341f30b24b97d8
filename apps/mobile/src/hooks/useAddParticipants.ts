import { createId } from '@/domain/ids';
import { planNewParticipants, type ParticipantCandidate } from '@/domain/participantPlan';
import { useAppStore } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';
import type { MutationInput } from '@/sync/mutations';

import { useEnqueueMutation } from './useEnqueueMutation';

type AddParticipants = (candidates: readonly ParticipantCandidate[]) => Promise<boolean>;

export function useAddParticipants(reportId: string): AddParticipants {
  const store = useAppStore();
  const enqueueMutation = useEnqueueMutation();

  return async (candidates) => {
    const report = selectReportById(store.getState(), reportId);
    if (report === undefined) return false;
    return enqueueMutation(
      ...planNewParticipants(report, candidates).map((participant): MutationInput => ({
        type: 'participant/create',
        reportId,
        participantId: createId(),
        ...participant,
      })),
    );
  };
}
