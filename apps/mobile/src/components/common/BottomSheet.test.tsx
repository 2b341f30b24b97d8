import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Modal, TextInput } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { BottomSheet } from './BottomSheet';

function renderSheet() {
  const onClose = jest.fn();
  renderWithProviders(
    <BottomSheet isVisible title="Your name" onClose={onClose}>
      <TextField label="Name" autoFocus />
    </BottomSheet>,
  );
  return { onClose, modal: screen.UNSAFE_getByType(Modal) };
}

beforeEach(() => jest.clearAllMocks());

it('focuses its autoFocus field only after the native window is shown', async () => {
  const focusSpy = jest.spyOn(TextInput.prototype, 'focus');
  const { modal } = renderSheet();
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(focusSpy).not.toHaveBeenCalled();

  fireEvent(modal, 'show');

  await waitFor(() => expect(focusSpy).toHaveBeenCalledTimes(1));
});

it('dismisses the keyboard of the screen behind it', () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  renderSheet();

  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

it('closes on the Android back button', () => {
  const { modal, onClose } = renderSheet();

  fireEvent(modal, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
