import { createTextSchema, emailSchema } from './fieldSchemas';

describe('createTextSchema', () => {
  const titleSchema = createTextSchema({ maxLength: 120, requiredMessage: 'Enter a title.' });

  it('counts an emoji as one character', () => {
    expect(titleSchema.safeParse('🔧'.repeat(120)).success).toBe(true);
  });

  it('names the limit when the text is too long', () => {
    const { error } = titleSchema.safeParse('a'.repeat(121));
    expect(error?.issues[0]?.message).toBe('Use 120 characters or fewer.');
  });

  it('treats whitespace as empty', () => {
    expect(titleSchema.safeParse(' \u00A0 ').error?.issues[0]?.message).toBe('Enter a title.');
  });

  it('keeps line breaks only in multiline text', () => {
    const descriptionSchema = createTextSchema({ maxLength: 120, isMultiline: true });
    expect(descriptionSchema.parse('a\r\nb')).toBe('a\nb');
    expect(titleSchema.parse('a\r\nb')).toBe('a b');
  });
});

describe('emailSchema', () => {
  it.each(["o'neil+qa@mail.example.co.uk", 'jürgen@müller.de'])('accepts %s', (email) => {
    expect(emailSchema.parse(` ${email.toUpperCase()} `)).toBe(email);
  });

  it.each(['', 'sara', 'sara@plant', 'a..b@example.com', 'a@-example.com', 'sara@plant.local'])(
    'refuses "%s"',
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(false);
    },
  );
});
