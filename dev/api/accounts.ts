import { extractCode, type Inbox } from '../smtp/Inbox';
import { createApiClient, getData, type ApiClient, type Schemas } from './client';

export type Account = Schemas['SignUpRequest'] & { token: string; api: ApiClient };

export async function signUp(
  apiUrl: string,
  { displayName, email, password }: Schemas['SignUpRequest'],
): Promise<Account> {
  const body = { displayName, email, password };
  const { token } = await getData(createApiClient(apiUrl).POST('/auth/signup', { body }));
  return { ...body, token, api: createApiClient(apiUrl, token) };
}

export async function verifyEmail({ api, email }: Account, inbox: Inbox): Promise<void> {
  await api.POST('/auth/verify-request');
  const code = extractCode(await inbox.waitForMessage(email, /verification code/));
  await api.POST('/auth/verify-confirm', { body: { code } });
}
