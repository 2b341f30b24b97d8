const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const NO_BREAK_SPACES = /[\u00A0\u202F]/g;
// U+200C and U+200D are absent because Persian words and emoji sequences need them.
const INVISIBLE_CHARACTERS = /(?![\n\t])\p{Cc}|[\u200B\u2060\uFEFF]/gu;
// UTF-8 cannot encode an unpaired surrogate. The group captures the pairs, which are kept.
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
// Contact and mail apps put these around a copied address.
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const OUTER_BLANKS = /^[\s\u200C-\u200F]+|[\s\u200C-\u200F]+$/g;

/** Returns typed or pasted multi-line text in the form that is stored and sent. */
export function normalizeText(text: string): string {
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(NO_BREAK_SPACES, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SURROGATES, '$1')
    .replace(OUTER_BLANKS, '');
}

/** Normalizes a single-line value such as a title or a name. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

export function normalizeEmail(email: string): string {
  return normalizeText(email.replace(DIRECTION_MARKS, '')).toLowerCase();
}

/** Counts code points after normalization, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Shortens `text` to `maxLength` code points, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns the assignee's name, or the local part of the address when no name was entered. */
export function getAssigneeName(assignee: { name?: string | null; email: string }): string {
  return assignee.name || assignee.email.slice(0, assignee.email.lastIndexOf('@'));
}

/** Returns the first word of `name`, or two words when the first is a title or an initial. */
export function getFirstName(name: string): string {
  const wordCount = /^(\S+\.|dr|mr|mrs|ms|miss|mx|prof) /i.test(name) ? 2 : 1;
  return name.split(' ', wordCount).join(' ').replace(/,$/, '');
}

/** Returns the first letters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const firstLetters = name.split(/[\s._]+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = firstLetters.length > 1 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  return initials.join('').toUpperCase() || Array.from(name.trim()).slice(0, 1).join('');
}
