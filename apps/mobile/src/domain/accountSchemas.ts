import * as v from 'valibot';

import { LIMITS } from '@/types/limits.generated';

import { createTextSchema, emailSchema } from './fieldSchemas';

const { password, displayName } = LIMITS.SignUpRequest;

export const CODE_LENGTH = LIMITS.VerifyConfirmation.code.maxLength;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFC')).length;
}

const passwordSchema = v.pipe(
  v.string(),
  v.check(
    (text) => countUtf8Bytes(text) <= password.maxLength,
    `That’s too long. Use up to ${password.maxLength} characters, or fewer with accents, emoji or other alphabets.`,
  ),
);

const currentPasswordSchema = v.pipe(passwordSchema, v.nonEmpty('Enter your password.'));

const newPasswordSchema = v.pipe(
  passwordSchema,
  v.check(
    (text) => Array.from(text).length >= password.minLength,
    `Use at least ${password.minLength} characters.`,
  ),
);

const displayNameSchema = createTextSchema({
  maxLength: displayName.maxLength,
  requiredMessage: 'Enter your name.',
});

const codeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.normalize('NFKC').replace(/\D/g, '')),
  v.length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`),
);

export const signInFormSchema = v.object({ email: emailSchema, password: currentPasswordSchema });
export const signUpFormSchema = v.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const emailFormSchema = v.object({ email: emailSchema });
export const codeFormSchema = v.object({ code: codeSchema });
export const newPasswordFormSchema = v.object({ password: newPasswordSchema });
export const passwordChangeFormSchema = v.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionFormSchema = v.object({ password: currentPasswordSchema });
export const displayNameFormSchema = v.object({ displayName: displayNameSchema });
