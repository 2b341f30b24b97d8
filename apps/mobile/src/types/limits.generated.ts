// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.

export const LIMITS = {
  AccountDeletion: { password: { minLength: 1, maxLength: 72 } },
  ActionItemCreate: {
    title: { minLength: 1, maxLength: 120 },
    description: { maxLength: 2000 },
    assignees: { minItems: 1, maxItems: 10 },
  },
  ActionItemUpdate: {
    title: { minLength: 1, maxLength: 120 },
    description: { maxLength: 2000 },
    assignees: { minItems: 1, maxItems: 10 },
  },
  AssigneeInput: { email: { maxLength: 254 }, name: { maxLength: 60 } },
  CommentCreate: { text: { minLength: 1, maxLength: 1000 } },
  IdeaCreate: {
    text: { minLength: 1, maxLength: 500 },
    sectionLabel: { minLength: 1, maxLength: 40 },
  },
  IdeaUpdate: {
    text: { minLength: 1, maxLength: 500 },
    sectionLabel: { minLength: 1, maxLength: 40 },
  },
  MoveCreate: { comment: { maxLength: 1000 } },
  ParticipantCreate: { name: { minLength: 1, maxLength: 60 } },
  ParticipantUpdate: { name: { minLength: 1, maxLength: 60 } },
  PasswordChange: {
    currentPassword: { minLength: 1, maxLength: 72 },
    newPassword: { minLength: 8, maxLength: 72 },
  },
  QuizAttemptCreate: { answers: { minItems: 10, maxItems: 10, items: { minimum: 0, maximum: 3 } } },
  Report: { participants: { maxItems: 30 }, ideas: { maxItems: 500 } },
  ReportCreate: {
    title: { minLength: 1, maxLength: 120 },
    problem: { maxLength: 1000 },
    facilitatorName: { maxLength: 60 },
    sections: { maxItems: 6, items: { minLength: 1, maxLength: 40 } },
  },
  ReportUpdate: {
    title: { minLength: 1, maxLength: 120 },
    problem: { maxLength: 1000 },
    facilitatorName: { maxLength: 60 },
    sections: { maxItems: 6, items: { minLength: 1, maxLength: 40 } },
    sectionRenames: { maxItems: 6 },
  },
  ResetCheck: { email: { maxLength: 254 }, code: { minLength: 8, maxLength: 8 } },
  ResetConfirmation: {
    email: { maxLength: 254 },
    code: { minLength: 8, maxLength: 8 },
    password: { minLength: 8, maxLength: 72 },
  },
  ResetRequest: { email: { maxLength: 254 } },
  SectionRename: { from: { minLength: 1, maxLength: 40 }, to: { minLength: 1, maxLength: 40 } },
  SignInRequest: { email: { maxLength: 254 }, password: { minLength: 1, maxLength: 72 } },
  SignUpRequest: {
    email: { maxLength: 254 },
    password: { minLength: 8, maxLength: 72 },
    displayName: { minLength: 1, maxLength: 60 },
  },
  UserUpdate: { displayName: { minLength: 1, maxLength: 60 } },
  VerifyConfirmation: { code: { minLength: 8, maxLength: 8 } },
} as const;
