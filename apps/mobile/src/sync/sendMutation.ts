import { updateAccount } from '@/services/account';
import * as actionItems from '@/services/actionItems';
import type { HttpClient, WriteContext } from '@/services/httpClient';
import { createQuizAttempt } from '@/services/quizAttempts';
import * as reports from '@/services/reports';
import type { ActionItem } from '@/types/api';

import {
  isActionItemMutation,
  isReportMutation,
  type ActionItemMutation,
  type Mutation,
  type ReportMutation,
} from './mutations';
import type { ServerResult } from './serverResult';

async function sendReportMutation(
  context: WriteContext,
  mutation: ReportMutation,
): Promise<ServerResult> {
  const { reportId, updatedAt } = mutation;
  switch (mutation.type) {
    case 'report/create': {
      const { title, problem, sessionDate, facilitatorName, sections } = mutation;
      const fields = { title, problem, sessionDate, facilitatorName, sections, updatedAt };
      return { report: await reports.createReport(context, { id: reportId, ...fields }) };
    }
    case 'report/update': {
      const request = { ...mutation.changes, updatedAt };
      return { report: await reports.updateReport(context, reportId, request) };
    }
    case 'report/complete':
      return { report: await reports.completeReport(context, reportId, { updatedAt }) };
    case 'report/delete':
      return { report: await reports.deleteReport(context, reportId, { updatedAt }) };
    case 'report/restore':
      return { report: await reports.restoreReport(context, reportId, { updatedAt }) };
    case 'participant/create': {
      const { participantId: id, name, color } = mutation;
      const request = { id, name, color, updatedAt };
      return { participant: await reports.createParticipant(context, reportId, request) };
    }
    case 'participant/update': {
      const { participantId: id, changes } = mutation;
      const request = { ...changes, updatedAt };
      return { participant: await reports.updateParticipant(context, reportId, id, request) };
    }
    case 'participant/delete':
      await reports.deleteParticipant(context, reportId, mutation.participantId, { updatedAt });
      return {};
    case 'idea/create': {
      const { ideaId: id, participantId, text, sectionLabel, beforeId } = mutation;
      const request = { id, participantId, text, sectionLabel, beforeId, updatedAt };
      return { idea: await reports.createIdea(context, reportId, request) };
    }
    case 'idea/update': {
      const request = { ...mutation.changes, updatedAt };
      return { idea: await reports.updateIdea(context, reportId, mutation.ideaId, request) };
    }
    case 'idea/delete':
      await reports.deleteIdea(context, reportId, mutation.ideaId, { updatedAt });
      return {};
  }
}

function sendActionItemMutation(
  context: WriteContext,
  mutation: ActionItemMutation,
): Promise<ActionItem> {
  const { actionItemId: id, updatedAt } = mutation;
  switch (mutation.type) {
    case 'actionItem/create': {
      const { title, description, dueDate, reportId, assignees } = mutation;
      const request = { id, title, description, dueDate, reportId, assignees, updatedAt };
      return actionItems.createActionItem(context, request);
    }
    case 'actionItem/update':
      return actionItems.updateActionItem(context, id, { ...mutation.changes, updatedAt });
    case 'actionItem/move': {
      const { toStatus, beforeId, comment } = mutation;
      const request = { toStatus, beforeId, comment, commentId: mutation.id, updatedAt };
      return actionItems.moveActionItem(context, id, request);
    }
    case 'actionItem/comment': {
      const request = { id: mutation.commentId, text: mutation.text, updatedAt };
      return actionItems.addComment(context, id, request);
    }
    case 'actionItem/acknowledge':
      return actionItems.acknowledgeActionItem(context, id, { updatedAt });
    case 'actionItem/remind':
      return actionItems.sendReminder(context, id, { updatedAt });
    case 'actionItem/delete':
      return actionItems.deleteActionItem(context, id, { updatedAt });
    case 'actionItem/restore':
      return actionItems.restoreActionItem(context, id, { updatedAt });
    case 'actionItem/resendEmail':
      return actionItems.resendEmail(context, mutation.emailJobId, { updatedAt });
  }
}

/** Makes the one request that corresponds to `mutation`. Repeating it changes nothing. */
export async function sendMutation(client: HttpClient, mutation: Mutation): Promise<ServerResult> {
  const context = { client, idempotencyKey: mutation.id };
  if (isReportMutation(mutation)) return sendReportMutation(context, mutation);
  if (isActionItemMutation(mutation)) {
    return { actionItem: await sendActionItemMutation(context, mutation) };
  }
  const { updatedAt } = mutation;
  switch (mutation.type) {
    case 'assignedItem/finishWork': {
      const id = mutation.actionItemId;
      return { assignedItem: await actionItems.markWorkFinished(context, id, { updatedAt }) };
    }
    case 'quizAttempt/create': {
      const request = { id: mutation.attemptId, answers: mutation.answers, updatedAt };
      return { quizAttempt: await createQuizAttempt(context, request) };
    }
    case 'account/update':
      return { user: await updateAccount(context, { ...mutation.changes, updatedAt }) };
  }
}
