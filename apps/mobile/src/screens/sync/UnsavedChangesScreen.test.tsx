import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildActionItem } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/httpResponses';
import { renderScreen } from '@/testing/renderWithProviders';
import { createSyncedDevice } from '@/testing/StubApi';

import { UnsavedChangesScreen } from './UnsavedChangesScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const item = buildActionItem({ title: 'Label the bins' });

async function renderWithComments(
  texts: string[],
  response = buildErrorResponse(404, 'not_found'),
) {
  const { api, device } = await createSyncedDevice({ actionItems: [item] });
  api.answerWrites(response);
  for (const text of texts) {
    const target = { actionItemId: item.id, commentId: text };
    await device.enqueueMutations({ type: 'actionItem/comment', ...target, text });
  }
  // Enough attempts for a server error to block the queue.
  for (let attempt = 0; attempt < 10; attempt++) await device.worker.synchronize();
  renderScreen('UnsavedChanges', UnsavedChangesScreen, { store: device.store });
  // FlashList finishes loading in the frame after it mounts.
  await act(() => new Promise(requestAnimationFrame));
  return device;
}

it('shows the text, its subject and the reason', async () => {
  await renderWithComments(['Bins 14 and 15 are missing']);

  expect(screen.getByText('Bins 14 and 15 are missing')).toBeOnTheScreen();
  expect(screen.getByText('Label the bins')).toBeOnTheScreen();
  expect(screen.getByText('It was deleted on another device.')).toBeOnTheScreen();
});

it('copies all texts in entry order', async () => {
  await renderWithComments(['First', 'Second']);

  fireEvent.press(screen.getByRole('button', { name: 'Copy all' }));

  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenLastCalledWith('First\n\nSecond');
});

it('discards a change for good, but only after a confirmation', async () => {
  const device = await renderWithComments(['First']);

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(device.state.unsavedChanges).toHaveLength(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);

  expect(await screen.findByText('No unsaved changes')).toBeOnTheScreen();
  expect((await device.storage.getAllKeys()).join()).not.toContain('unsavedChanges');
});

it('skips a change that blocks the queue and keeps its text', async () => {
  await renderWithComments(['First'], buildErrorResponse(500, 'internal_error'));
  expect(screen.getByText('Not syncing')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Skip' }));

  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Not syncing')).toBeNull();
});
