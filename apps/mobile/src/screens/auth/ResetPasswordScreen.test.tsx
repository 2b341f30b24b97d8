import { fireEvent, screen } from '@testing-library/react-native';

import { createTestStore } from '@/testing/createTestStore';
import { buildErrorResponse, settleResponse, type StubResponse } from '@/testing/httpResponses';
import { renderScreen } from '@/testing/renderWithProviders';

import { ResetPasswordScreen } from './ResetPasswordScreen';

async function submitAllSteps(confirmResponse: StubResponse) {
  const store = createTestStore({
    user: null,
    adapter: (config) =>
      settleResponse(
        config,
        config.url === '/auth/reset-confirm' ? confirmResponse : { status: 204 },
      ),
  });
  renderScreen('ResetPassword', ResetPasswordScreen, {
    store,
    params: { email: 'maya@example.com' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('8-digit code'), '01234567');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('New password'), 'password123');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

it('returns to step 1 with the address when the code expires during step 3', async () => {
  await submitAllSteps(buildErrorResponse(400, 'invalid_code'));

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
});

it('stays on step 3 when the password is refused', async () => {
  await submitAllSteps(buildErrorResponse(422, 'password_too_common'));

  expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('password123');
});
