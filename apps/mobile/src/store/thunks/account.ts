import * as accountService from '@/services/account';
import * as authService from '@/services/auth';
import type { HttpClient } from '@/services/httpClient';
import type { PasswordChange, User, VerifyConfirmation } from '@/types/api';

import type { AppThunk } from '../types';
import { requireEngine } from './engine';

function runAccountRequest(
  request: (client: HttpClient) => Promise<User | void>,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, context) => {
    await requireEngine(context).worker.runRequest(async (client) => ({
      user: (await request(client)) ?? undefined,
    }));
  };
}

export function requestEmailVerification(): AppThunk<Promise<void>> {
  return runAccountRequest(authService.requestEmailVerification);
}

export function confirmEmailVerification(request: VerifyConfirmation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await dispatch(
      runAccountRequest((client) => authService.confirmEmailVerification(client, request)),
    );
    await requireEngine(context).worker.synchronize();
  };
}

export function changePassword(request: PasswordChange): AppThunk<Promise<void>> {
  return runAccountRequest((client) => accountService.changePassword(client, request));
}

/** Tells the server when the user's day starts, for reminders. The next launch repeats a failure. */
export function reportTimeZone(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createId }) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const { data, connection } = getState();
    const { user } = data.snapshot;
    if (!user || user.timeZone === timeZone || connection.isOffline) return;
    // Keeping `updatedAt` stops this from making a profile edit in another queue stale.
    const update = { timeZone, updatedAt: user.updatedAt };
    await dispatch(
      runAccountRequest((client) =>
        accountService.updateAccount({ client, idempotencyKey: createId() }, update),
      ),
    ).catch(() => undefined);
  };
}
