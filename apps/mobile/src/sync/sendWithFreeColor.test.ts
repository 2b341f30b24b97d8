import { FULL_PALETTE } from '@/domain/colors';
import { signOut } from '@/store/thunks/session';
import { buildParticipant, buildReport } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/httpResponses';
import { createSyncedDevice, type StubApi } from '@/testing/StubApi';

import type { MutationInput } from './mutations';

const COLORS = FULL_PALETTE.map(({ hex }) => hex);
const COLOR_TAKEN = buildErrorResponse(409, 'color_taken');
const report = buildReport({ participants: [buildParticipant({ color: COLORS[0] })] });

function buildParticipantInput(name: string, colorIndex: number): MutationInput {
  const ids = { reportId: report.id, participantId: `id of ${name}` };
  return { type: 'participant/create', ...ids, name, color: COLORS[colorIndex]! };
}

function getSentColorIndexes(api: StubApi) {
  return api.queuedWrites.map(({ data }) => COLORS.indexOf(JSON.parse(data).color));
}

it('replaces a taken color with one that no stored or queued participant has', async () => {
  const { api, device } = await createSyncedDevice({ reports: [report] });
  const takenColors = [COLORS[1], COLORS[3]];
  api.handler = ({ data }) =>
    takenColors.includes(JSON.parse(data).color) ? COLOR_TAKEN : undefined;

  await device.enqueueMutations(buildParticipantInput('Ben', 1), buildParticipantInput('Cho', 2));

  expect(getSentColorIndexes(api)).toEqual([1, 3, 4, 2]);
  expect(device.state.unsavedChanges).toEqual([]);
});

it('keeps the name in Unsaved changes when every color is taken', async () => {
  const { api, device } = await createSyncedDevice({ reports: [report] });
  api.answerWrites(COLOR_TAKEN);

  await device.enqueueMutations(buildParticipantInput('Ben', 1));

  expect(device.state.unsavedChanges).toMatchObject([{ text: 'Ben', errorCode: 'color_taken' }]);
});

it('tries no other color after a sign-out', async () => {
  const { api, device } = await createSyncedDevice({ reports: [report] });
  api.handler = async ({ url }) => {
    if (!url?.endsWith('/participants')) return undefined;
    await device.store.dispatch(signOut());
    return COLOR_TAKEN;
  };

  await device.enqueueMutations(buildParticipantInput('Ben', 1));

  expect(getSentColorIndexes(api)).toEqual([1]);
});
