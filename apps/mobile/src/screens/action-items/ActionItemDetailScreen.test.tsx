import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { selectActionItemById } from '@/store/selectors/entities';
import { selectPendingCount } from '@/store/selectors/sync';
import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem, buildAssignment } from '@/testing/factories';
import { renderScreen } from '@/testing/renderWithProviders';
import { enterText, pressButton } from '@/testing/userActions';
import type { ActionItem } from '@/types/api';

import { ActionItemDetailScreen } from './ActionItemDetailScreen';

function renderDetail(overrides: Partial<ActionItem> = {}) {
  const item = buildActionItem(overrides);
  const store = createTestStore({ actionItems: [item] });
  const params = { actionItemId: item.id };
  renderScreen('ActionItemDetail', ActionItemDetailScreen, { store, params });
  return { store, getItem: () => selectActionItemById(store.getState(), item.id) };
}

afterEach(() => jest.useRealTimers());

it('offers the move to In Progress only after the acknowledgement', async () => {
  renderDetail();
  expect(screen.queryByRole('button', { name: 'Move to In Progress' })).toBeNull();

  await pressButton('Mark acknowledged');

  expect(await screen.findByRole('button', { name: 'Move to In Progress' })).toBeOnTheScreen();
});

it('disables the next step briefly, so that a double tap takes one step', async () => {
  jest.useFakeTimers();
  renderDetail({ acknowledged: true });

  await pressButton('Move to In Progress');

  expect(await screen.findByRole('button', { name: 'Move to In Review' })).toBeDisabled();
});

it('enqueues one move when a second tap arrives before the first is stored', async () => {
  jest.useFakeTimers();
  const { store } = renderDetail({ acknowledged: true });

  fireEvent.press(screen.getByRole('button', { name: 'Move to In Progress' }));
  await pressButton('Move to In Progress');

  await screen.findByRole('button', { name: 'Move to In Review' });
  expect(selectPendingCount(store.getState())).toBe(1);
});

it('disables the next step briefly after a send back, whose button covered it', async () => {
  jest.useFakeTimers();
  renderDetail({ status: 'in_review' });
  await pressButton('Send back');
  await enterText('What needs to change?', 'Bin 14');

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Send back' }).at(-1)!);

  expect(await screen.findByRole('button', { name: 'Move to In Review' })).toBeDisabled();
});

it('points out an assignee’s confirmation without acknowledging the item', () => {
  const assignment = buildAssignment({ name: 'Sara', receiptConfirmedAt: '2027-01-05T08:00:00Z' });
  renderDetail({ assignments: [assignment] });

  expect(screen.getByText('Sara has it. Mark it acknowledged to start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark acknowledged' })).toBeEnabled();
});

it('adds a comment and clears the field', async () => {
  const { getItem } = renderDetail();
  await enterText('Comment', ' Parts arrive Friday. ');

  await pressButton('Add comment');

  await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue(''));
  expect(getItem()?.comments).toMatchObject([{ text: 'Parts arrive Friday.' }]);
});

it('refuses a blank comment', async () => {
  const { getItem } = renderDetail();
  await enterText('Comment', '  ');

  await pressButton('Add comment');

  expect(await screen.findByText('Write a comment first.')).toBeOnTheScreen();
  expect(getItem()?.comments).toEqual([]);
});

it('requeues a failed email', async () => {
  const assignment = buildAssignment({ lastEmailStatus: 'failed', failedEmailJobId: 'job-1' });
  renderDetail({ id: assignment.actionItemId, assignments: [assignment] });

  await pressButton(/^Email not delivered – resend/);

  expect(await screen.findByText('Sending email…')).toBeOnTheScreen();
});

it('replaces the reminder button with the time of the next reminder', async () => {
  renderDetail();

  await pressButton('Send reminder');

  expect(await screen.findByText(/^You can send another reminder/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send reminder' })).toBeNull();
});

it('restores a deleted item with Undo', async () => {
  const { getItem } = renderDetail();
  await pressButton('Delete');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
  await screen.findByText('Action item deleted');
  expect(getItem()).toBeUndefined();

  await pressButton('Undo');

  await waitFor(() => expect(getItem()?.deletedAt).toBeNull());
});
