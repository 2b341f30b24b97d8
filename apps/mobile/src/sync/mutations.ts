import type {
  ActionItemStatus,
  ActionItemUpdate,
  AssigneeInput,
  IdeaUpdate,
  ParticipantUpdate,
  ReportUpdate,
  UserUpdate,
} from '@/types/api';

// Mutations are stored on the device, so a later release must still read today's names and fields.

type Changes<Update> = Omit<Update, 'updatedAt'>;

type ReportInput = { reportId: string } & (
  | {
      type: 'report/create';
      title: string;
      problem: string;
      sessionDate: string;
      facilitatorName: string;
      sections: string[];
    }
  | { type: 'report/update'; changes: Changes<ReportUpdate> }
  | { type: 'report/complete' }
  | { type: 'report/delete' }
  | { type: 'report/restore' }
  | { type: 'participant/create'; participantId: string; name: string; color: string }
  | { type: 'participant/update'; participantId: string; changes: Changes<ParticipantUpdate> }
  | { type: 'participant/delete'; participantId: string }
  | {
      type: 'idea/create';
      ideaId: string;
      participantId: string;
      text: string;
      sectionLabel: string | null;
      beforeId?: string | null;
    }
  | { type: 'idea/update'; ideaId: string; changes: Changes<IdeaUpdate> }
  | { type: 'idea/delete'; ideaId: string }
);

type ActionItemInput = { actionItemId: string } & (
  | {
      type: 'actionItem/create';
      title: string;
      description: string;
      dueDate: string | null;
      reportId: string | null;
      assignees: AssigneeInput[];
    }
  | { type: 'actionItem/update'; changes: Changes<ActionItemUpdate> }
  | {
      type: 'actionItem/move';
      toStatus: ActionItemStatus;
      beforeId: string | null;
      comment?: string;
    }
  | { type: 'actionItem/comment'; commentId: string; text: string }
  | { type: 'actionItem/acknowledge' }
  | { type: 'actionItem/remind' }
  | { type: 'actionItem/delete' }
  | { type: 'actionItem/restore' }
  | { type: 'actionItem/resendEmail'; emailJobId: string }
);

type AccountInput =
  | { type: 'assignedItem/finishWork'; actionItemId: string }
  | { type: 'quizAttempt/create'; attemptId: string; answers: number[]; score: number }
  | { type: 'account/update'; changes: Changes<UserUpdate> };

/** A write as a screen describes it. */
export type MutationInput = ReportInput | ActionItemInput | AccountInput;

interface MutationMetadata {
  /** Sent as the Idempotency-Key header. */
  id: string;
  /** Orders the stored queue. */
  sequenceNumber: number;
  /** The edit time, on the server's clock. */
  updatedAt: string;
}

export type Mutation = MutationInput & MutationMetadata;
export type ReportMutation = ReportInput & MutationMetadata;
export type ActionItemMutation = ActionItemInput & MutationMetadata;
export type MutationOfType<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;

export function isActionItemMutation(mutation: Mutation): mutation is ActionItemMutation {
  return mutation.type.startsWith('actionItem/');
}

export function isReportMutation(mutation: Mutation): mutation is ReportMutation {
  return 'reportId' in mutation && !isActionItemMutation(mutation);
}
