import type { Report } from '@/types/api';

import type { HttpClient } from './httpClient';

export async function createShareLink(client: HttpClient, reportId: string): Promise<Report> {
  return (await client.put<Report>(`/reports/${reportId}/share-link`)).data;
}

export async function revokeShareLink(client: HttpClient, reportId: string): Promise<Report> {
  return (await client.delete<Report>(`/reports/${reportId}/share-link`)).data;
}

export async function createContributionLink(
  client: HttpClient,
  reportId: string,
): Promise<Report> {
  return (await client.put<Report>(`/reports/${reportId}/contribution-link`)).data;
}

export async function revokeContributionLink(
  client: HttpClient,
  reportId: string,
): Promise<Report> {
  return (await client.delete<Report>(`/reports/${reportId}/contribution-link`)).data;
}
