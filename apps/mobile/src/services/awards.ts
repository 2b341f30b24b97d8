import type { Award } from '@/types/api';

import type { HttpClient } from './httpClient';

export async function listAwards(client: HttpClient): Promise<Award[]> {
  return (await client.get<Award[]>('/awards')).data;
}
