import type {
  Idea,
  IdeaCreate,
  IdeaUpdate,
  Participant,
  ParticipantCreate,
  ParticipantUpdate,
  PullQuery,
  QueuedWrite,
  Report,
  ReportCreate,
  ReportPage,
  ReportUpdate,
} from '@/types/api';

import { sendWrite, type HttpClient, type WriteContext } from './httpClient';

export async function listReports(client: HttpClient, query: PullQuery): Promise<ReportPage> {
  return (await client.get<ReportPage>('/reports', { params: query })).data;
}

export function createReport(context: WriteContext, request: ReportCreate): Promise<Report> {
  return sendWrite(context, 'POST', '/reports', request);
}

export function updateReport(
  context: WriteContext,
  reportId: string,
  request: ReportUpdate,
): Promise<Report> {
  return sendWrite(context, 'PATCH', `/reports/${reportId}`, request);
}

export function completeReport(
  context: WriteContext,
  reportId: string,
  request: QueuedWrite,
): Promise<Report> {
  return sendWrite(context, 'POST', `/reports/${reportId}/complete`, request);
}

export function deleteReport(
  context: WriteContext,
  reportId: string,
  request: QueuedWrite,
): Promise<Report> {
  return sendWrite(context, 'DELETE', `/reports/${reportId}`, request);
}

export function restoreReport(
  context: WriteContext,
  reportId: string,
  request: QueuedWrite,
): Promise<Report> {
  return sendWrite(context, 'POST', `/reports/${reportId}/restore`, request);
}

// The replay of a write to a participant or an idea that no longer exists has no response body.

export function createParticipant(
  context: WriteContext,
  reportId: string,
  request: ParticipantCreate,
): Promise<Participant | undefined> {
  return sendWrite(context, 'POST', `/reports/${reportId}/participants`, request);
}

export function updateParticipant(
  context: WriteContext,
  reportId: string,
  participantId: string,
  request: ParticipantUpdate,
): Promise<Participant | undefined> {
  return sendWrite(context, 'PATCH', `/reports/${reportId}/participants/${participantId}`, request);
}

export function deleteParticipant(
  context: WriteContext,
  reportId: string,
  participantId: string,
  request: QueuedWrite,
): Promise<void> {
  return sendWrite(
    context,
    'DELETE',
    `/reports/${reportId}/participants/${participantId}`,
    request,
  );
}

export function createIdea(
  context: WriteContext,
  reportId: string,
  request: IdeaCreate,
): Promise<Idea | undefined> {
  return sendWrite(context, 'POST', `/reports/${reportId}/ideas`, request);
}

export function updateIdea(
  context: WriteContext,
  reportId: string,
  ideaId: string,
  request: IdeaUpdate,
): Promise<Idea | undefined> {
  return sendWrite(context, 'PATCH', `/reports/${reportId}/ideas/${ideaId}`, request);
}

export function deleteIdea(
  context: WriteContext,
  reportId: string,
  ideaId: string,
  request: QueuedWrite,
): Promise<void> {
  return sendWrite(context, 'DELETE', `/reports/${reportId}/ideas/${ideaId}`, request);
}
