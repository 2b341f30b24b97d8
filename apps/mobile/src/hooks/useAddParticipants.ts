import { createId } from '@/domain/ids';
import { planNewParticipants, type ParticipantCandidate } from '@/domain/participantPlan';
import { useAppStore } from '@/store/hooks';
import { selectReportById } from '@/store/selectors/entities';

import { useEnqueueMutation } from './useEnqueueMutation';

type AddParticipants = (candidates: readonly ParticipantCandidate[]) => Promise<boolean>;

export function useAddParticipants(reportId: string): AddParticipants {
  const store = useAppStore();
  const enqueueMutation = useEnqueueMutation();

  return async (candidates) => {
    const report = selectReportById(store.getState(), reportId);
    if (report === undefined) return false;
    const results = await Promise.all(
      planNewParticipants(report, candidates).map(({ name, color }) =>
        enqueueMutation({
          type: 'participant/create',
          reportId,
          participantId: createId(),
          name,
          color,
        }),
      ),
    );
    return results.every(Boolean);
  };
}
