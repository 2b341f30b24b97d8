import * as accountService from '@/services/account';
import * as authService from '@/services/auth';
import {
  readSessionUser,
  readStoredState,
  removeSessionUser,
  writeSessionUser,
} from '@/sync/storage/storedState';
import { UserStorage } from '@/sync/storage/UserStorage';
import type {
  AccountDeletion,
  AuthSession,
  ResetCheck,
  ResetConfirmation,
  ResetRequest,
  SignInRequest,
  SignUpRequest,
} from '@/types/api';

import { resetUserPreferences } from '../slices/preferences';
import { showToast } from '../slices/toast';
import type { AppThunk } from '../types';
import { closeSession, openSession, requireEngine } from './engine';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, tokenStorage }) => {
    try {
      const [user, token] = await Promise.all([readSessionUser(storage), tokenStorage.getToken()]);
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      if (!user) return;
      if (!token) return dispatch(closeSession(user.email));
      dispatch(openSession(token, user, await readStoredState(new UserStorage(storage, user.id))));
    } catch (error) {
      console.warn('Restoring the session failed', error);
      const message = 'Couldn’t read the data on this phone. Restart the app or sign in again.';
      dispatch(showToast({ message, tone: 'error' }));
    }
  };
}

function storeAuthSession({ token, user }: AuthSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, tokenStorage }) => {
    const storedState = await readStoredState(new UserStorage(storage, user.id));
    if ((await readSessionUser(storage))?.id !== user.id) dispatch(resetUserPreferences());
    // In this order a crash can never pair one user's token with another user's queue.
    await tokenStorage.deleteToken();
    await writeSessionUser(storage, user);
    await tokenStorage.setToken(token);
    dispatch(openSession(token, user, storedState));
  };
}

function removeUserData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const { session } = requireEngine(context);
    dispatch(closeSession(null));
    dispatch(resetUserPreferences());
    await Promise.all([
      context.tokenStorage.deleteToken(),
      removeSessionUser(context.storage),
      session.storage.clearValues(),
    ]);
  };
}

export function signIn(request: SignInRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { client }) =>
    dispatch(storeAuthSession(await authService.signIn(client, request)));
}

export function signUp(request: SignUpRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { client }) =>
    dispatch(storeAuthSession(await authService.signUp(client, request)));
}

export function requestPasswordReset(request: ResetRequest): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { client }) => authService.requestPasswordReset(client, request);
}

export function checkResetCode(request: ResetCheck): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { client }) => authService.checkResetCode(client, request);
}

export function confirmPasswordReset(request: ResetConfirmation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { client }) =>
    dispatch(storeAuthSession(await authService.confirmPasswordReset(client, request)));
}

/** Works offline: the token then stays valid on the server until it expires, but no one holds it. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { client }) => {
    authService.signOut(client).catch(() => undefined);
    return dispatch(removeUserData());
  };
}

export function deleteAccount(request: AccountDeletion): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await requireEngine(context).worker.runRequest(async (client) => {
      await accountService.deleteAccount(client, request);
      // Inside the request, so that no sync cycle runs in between and reports an expired session.
      await dispatch(removeUserData());
      return {};
    });
  };
}
