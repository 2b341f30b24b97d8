import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';

import { createTestStore } from '@/testing/createTestStore';
import {
  buildErrorResponse,
  rejectWithNetworkError,
  settleResponse,
} from '@/testing/httpResponses';
import { renderScreen } from '@/testing/renderWithProviders';

import { SignInScreen } from './SignInScreen';

function submitSignIn(adapter: AxiosAdapter, email = 'maya@example.com') {
  renderScreen('SignIn', SignInScreen, { store: createTestStore({ user: null, adapter }) });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'quiet lantern');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('shows a field error and sends nothing for an invalid address', async () => {
  const adapter = jest.fn();

  submitSignIn(adapter, 'maya@example');

  expect(await screen.findByText(/like name@example.com/)).toBeOnTheScreen();
  expect(adapter).not.toHaveBeenCalled();
});

it('keeps the input after a network error', async () => {
  submitSignIn(rejectWithNetworkError);

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('quiet lantern');
});

it('shows the Retry-After delay of a 429 response', async () => {
  const response = {
    ...buildErrorResponse(429, 'rate_limited'),
    headers: { 'retry-after': '840' },
  };

  submitSignIn((config) => settleResponse(config, response));

  expect(await screen.findByText(/Try again in 14 minutes/)).toBeOnTheScreen();
});

it('ignores the return key while a request is pending', async () => {
  const adapter = jest.fn(() => new Promise<never>(() => undefined));
  submitSignIn(adapter);
  await waitFor(() => expect(adapter).toHaveBeenCalled());

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(adapter).toHaveBeenCalledTimes(1);
});
