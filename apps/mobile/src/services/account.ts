import type { AccountDeletion, PasswordChange, User, UserUpdate } from '@/types/api';

import { sendWrite, type HttpClient, type WriteContext } from './httpClient';

export async function getAccount(client: HttpClient): Promise<User> {
  return (await client.get<User>('/account')).data;
}

export function updateAccount(context: WriteContext, request: UserUpdate): Promise<User> {
  return sendWrite(context, 'PATCH', '/account', request);
}

export async function changePassword(client: HttpClient, request: PasswordChange): Promise<void> {
  await client.post('/account/password', request);
}

export async function deleteAccount(client: HttpClient, request: AccountDeletion): Promise<void> {
  await client.delete('/account', { data: request });
}
