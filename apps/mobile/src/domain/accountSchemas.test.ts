import * as v from 'valibot';

import { codeFormSchema, newPasswordFormSchema, signUpFormSchema } from './accountSchemas';

const getPasswordError = (password: string) =>
  v.safeParse(newPasswordFormSchema, { password }).issues?.[0].message;

describe('newPasswordFormSchema', () => {
  it.each(['x'.repeat(72), '检'.repeat(24), 'e\u0301'.repeat(36), 'tk4-wopz'])(
    'accepts %s',
    (password) => expect(getPasswordError(password)).toBeUndefined(),
  );

  it.each(['x'.repeat(73), '检'.repeat(25)])('refuses %s, which exceeds 72 bytes', (password) =>
    expect(getPasswordError(password)).toMatch(/too long/),
  );

  it.each(['tk4-wop', '🔧'.repeat(7)])('refuses %s, which has 7 code points', (password) =>
    expect(getPasswordError(password)).toBe('Use at least 8 characters.'),
  );
});

describe('signUpFormSchema', () => {
  it('normalizes the name and the email but not the password', () => {
    const values = {
      displayName: ' Maya ',
      email: ' Maya@Example.com\u200B',
      password: ' two words ',
    };

    expect(v.parse(signUpFormSchema, values)).toEqual({
      displayName: 'Maya',
      email: 'maya@example.com',
      password: ' two words ',
    });
  });
});

describe('codeFormSchema', () => {
  it.each(['0123 4567', '0123-4567\r\n', '０１２３４５６７', 'Code: 01234567'])(
    'extracts the digits of %j',
    (code) => expect(v.parse(codeFormSchema, { code })).toEqual({ code: '01234567' }),
  );

  it.each(['0123456', '012345678'])('refuses %s', (code) =>
    expect(v.safeParse(codeFormSchema, { code }).success).toBe(false),
  );
});
