// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  AccountDeletion: { password: { minLength: 1, maxLength: 72 } },
  PasswordChange: {
    currentPassword: { minLength: 1, maxLength: 72 },
    newPassword: { minLength: 8, maxLength: 72 },
  },
  QuizAttemptCreate: { answers: { minItems: 10, maxItems: 10, items: { minimum: 0, maximum: 3 } } },
  ResetCheck: { email: { maxLength: 254 }, code: { minLength: 8, maxLength: 8 } },
  ResetConfirmation: {
    email: { maxLength: 254 },
    code: { minLength: 8, maxLength: 8 },
    password: { minLength: 8, maxLength: 72 },
  },
  ResetRequest: { email: { maxLength: 254 } },
  SignInRequest: { email: { maxLength: 254 }, password: { minLength: 1, maxLength: 72 } },
  SignUpRequest: {
    email: { maxLength: 254 },
    password: { minLength: 8, maxLength: 72 },
    displayName: { minLength: 1, maxLength: 60 },
  },
  UserUpdate: { displayName: { minLength: 1, maxLength: 60 } },
  VerifyConfirmation: { code: { minLength: 8, maxLength: 8 } },
} as const;
