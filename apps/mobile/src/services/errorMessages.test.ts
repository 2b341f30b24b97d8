import { ApiError, type ApiErrorCode } from './apiError';
import { getErrorMessage } from './errorMessages';

it('rounds the wait of a rate limit up to minutes', () => {
  const error = new ApiError('rate_limited', 'limit=5 was reached', 429, 61_000);

  expect(getErrorMessage(error)).toBe('Too many attempts. Try again in 2 minutes.');
});

it.each([
  ['a code from a newer server', new ApiError('new_code' as ApiErrorCode, 'technical detail', 409)],
  ['an error that is not from the API', new TypeError('technical detail')],
])('shows no technical detail for %s', (_, error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
