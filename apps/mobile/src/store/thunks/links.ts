import type { HttpClient } from '@/services/httpClient';
import * as linkService from '@/services/links';
import type { Report } from '@/types/api';

import type { AppThunk } from '../types';
import { requireEngine } from './engine';

type LinkRequest = (client: HttpClient, reportId: string) => Promise<Report>;

function createLinkThunk(request: LinkRequest): (reportId: string) => AppThunk<Promise<Report>> {
  return (reportId) => async (_dispatch, _getState, context) => {
    const { worker } = requireEngine(context);
    // The report itself, or its latest ideas, may still be queued.
    await worker.pushQueue();
    const { report } = await worker.runRequest(async (client) => ({
      report: await request(client, reportId),
    }));
    return report;
  };
}

export const createShareLink = createLinkThunk(linkService.createShareLink);
export const revokeShareLink = createLinkThunk(linkService.revokeShareLink);
export const createContributionLink = createLinkThunk(linkService.createContributionLink);
export const revokeContributionLink = createLinkThunk(linkService.revokeContributionLink);
