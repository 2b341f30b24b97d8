import {
  countCharacters,
  getAssigneeName,
  normalizeEmail,
  normalizeLine,
  normalizeText,
  truncateText,
} from './text';

describe('normalizeText', () => {
  it.each([
    ['converts CRLF', 'a\r\nb\rc', 'a\nb\nc'],
    ['converts a no-break space', 'a\u00A0b', 'a b'],
    ['drops NUL and zero-width spaces', '\uFEFFa\u0000\u200Bb', 'ab'],
    ['trims spaces and direction marks', '\u200E a \u200F\n', 'a'],
    ['drops an unpaired surrogate', 'a\uDD27b🔧', 'ab🔧'],
    ['keeps the joiner of an emoji sequence', '👩\u200D🔧', '👩\u200D🔧'],
  ])('%s', (_, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});

it('collapses the whitespace of a single-line value', () => {
  expect(normalizeLine(' Line\t3 \r\n stops ')).toBe('Line 3 stops');
});

it('trims and lowercases an address', () => {
  expect(normalizeEmail(' Line.Lead@Example.com ')).toBe('line.lead@example.com');
});

it('counts code points after trimming', () => {
  expect(countCharacters(` ${'🔧'.repeat(120)} `)).toBe(120);
});

it('truncates without splitting an emoji', () => {
  expect(truncateText('🔧🔧🔧🔧', 3)).toBe('🔧🔧…');
});

it('falls back to the local part for an assignee without a name', () => {
  expect(getAssigneeName({ name: null, email: 'line.lead@example.com' })).toBe('line.lead');
});
