import { act } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';
import { enterText } from '@/testing/userActions';

import { SearchField } from './SearchField';

jest.useFakeTimers();

it('searches once for keys that follow each other quickly', async () => {
  const onSearch = jest.fn();
  renderWithProviders(<SearchField label="Search" onSearch={onSearch} />);

  await enterText('Search', 'c');
  await enterText('Search', 'cl');
  act(() => jest.runOnlyPendingTimers());

  expect(onSearch.mock.calls).toEqual([['cl']]);
});

it('does not search after it is closed', async () => {
  const onSearch = jest.fn();
  const { unmount } = renderWithProviders(<SearchField label="Search" onSearch={onSearch} />);

  await enterText('Search', 'c');
  unmount();
  act(() => jest.runOnlyPendingTimers());

  expect(onSearch).not.toHaveBeenCalled();
});
