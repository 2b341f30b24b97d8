import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { getAssigneeName } from '@/domain/text';
import { needsAcknowledgement } from '@/domain/transitions';
import type { ActionItem } from '@/types/api';

/** Explains what an item is waiting for, where the bottom bar's button alone would not. */
export function NextStepNotice({ item }: { item: ActionItem }): ReactElement | null {
  if (needsAcknowledgement(item)) {
    const confirmedAssignment = item.assignments.find(
      ({ receiptConfirmedAt }) => receiptConfirmedAt !== null,
    );
    return confirmedAssignment ? (
      <Notice
        tone="success"
        icon="mail-open-outline"
        message={`${getAssigneeName(confirmedAssignment)} has it. Mark it acknowledged to start.`}
      />
    ) : (
      <Notice
        tone="warning"
        icon="time-outline"
        message="Not acknowledged yet. Mark it once an assignee replies by email or text."
      />
    );
  }
  if (item.status === 'in_progress' && item.workFinished) {
    return (
      <Notice
        tone="success"
        icon="flag-outline"
        message="The work is finished. Move it to In Review to check it."
      />
    );
  }
  return null;
}
