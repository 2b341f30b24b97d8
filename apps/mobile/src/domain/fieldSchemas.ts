import * as v from 'valibot';

import { LIMITS } from '@/types/limits.generated';

import { countCharacters, normalizeEmail, normalizeLine, normalizeText } from './text';

interface TextRules {
  maxLength: number;
  /** The error for empty text. Without it the text is optional. */
  requiredMessage?: string;
  isMultiline?: boolean;
}

/** Normalizes text and checks its length in code points, as the server does. */
export function createTextSchema({
  maxLength,
  requiredMessage,
  isMultiline = false,
}: TextRules): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(isMultiline ? normalizeText : normalizeLine),
    v.check((text) => requiredMessage === undefined || text !== '', requiredMessage),
    v.check((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

// Unlike Valibot's own pattern, this one accepts international addresses, which the server accepts.
const LETTERS = 'a-z\\u00C0-\\u1FFF\\u3040-\\uD7FF';
const LOCAL_ATOM = `[${LETTERS}\\d!#$%&'*+/=?^_\`{|}~-]+`;
const DOMAIN_LABEL = `[${LETTERS}\\d]([${LETTERS}\\d-]{0,61}[${LETTERS}\\d])?`;
const EMAIL_PATTERN = new RegExp(
  `^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@(${DOMAIN_LABEL}\\.)+[${LETTERS}]{2,63}$`,
  'i',
);
// The server refuses these top-level domains, which cannot receive mail.
const RESERVED_DOMAIN_PATTERN = /\.(arpa|invalid|local|localhost|onion|test)$/;

export function isValidEmail(email: string): boolean {
  return (
    email.length <= LIMITS.SignUpRequest.email.maxLength &&
    EMAIL_PATTERN.test(email) &&
    !RESERVED_DOMAIN_PATTERN.test(email)
  );
}

export const emailSchema = v.pipe(
  v.string(),
  v.transform(normalizeEmail),
  v.nonEmpty('Enter your email address.'),
  v.check(isValidEmail, 'Enter an email address like name@example.com.'),
);
