import { z } from 'zod';

import { LIMITS } from '@/types/limits.generated';

import { createTextSchema, emailSchema } from './fieldSchemas';

const { password, displayName } = LIMITS.SignUpRequest;

export const CODE_LENGTH = LIMITS.VerifyConfirmation.code.maxLength;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text.normalize('NFC')).length;
}

const passwordSchema = z
  .string()
  .refine(
    (text) => countUtf8Bytes(text) <= password.maxLength,
    `That’s too long. Use up to ${password.maxLength} characters, or fewer with accents, emoji or other alphabets.`,
  );

const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');

const newPasswordSchema = passwordSchema.refine(
  (text) => Array.from(text).length >= password.minLength,
  `Use at least ${password.minLength} characters.`,
);

const displayNameSchema = createTextSchema({
  maxLength: displayName.maxLength,
  requiredMessage: 'Enter your name.',
});

const codeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/\D/g, ''))
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`);

export const signInFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const emailFormSchema = z.object({ email: emailSchema });
export const codeFormSchema = z.object({ code: codeSchema });
export const newPasswordFormSchema = z.object({ password: newPasswordSchema });
export const passwordChangeFormSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export const accountDeletionFormSchema = z.object({ password: currentPasswordSchema });
export const displayNameFormSchema = z.object({ displayName: displayNameSchema });
