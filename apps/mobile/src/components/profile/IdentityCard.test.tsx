import { fireEvent, screen } from '@testing-library/react-native';

import { selectPendingCount } from '@/store/selectors/sync';
import { buildUser } from '@/testing/factories';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { IdentityCard } from './IdentityCard';

function typeName(name: string) {
  const { store } = renderWithProviders(<IdentityCard user={buildUser()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Edit name' }));
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  return store;
}

it('enqueues nothing for a blank name', async () => {
  const store = typeName('  ');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(selectPendingCount(store.getState())).toBe(0);
});

it('keeps the typed name when the sheet is closed and opened again', async () => {
  typeName('Maya O');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(screen.getByRole('button', { name: 'Edit name' }));

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Maya O');
});
