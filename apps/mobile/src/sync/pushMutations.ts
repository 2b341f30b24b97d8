import { ApiError } from '@/services/apiError';
import type { Acknowledgement } from '@/store/slices/data';
import { showToast } from '@/store/slices/toast';

import type { Mutation } from './mutations';
import { sendMutation } from './sendMutation';
import { sendWithFreeColor } from './sendWithFreeColor';
import type { ServerResult } from './serverResult';
import { createUnsavedChange, type UnsavedChange } from './unsavedChange';
import { buildRejectionMessage } from './unsavedChangeMessages';
import type { UserSession } from './UserSession';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
// Acknowledging folds the rest of the queue, renders and writes the cache, so a long queue does it
// once per batch. After a crash the batch is sent again, and its idempotency keys make that a no-op.
const BATCH_SIZE = 25;

/** True if the API refused the write itself, so that repeating it would not help. */
function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== 'network_error' &&
    !error.isServerError &&
    !RETRYABLE_CLIENT_STATUSES.some((status) => status === error.status)
  );
}

function pushMutation(session: UserSession, mutation: Mutation): Promise<ServerResult> {
  return mutation.type === 'participant/create'
    ? sendWithFreeColor(session, mutation)
    : sendMutation(session.client, mutation);
}

/** Sends `mutations` up to the first failure. Resolves to the unsaved change after a rejection. */
async function pushBatch(
  session: UserSession,
  mutations: Mutation[],
): Promise<UnsavedChange | null> {
  const acknowledgements: Acknowledgement[] = [];
  for (const mutation of mutations) {
    if (session.isClosed) break;
    try {
      acknowledgements.push({ mutation, result: await pushMutation(session, mutation) });
    } catch (error) {
      await session.acknowledgeMutations(acknowledgements);
      if (!isRejection(error) || session.isClosed) throw error;
      const change = createUnsavedChange(session.getState().data.view, mutation, error.code);
      await session.rejectMutation(change);
      return change;
    }
  }
  await session.acknowledgeMutations(acknowledgements);
  return null;
}

/** Sends the queue in order, one request at a time. Rejects at the first retryable failure. */
export async function pushMutations(session: UserSession): Promise<void> {
  const rejectedChanges: UnsavedChange[] = [];
  try {
    // The first acknowledgement is not delayed, because it clears the "Offline" badge.
    for (let batchSize = 1; !session.isClosed; batchSize = BATCH_SIZE) {
      const mutations = session.getState().data.mutations.slice(0, batchSize);
      if (mutations.length === 0) break;
      const change = await pushBatch(session, mutations);
      if (change) rejectedChanges.push(change);
    }
  } finally {
    const [first, ...others] = rejectedChanges;
    if (first) {
      session.dispatch(showToast({ message: buildRejectionMessage(first, others), tone: 'error' }));
    }
  }
}
