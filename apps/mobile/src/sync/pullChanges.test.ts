import { selectActionItems, selectReports } from '@/store/selectors/entities';
import { selectLoadStatus } from '@/store/selectors/sync';
import { buildActionItem, buildIdea, buildParticipant, buildReport } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/httpResponses';
import { createSyncedDevice, StubApi } from '@/testing/StubApi';
import { TestDevice } from '@/testing/TestDevice';

const getIds = (entities: { id: string }[]) => entities.map(({ id }) => id);

it('keeps a report made offline visible through an empty pull, then uploads it', async () => {
  const { api, device } = await createSyncedDevice();
  const { id: reportId, title, problem, sessionDate, facilitatorName, sections } = buildReport();
  const fields = { reportId, title, problem, sessionDate, facilitatorName, sections };
  api.answerWrites(buildErrorResponse(500, 'internal_error'));

  await device.enqueueMutations({ type: 'report/create', ...fields });
  expect(api.requests).toContainEqual(expect.objectContaining({ method: 'get', url: '/reports' }));
  expect(getIds(selectReports(device.state))).toEqual([reportId]);
  api.handler = null;
  await device.worker.synchronize();

  expect(getIds(device.state.data.snapshot.reports)).toEqual([reportId]);
});

it('does not advance the cursors while a mutation is queued', async () => {
  const { api, device } = await createSyncedDevice();
  const page = { status: 200, data: { items: [], revision: 8, nextPageToken: null } };
  api.handler = ({ method, url }) => {
    if (method !== 'get') return buildErrorResponse(500, 'internal_error');
    return url === '/reports' ? page : undefined;
  };

  await device.enqueueMutations({ type: 'account/update', changes: { displayName: 'Mei' } });

  expect(api.requests).toContainEqual(expect.objectContaining({ url: '/reports' }));
  expect(device.state.data.cursors?.reports).toBe(7);
});

it('follows page tokens and keeps the later version of an entity that is on two pages', async () => {
  const { api, device } = await createSyncedDevice();
  const [first, second] = [buildActionItem(), buildActionItem()];
  api.handler = ({ url, params }) => {
    if (url !== '/action-items') return undefined;
    const data = params.pageToken
      ? { items: [second, { ...first, title: 'Renamed' }], revision: 9, nextPageToken: null }
      : { items: [first], revision: 8, nextPageToken: 'next' };
    return { status: 200, data };
  };

  await device.worker.synchronize();

  expect(selectActionItems(device.state)).toEqual([{ ...first, title: 'Renamed' }, second]);
  expect(device.state.data.cursors?.actionItems).toBe(9);
});

it('reloads after an expired cursor and drops purged entities from storage too', async () => {
  const [keptItem, purgedItem] = [buildActionItem(), buildActionItem()];
  const { api, device } = await createSyncedDevice({ actionItems: [keptItem, purgedItem] });
  api.actionItems = [keptItem];
  api.handler = ({ params }) =>
    params?.sinceRevision > 0 ? buildErrorResponse(410, 'cursor_expired') : undefined;

  await device.worker.synchronize();
  await device.launch();

  expect(selectActionItems(device.state)).toEqual([keptItem]);
});

it('drops an entity from the device 30 days after its deletion', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-30T12:00:00Z') });
  const deletedAt = '2027-01-01T12:00:00Z';
  const { api, device } = await createSyncedDevice({
    reports: [buildReport({ deletedAt })],
    actionItems: [buildActionItem({ deletedAt })],
  });
  expect(device.state.data.snapshot).toMatchObject({ reports: [{}], actionItems: [{}] });
  api.reports = [];
  api.actionItems = [];
  jest.setSystemTime(new Date('2027-01-31T12:00:00Z'));

  await device.worker.synchronize();
  await device.launch();

  expect(device.state.data.snapshot).toMatchObject({ reports: [], actionItems: [] });
});

it('orders ideas with equal positions by id', async () => {
  const ideas = ['c', 'a', 'b'].map((id) => buildIdea({ id, position: 1 }));

  const { device } = await createSyncedDevice({ reports: [buildReport({ ideas })] });

  expect(getIds(selectReports(device.state)[0]!.ideas)).toEqual(['a', 'b', 'c']);
});

it('changes neither the view nor storage when nothing changed on the server', async () => {
  const report = buildReport({ participants: [buildParticipant()], ideas: [buildIdea()] });
  const { device } = await createSyncedDevice({
    reports: [report],
    actionItems: [buildActionItem()],
  });
  const { view } = device.state.data;
  const multiSet = jest.spyOn(device.storage, 'multiSet');

  await device.worker.synchronize();

  expect(device.state.data.view).toBe(view);
  expect(multiSet).not.toHaveBeenCalled();
});

it('does not ask for assigned items while the address is unverified', async () => {
  const { api, device } = await createSyncedDevice();

  await device.worker.synchronize();

  expect(api.requests.map(({ url }) => url)).not.toContain('/action-items/assigned');
});

describe('the first pull', () => {
  const report = buildReport();

  /** Signs in to an API that answers `slowUrl` after a second, and fails on `failingUrl`. */
  async function startFirstPull(slowUrl: string, failingUrl?: string) {
    jest.useFakeTimers();
    const api = Object.assign(new StubApi(), { reports: [report] });
    api.handler = async ({ url }) => {
      if (url === slowUrl) await new Promise((resolve) => setTimeout(resolve, 1_000));
      return url === failingUrl ? buildErrorResponse(500, 'internal_error') : undefined;
    };
    const device = new TestDevice({ adapter: api.adapter });
    await device.signIn({ email: api.user.email, password: 'password' });
    void device.worker.synchronize();
    await jest.advanceTimersByTimeAsync(0);
    return device;
  }

  it('shows the reports while the board is still loading', async () => {
    const device = await startFirstPull('/action-items');

    expect(selectReports(device.state)).toEqual([report]);
    expect(selectLoadStatus(device.state)).toBe('loading');
  });

  it('ignores reports that arrive after it has failed', async () => {
    const device = await startFirstPull('/reports', '/action-items');

    await jest.advanceTimersByTimeAsync(1_000);

    expect(selectReports(device.state)).toEqual([]);
    expect(selectLoadStatus(device.state)).toBe('failed');
  });
});
