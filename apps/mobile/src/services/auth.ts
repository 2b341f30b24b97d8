import type {
  AuthSession,
  ResetCheck,
  ResetConfirmation,
  ResetRequest,
  SignInRequest,
  SignUpRequest,
  User,
  VerifyConfirmation,
} from '@/types/api';

import type { HttpClient } from './httpClient';

export async function signUp(client: HttpClient, request: SignUpRequest): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/signup', request)).data;
}

export async function signIn(client: HttpClient, request: SignInRequest): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/login', request)).data;
}

export async function signOut(client: HttpClient): Promise<void> {
  await client.post('/auth/logout');
}

export async function requestPasswordReset(
  client: HttpClient,
  request: ResetRequest,
): Promise<void> {
  await client.post('/auth/reset-request', request);
}

export async function checkResetCode(client: HttpClient, request: ResetCheck): Promise<void> {
  await client.post('/auth/reset-check', request);
}

export async function confirmPasswordReset(
  client: HttpClient,
  request: ResetConfirmation,
): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/reset-confirm', request)).data;
}

export async function requestEmailVerification(client: HttpClient): Promise<void> {
  await client.post('/auth/verify-request');
}

export async function confirmEmailVerification(
  client: HttpClient,
  request: VerifyConfirmation,
): Promise<User> {
  return (await client.post<User>('/auth/verify-confirm', request)).data;
}
