import { millisecondsInMinute } from 'date-fns/constants';

import { formatCount } from '@/domain/text';
import { LIMITS } from '@/types/limits.generated';

import { ApiError, type ApiErrorCode } from './apiError';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  network_error: 'You’re offline. Check your connection and try again.',
  validation_failed: 'Some of the details weren’t accepted. Check them and try again.',
  not_found: 'It no longer exists.',
  method_not_allowed: 'This version of Teian is out of date. Please update the app.',
  body_too_large: 'That is too much text to send at once.',
  rate_limited: 'Too many attempts. Try again later.',
  database_unavailable: 'Teian is unavailable right now. Try again in a few minutes.',
  internal_error: 'Something went wrong on our side.',

  invalid_token: 'Your session ended. Sign in again.',
  invalid_credentials: 'That email and password don’t match.',
  wrong_password: 'That password is incorrect.',
  email_taken: 'An account with this email already exists.',
  invalid_code: 'That code is wrong or has expired.',
  password_too_common: 'That password is too easy to guess. Choose another.',
  email_not_verified: 'Verify your email address first.',

  stale_write: 'It was changed more recently on another device.',
  duplicate_id: FALLBACK_MESSAGE,
  cursor_expired: FALLBACK_MESSAGE,

  report_needs_idea: 'A complete report needs at least one idea.',
  report_complete: 'The report is complete, so it no longer collects ideas.',
  participant_limit_reached: `A report can have up to ${LIMITS.Report.participants.maxItems} people.`,
  participant_has_ideas: 'That person still has ideas in the report.',
  color_taken: 'Someone else in the report already has that color.',
  idea_limit_reached: `A report can have up to ${LIMITS.Report.ideas.maxItems} ideas.`,

  invalid_transition: 'It had already moved to another column.',
  not_acknowledged: 'It has to be acknowledged first.',
  comment_required: 'Sending it back needs a comment.',
  reminder_already_sent: 'A reminder already went out in the last 24 hours.',
  nothing_to_remind: 'Nobody is left to remind.',
};

export function getErrorCodeMessage(code: ApiErrorCode): string {
  // A newer server may send a code that this release does not know.
  return ERROR_MESSAGES[code] ?? FALLBACK_MESSAGE;
}

/** Words any thrown value for the user. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return FALLBACK_MESSAGE;
  if (error.code === 'rate_limited' && error.retryAfterMs !== null) {
    const minuteCount = Math.ceil(error.retryAfterMs / millisecondsInMinute);
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return getErrorCodeMessage(error.code);
}
