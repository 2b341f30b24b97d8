import { findFreeColor } from '@/domain/colors';
import { hasErrorCode } from '@/services/apiError';

import { findById } from './collections';
import type { MutationOfType } from './mutations';
import { sendMutation } from './sendMutation';
import type { ServerResult } from './serverResult';
import type { UserSession } from './UserSession';

/**
 * Sends a new participant, with another color if a guest or another device has taken theirs: a
 * rejection would also reject all of their ideas. The stored mutation keeps its color, because a
 * replay of its id returns the participant as it was saved.
 */
export async function sendWithFreeColor(
  session: UserSession,
  mutation: MutationOfType<'participant/create'>,
  refusedColors: string[] = [],
): Promise<ServerResult> {
  try {
    return await sendMutation(session.client, mutation);
  } catch (error) {
    if (!hasErrorCode(error, 'color_taken') || session.isClosed) throw error;
    const report = findById(session.getState().data.view.reports, mutation.reportId);
    const displayedColors = report?.participants.map(({ color }) => color) ?? [];
    const takenColors = [...refusedColors, mutation.color];
    const color = findFreeColor([...displayedColors, ...takenColors]);
    if (color === undefined) throw error;
    return sendWithFreeColor(session, { ...mutation, color }, takenColors);
  }
}
