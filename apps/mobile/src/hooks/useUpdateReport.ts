import type { MutationInput } from '@/sync/mutations';

import { useEnqueueMutation } from './useEnqueueMutation';

type ReportChanges = Extract<MutationInput, { type: 'report/update' }>['changes'];

export function useUpdateReport(reportId: string): (changes: ReportChanges) => Promise<boolean> {
  const enqueueMutation = useEnqueueMutation();
  return (changes) => enqueueMutation({ type: 'report/update', reportId, changes });
}
