import type { MutationInput } from '@/sync/mutations';
import type { SyncWorker } from '@/sync/SyncWorker';

import { setDraft } from '../slices/drafts';
import { showToast } from '../slices/toast';
import { removeUnsavedChanges } from '../slices/unsavedChanges';
import type { AppThunk } from '../types';
import { requireEngine } from './engine';

const STORAGE_FAILURE_MESSAGE = 'Couldn’t save on this phone. Free up some storage and try again.';

/** Resolves to false, after a toast, if the storage operation fails. */
function runStorageTask(task: AppThunk<Promise<void>>): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await dispatch(task);
      return true;
    } catch (error) {
      console.warn('Writing to the device storage failed', error);
      dispatch(showToast({ message: STORAGE_FAILURE_MESSAGE, tone: 'error' }));
      return false;
    }
  };
}

export function getSyncWorker(): AppThunk<SyncWorker> {
  return (_dispatch, _getState, context) => requireEngine(context).worker;
}

export function enqueueMutation(...inputs: MutationInput[]): AppThunk<Promise<boolean>> {
  return runStorageTask(async (_dispatch, _getState, context) => {
    const { session, worker } = requireEngine(context);
    await session.enqueueMutations(inputs);
    void worker.pushQueue();
  });
}

export function skipBlockedMutation(id: string): AppThunk<Promise<boolean>> {
  return runStorageTask((dispatch) => dispatch(getSyncWorker()).skipBlockedMutation(id));
}

export function discardUnsavedChanges(ids: string[]): AppThunk<Promise<boolean>> {
  return runStorageTask(async (_dispatch, _getState, context) => {
    const { session } = requireEngine(context);
    await session.storage.removeValues('unsavedChanges', ids);
    session.dispatch(removeUnsavedChanges(ids));
  });
}

/** A failed write shows no toast: the text is still in its field, and the next keystroke retries. */
export function saveDraft(key: string, text: string): AppThunk {
  return (_dispatch, _getState, context) => {
    const { session } = requireEngine(context);
    session.dispatch(setDraft({ key, text }));
    const write =
      text === ''
        ? session.storage.removeValues('drafts', [key])
        : session.storage.writeValues('drafts', [[key, text]]);
    write.catch(console.warn);
  };
}
