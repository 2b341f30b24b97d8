import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('offers a way back after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn((): React.ReactNode => {
    throw new Error('render failed');
  });
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  Content.mockImplementation(() => <Text>Reports</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));

  expect(screen.getByText('Reports')).toBeOnTheScreen();
});
