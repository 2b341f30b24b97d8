import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';

import { ColumnHeader } from '@/components/board/ColumnHeader';
import { STATUSES } from '@/domain/transitions';
import type { HomeTabParamList } from '@/navigation/routes';
import { enqueueMutation } from '@/store/thunks/sync';
import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem } from '@/testing/factories';
import { mockScrollViewTag } from '@/testing/mockScrollViewTag';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { BoardScreen } from './BoardScreen';

jest.mock('@/components/board/ColumnHeader', () => ({ ColumnHeader: jest.fn(() => null) }));

const Tab = createBottomTabNavigator<HomeTabParamList>();

jest.useFakeTimers();
beforeEach(mockScrollViewTag);

it('renders only the column of an edited card', async () => {
  const actionItems = STATUSES.map((status) => buildActionItem({ id: status, status }));
  const { store } = renderWithProviders(
    <Tab.Navigator>
      <Tab.Screen name="Board" component={BoardScreen} />
    </Tab.Navigator>,
    { store: createTestStore({ actionItems }) },
  );
  await screen.findByLabelText('New action item');
  jest.mocked(ColumnHeader).mockClear();

  const changes = { title: 'Renamed' };
  await act(() =>
    store.dispatch(enqueueMutation({ type: 'actionItem/update', actionItemId: 'done', changes })),
  );

  expect(jest.mocked(ColumnHeader).mock.calls.map(([{ status }]) => status)).toEqual(['done']);
});
