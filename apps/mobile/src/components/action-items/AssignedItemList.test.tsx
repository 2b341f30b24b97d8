import { createTestStore } from '@/testing/createTestStore';
import { buildAssignedItem } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { pressButton } from '@/testing/userActions';

import { AssignedItemList } from './AssignedItemList';
import { StatusBadge } from './StatusBadge';

jest.mock('./StatusBadge', () => ({ StatusBadge: jest.fn(() => null) }));
jest.useFakeTimers();

it('renders only the card whose work was finished', async () => {
  const assignedItems = [
    buildAssignedItem({ title: 'First', status: 'in_progress' }),
    buildAssignedItem({ title: 'Second', status: 'todo' }),
  ];
  const store = createTestStore({ assignedItems });
  renderWithProviders(<AssignedItemList email="sara@example.com" />, { store });
  jest.mocked(StatusBadge).mockClear();

  await pressButton('Work finished: First');

  expect(jest.mocked(StatusBadge).mock.calls.map(([{ status }]) => status)).toEqual([
    'in_progress',
  ]);
});
