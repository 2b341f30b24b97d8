export const FACILITATOR_LOGIN = {
  displayName: 'Maya Ortiz',
  email: 'maya@example.com',
  password: 'teian-preview',
  role: 'Facilitator',
};

export const ASSIGNEE_LOGIN = {
  displayName: 'Sara Novak',
  email: 'sara@example.com',
  password: 'teian-preview',
  role: 'Assignee',
};

export const TEST_LOGINS = [FACILITATOR_LOGIN, ASSIGNEE_LOGIN];
