import type { QuizAttempt, QuizAttemptCreate } from '@/types/api';

import { sendWrite, type HttpClient, type WriteContext } from './httpClient';

export async function listQuizAttempts(client: HttpClient): Promise<QuizAttempt[]> {
  return (await client.get<QuizAttempt[]>('/quiz-attempts')).data;
}

export function createQuizAttempt(
  context: WriteContext,
  request: QuizAttemptCreate,
): Promise<QuizAttempt> {
  return sendWrite(context, 'POST', '/quiz-attempts', request);
}
