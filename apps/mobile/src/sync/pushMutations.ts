import { ApiError } from '@/services/apiError';
import { acknowledgeMutation } from '@/store/slices/data';
import { showToast } from '@/store/slices/toast';

import type { Mutation } from './mutations';
import { sendMutation } from './sendMutation';
import { sendWithFreeColor } from './sendWithFreeColor';
import { createUnsavedChange, type UnsavedChange } from './unsavedChange';
import { buildRejectionMessage } from './unsavedChangeMessages';
import type { UserSession } from './UserSession';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True if the API refused the write itself, so that repeating it would not help. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'network_error' &&
    !error.isServerError &&
    !RETRYABLE_CLIENT_STATUSES.some((status) => status === error.status)
  );
}

/** Resolves to the unsaved change if the server rejected `mutation`. */
async function pushMutation(
  session: UserSession,
  mutation: Mutation,
): Promise<UnsavedChange | null> {
  try {
    const result =
      mutation.type === 'participant/create'
        ? await sendWithFreeColor(session, mutation)
        : await sendMutation(session.client, mutation);
    session.dispatch(acknowledgeMutation({ mutation, result }));
  } catch (error) {
    if (!isRejection(error) || session.isClosed) throw error;
    const change = createUnsavedChange(session.getState().data.view, mutation, error.code);
    await session.rejectMutation(change);
    return change;
  }
  await session.saveCache();
  await session.storage.removeValues('mutations', [mutation.id]);
  return null;
}

/** Sends the queue in order, one request at a time. Rejects at the first retryable failure. */
export async function pushMutations(session: UserSession): Promise<void> {
  const rejectedChanges: UnsavedChange[] = [];
  try {
    while (!session.isClosed) {
      const mutation = session.getState().data.mutations[0];
      if (!mutation) break;
      const change = await pushMutation(session, mutation);
      if (change) rejectedChanges.push(change);
    }
  } finally {
    const [first, ...others] = rejectedChanges;
    if (first) {
      session.dispatch(showToast({ message: buildRejectionMessage(first, others), tone: 'error' }));
    }
  }
}
