import { setBearerToken } from '@/services/httpClient';
import type { StoredState } from '@/sync/storage/storedState';
import { UserStorage } from '@/sync/storage/UserStorage';
import { SyncWorker } from '@/sync/SyncWorker';
import { UserSession } from '@/sync/UserSession';
import type { User } from '@/types/api';

import { endSession, startSession } from '../slices/session';
import type { AppThunk, SyncEngine, ThunkContext } from '../types';

export function requireEngine({ engine }: ThunkContext): SyncEngine {
  if (!engine) throw new Error('This action requires a signed-in user');
  return engine;
}

/** Stops syncing and empties the store. The user's stored data is left as it is. */
export function closeSession(expiredEmail: string | null): AppThunk {
  return (dispatch, _getState, { client, engine }) => {
    if (engine) {
      engine.worker.stop();
      engine.session.isClosed = true;
    }
    setBearerToken(client, null);
    dispatch(endSession({ expiredEmail }));
  };
}

export function openSession(token: string, user: User, storedState: StoredState): AppThunk {
  return (dispatch, getState, context) => {
    const { client, createId, tokenStorage } = context;
    dispatch(closeSession(null));
    const storage = new UserStorage(context.storage, user.id);
    const session = new UserSession({ client, storage, createId, dispatch, getState }, storedState);
    const worker = new SyncWorker(session, () => {
      dispatch(closeSession(user.email));
      // If the token stays, the next launch only gets the same 401.
      tokenStorage.deleteToken().catch(console.warn);
    });
    context.engine = { session, worker };
    setBearerToken(client, token);
    dispatch(startSession({ ...storedState, user }));
  };
}
