import normalizationTable from '../../../../test-cases/text-normalization.json';
import {
  countCharacters,
  getAssigneeName,
  getFirstName,
  getInitials,
  normalizeEmail,
  normalizeLine,
  normalizeText,
  truncateText,
} from './text';

it.each(normalizationTable.cases)('normalizes as the server does: $name', (testCase) => {
  expect(normalizeText(testCase.input)).toBe(testCase.expectedText);
  expect(normalizeLine(testCase.input)).toBe(testCase.expectedLine);
});

it('drops an unpaired surrogate', () => {
  expect(normalizeText('a\uDD27b🔧')).toBe('ab🔧');
});

it('trims and lowercases an address', () => {
  expect(normalizeEmail(' Line.Lead@Example.com ')).toBe('line.lead@example.com');
});

it('removes the direction marks around a pasted address', () => {
  expect(normalizeEmail('\u202Aqa@example.com\u202C')).toBe('qa@example.com');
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

describe('getFirstName', () => {
  it.each([
    ['Sara Novak', 'Sara'],
    ['Drew', 'Drew'],
    ['Dr. Chen', 'Dr. Chen'],
    ['mrs Okafor', 'mrs Okafor'],
    ['J. Smith', 'J. Smith'],
    ['Novak, Sara', 'Novak'],
  ])('shortens %s to %s', (name, expectedName) => {
    expect(getFirstName(name)).toBe(expectedName);
  });
});

describe('getInitials', () => {
  it.each([
    ['Maya Ortiz', 'MO'],
    ['  maya  de la cruz ', 'MC'],
    ['Dev', 'D'],
    ['line.lead', 'LL'],
    ['Jo (QA)', 'JQ'],
    ['王芳', '王'],
    ['🔧', '🔧'],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});
