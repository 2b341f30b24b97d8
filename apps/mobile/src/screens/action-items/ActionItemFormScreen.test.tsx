import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { RootStackParamList } from '@/navigation/routes';
import { selectActionItems } from '@/store/selectors/entities';
import { selectPendingCount } from '@/store/selectors/sync';
import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem, buildAssignment } from '@/testing/factories';
import { MemoryStorage } from '@/testing/MemoryStorage';
import { renderScreen } from '@/testing/renderWithProviders';
import { enterText, pressButton } from '@/testing/userActions';

import { ActionItemFormScreen } from './ActionItemFormScreen';

function renderForm(store = createTestStore(), params?: RootStackParamList['ActionItemForm']) {
  return renderScreen('ActionItemForm', ActionItemFormScreen, { store, params });
}

async function waitUntilClosed() {
  await waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());
  // The navigator's effects after the removal set state, and run later than the removal itself.
  await act(async () => {});
}

it('shows an error under each missing field and saves nothing', async () => {
  const { store } = renderForm();

  await pressButton('Save');

  expect(await screen.findByText('Say what needs to be done.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one email address.')).toBeOnTheScreen();
  expect(selectActionItems(store.getState())).toEqual([]);
});

it('saves an address that is typed but not yet a chip', async () => {
  const { store } = renderForm();
  await enterText('Title', ' Label  the bins ');
  await enterText('Assignees', 'QA@example.com');

  await pressButton('Save');

  await waitUntilClosed();
  expect(selectActionItems(store.getState())).toMatchObject([
    { title: 'Label the bins', status: 'todo', assignments: [{ email: 'qa@example.com' }] },
  ]);
  expect(store.getState().drafts).toEqual({});
});

it('creates one item when Save is pressed twice', async () => {
  const { store } = renderForm(createTestStore(), { title: 'Label the bins' });
  await enterText('Assignees', 'qa@example.com');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  await fireEventAsync.press(saveButton);

  await waitUntilClosed();
  expect(selectPendingCount(store.getState())).toBe(1);
});

it('puts an idea that exceeds the title limit whole into the description', () => {
  const ideaText = 'Label every bin. '.repeat(10).trim();

  renderForm(createTestStore(), { title: ideaText });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(/^Label every bin.*…$/);
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(ideaText);
});

it('drops a comma that is typed after an address became a chip', async () => {
  renderForm();
  await enterText('Assignees', 'Jo Park <jo@example.com>');

  await enterText('Assignees', ',');

  expect(screen.getByLabelText('Assignees')).toHaveDisplayValue('');
});

it('suggests an earlier assignee with their name', async () => {
  const assignments = [buildAssignment({ email: 'sn@example.com', name: 'Sara Novak' })];
  renderForm(createTestStore({ actionItems: [buildActionItem({ assignments })] }));

  await enterText('Assignees', 'sar');
  await pressButton('Assign to Sara Novak');

  expect(screen.getByRole('button', { name: 'Remove sn@example.com' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Assignees')).toHaveDisplayValue('');
});

it('restores typed text when the form mounts again', async () => {
  const { store } = renderForm();
  await enterText('Title', 'Label the b');
  await enterText('Assignees', 'qa@example.com,');
  screen.unmount();

  renderForm(store);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Label the b');
  expect(screen.getByRole('button', { name: 'Remove qa@example.com' })).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  const { store } = renderForm();
  await enterText('Title', 'Label the b');

  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Label the b');
  await pressButton('Back');
  await pressButton('Discard');

  await waitUntilClosed();
  expect(store.getState().drafts).toEqual({});
});

it('keeps the form open with its text when storage fails', async () => {
  const storage = new MemoryStorage();
  renderForm(createTestStore({ storage }), { title: 'Label the bins' });
  await enterText('Assignees', 'qa@example.com');
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('disk full'));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Assignees')).toHaveDisplayValue('qa@example.com');
});

it('enqueues only the changed fields of an existing item', async () => {
  const item = buildActionItem();
  const { store } = renderForm(createTestStore({ actionItems: [item] }), { actionItemId: item.id });
  await enterText('Description', 'Start with aisle 4.');

  await pressButton('Save');

  await waitUntilClosed();
  expect(store.getState().data.mutations).toEqual([
    expect.objectContaining({ changes: { description: 'Start with aisle 4.' } }),
  ]);
});
