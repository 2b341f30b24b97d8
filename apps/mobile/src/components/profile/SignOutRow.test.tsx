import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/httpResponses';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createSyncedDevice } from '@/testing/StubApi';
import { pressButton } from '@/testing/userActions';

import { SignOutRow } from './SignOutRow';

it('counts a mutation that blocks the queue once', async () => {
  const { api, device } = await createSyncedDevice({});
  api.answerWrites(buildErrorResponse(500, 'internal_error'));
  await device.enqueueMutations({ type: 'account/update', changes: { displayName: 'Maya' } });
  for (let attempt = 0; attempt < 10; attempt++) await device.worker.synchronize();
  renderWithProviders(<SignOutRow />, { store: device.store });

  await pressButton(/Sign out/);

  expect(screen.getByText(/^1 unsent change will be lost/)).toBeOnTheScreen();
});
