import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { showToast, type ToastInput } from '@/store/slices/toast';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { BottomSheet } from './BottomSheet';

function renderToast(toast: ToastInput, element = <></>) {
  const { store } = renderWithProviders(element);
  act(() => void store.dispatch(showToast(toast)));
}

afterEach(() => jest.useRealTimers());

it('announces the message to screen readers', () => {
  renderToast({ message: 'Saved.' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved.');
});

it('dismisses the toast after its timeout', () => {
  jest.useFakeTimers();
  renderToast({ message: 'Saved.' });

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved.')).toBeNull();
});

it('runs the action and dismisses the toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted.', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted.')).toBeNull();
});

it('shows the toast once, above an open sheet', () => {
  renderToast(
    { message: 'Link copied.' },
    <BottomSheet isVisible title="Share" onClose={jest.fn()}>
      {null}
    </BottomSheet>,
  );

  expect(screen.getAllByText('Link copied.')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Link copied.')).toBeOnTheScreen();
});
