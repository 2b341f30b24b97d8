import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEventAsync, screen } from '@testing-library/react-native';

import type { HomeTabParamList } from '@/navigation/routes';
import { selectActionItems } from '@/store/selectors/entities';
import { createTestStore, type TestStoreOptions } from '@/testing/createTestStore';
import { buildActionItem, buildAssignedItem, buildAssignment } from '@/testing/factories';
import { mockScrollViewTag } from '@/testing/mockScrollViewTag';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { enterText, pressButton } from '@/testing/userActions';

import { BoardScreen } from './BoardScreen';

const Tab = createBottomTabNavigator<HomeTabParamList>();
const TIMESTAMP = '2027-01-05T09:00:00Z';

jest.useFakeTimers();
beforeEach(mockScrollViewTag);

async function renderBoard(data: TestStoreOptions, reportId?: string) {
  const store = createTestStore(data);
  renderWithProviders(
    <Tab.Navigator screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Board" component={BoardScreen} initialParams={{ reportId }} />
    </Tab.Navigator>,
    { store },
  );
  await screen.findByLabelText('New action item');
  return () => selectActionItems(store.getState());
}

function getCard(title: string) {
  return screen.getByLabelText(new RegExp(`^${title},`));
}

function performAction(title: string, actionName: string) {
  return fireEventAsync(getCard(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('shows the empty state without action items', async () => {
  await renderBoard({});

  expect(screen.getByText('No action items yet')).toBeOnTheScreen();
});

it('counts only the assigned items that still wait for work', async () => {
  await renderBoard({
    assignedItems: [
      buildAssignedItem(),
      buildAssignedItem({ workFinishedAt: TIMESTAMP }),
      buildAssignedItem({ status: 'done' }),
    ],
  });

  expect(screen.getByRole('button', { name: 'Assigned to me · 1' })).toBeOnTheScreen();
});

it('shows all items when the filtered report no longer exists', async () => {
  await renderBoard({ actionItems: [buildActionItem({ title: 'First' })] }, 'deleted-report');

  expect(getCard('First')).toBeOnTheScreen();
});

it('offers to show all items when a search matches none', async () => {
  await renderBoard({ actionItems: [buildActionItem({ title: 'First' })] });

  await pressButton('Search');
  await enterText('Search action items', 'clamps');
  await screen.findByText('No action items match');
  await pressButton('Show all items');

  expect(getCard('First')).toBeOnTheScreen();
});

it('marks an item acknowledged from its card after the assignee confirms receipt', async () => {
  const assignments = [buildAssignment({ name: 'Sara', receiptConfirmedAt: TIMESTAMP })];
  const getItems = await renderBoard({ actionItems: [buildActionItem({ assignments })] });
  expect(screen.getByText('“I’ve got it” from Sara')).toBeOnTheScreen();

  await pressButton('Mark acknowledged');

  expect(getItems()).toMatchObject([{ acknowledged: true, status: 'todo' }]);
});

describe('accessibility actions', () => {
  it('offers only the allowed moves', async () => {
    await renderBoard({
      actionItems: ['First', 'Second'].map((title) =>
        buildActionItem({ title, status: 'in_review' }),
      ),
    });

    expect(getCard('First')).toHaveProp('accessibilityActions', [
      { name: 'in_progress', label: 'Send back' },
      { name: 'done', label: 'Move to Done' },
      { name: 'down', label: 'Move down' },
    ]);
  });

  it('reorders a card', async () => {
    const getItems = await renderBoard({
      actionItems: ['First', 'Second', 'Third'].map((title) => buildActionItem({ title })),
    });

    await performAction('First', 'down');

    expect(getItems().map((item) => item.title)).toEqual(['Second', 'First', 'Third']);
  });

  it('leaves the card in In Review when Move to Done is cancelled', async () => {
    const getItems = await renderBoard({
      actionItems: [buildActionItem({ title: 'First', status: 'in_review' })],
    });

    await performAction('First', 'done');
    await pressButton('Cancel');

    expect(getItems()).toMatchObject([{ status: 'in_review' }]);
  });

  it('keeps a send back comment when the sheet is closed and opened again', async () => {
    await renderBoard({ actionItems: [buildActionItem({ title: 'First', status: 'in_review' })] });

    await performAction('First', 'in_progress');
    await enterText('What needs to change?', 'Bin 14');
    await pressButton('Close');
    await performAction('First', 'in_progress');

    expect(screen.getByLabelText('What needs to change?')).toHaveDisplayValue('Bin 14');
  });
});

it.each([
  ['counts the items once they have loaded', true, 'All reports, 0 items'],
  ['shows no count before the items have loaded', false, 'All reports'],
])('the report filter %s', async (_, isLoaded, expectedName) => {
  await renderBoard({ isLoaded });

  await pressButton('Filter: All reports');

  expect(screen.getByRole('radio')).toHaveAccessibleName(expectedName);
});
