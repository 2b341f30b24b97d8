import { buildReport } from '@/testing/factories';
import { rejectWithNetworkError } from '@/testing/httpResponses';
import { createSyncedDevice } from '@/testing/StubApi';

import { createShareLink } from './links';

it('sends the queue before the request for a link', async () => {
  const report = buildReport();
  const { api, device } = await createSyncedDevice({ reports: [report] });
  api.handler = rejectWithNetworkError;
  await device.enqueueMutations({ type: 'report/complete', reportId: report.id });
  api.handler = () => ({ status: 200, data: report });
  api.requests.length = 0;

  await device.store.dispatch(createShareLink(report.id));

  expect(api.requests.map(({ url }) => url)).toEqual([
    `/reports/${report.id}/complete`,
    `/reports/${report.id}/share-link`,
  ]);
});
