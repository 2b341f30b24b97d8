import * as v from 'valibot';

import { createTextSchema, emailSchema } from './fieldSchemas';

describe('createTextSchema', () => {
  const titleSchema = createTextSchema({ maxLength: 120, requiredMessage: 'Enter a title.' });

  it('counts an emoji as one character', () => {
    expect(v.safeParse(titleSchema, '🔧'.repeat(120)).success).toBe(true);
  });

  it('names the limit when the text is too long', () => {
    const { issues } = v.safeParse(titleSchema, 'a'.repeat(121));
    expect(issues?.[0].message).toBe('Use 120 characters or fewer.');
  });

  it('treats whitespace as empty', () => {
    expect(v.safeParse(titleSchema, ' \u00A0 ').issues?.[0].message).toBe('Enter a title.');
  });

  it('keeps line breaks only in multiline text', () => {
    const descriptionSchema = createTextSchema({ maxLength: 120, isMultiline: true });
    expect(v.parse(descriptionSchema, 'a\r\nb')).toBe('a\nb');
    expect(v.parse(titleSchema, 'a\r\nb')).toBe('a b');
  });
});

describe('emailSchema', () => {
  it.each(["o'neil+qa@mail.example.co.uk", 'jürgen@müller.de'])('accepts %s', (email) => {
    expect(v.parse(emailSchema, ` ${email.toUpperCase()} `)).toBe(email);
  });

  it.each(['', 'sara', 'sara@plant', 'a..b@example.com', 'a@-example.com', 'sara@plant.local'])(
    'refuses "%s"',
    (email) => {
      expect(v.safeParse(emailSchema, email).success).toBe(false);
    },
  );
});
