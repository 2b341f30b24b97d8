import type { TextFieldProps } from '@/components/forms/TextField';
import { CODE_LENGTH } from '@/domain/accountSchemas';
import { LIMITS } from '@/types/limits.generated';

const { password, displayName } = LIMITS.SignUpRequest;

export const NAME_FIELD = {
  label: 'Your name',
  icon: 'person-outline',
  hint: 'People see it in the emails you send them.',
  characterLimit: displayName.maxLength,
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
} satisfies TextFieldProps;

export const EMAIL_FIELD = {
  label: 'Email',
  icon: 'mail-outline',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  // iOS pairs a saved password only with a field of this type.
  textContentType: 'username',
  autoCorrect: false,
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD = {
  label: 'Password',
  icon: 'lock-closed-outline',
  isPassword: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD = {
  label: 'New password',
  icon: 'lock-closed-outline',
  hint: `At least ${password.minLength} characters. Try three random words.`,
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${password.minLength}; maxlength: ${password.maxLength};`,
} satisfies TextFieldProps;

export const CODE_FIELD = {
  label: `${CODE_LENGTH}-digit code`,
  icon: 'keypad-outline',
  hint: 'It works for 10 minutes. Can’t find it? Check your spam folder.',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies TextFieldProps;

/** Keeps the keyboard open while the return key moves the focus. */
export const NEXT_KEY = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
