import { buildIdea, buildParticipant, buildReport } from '@/testing/factories';

import {
  getAddIdeasError,
  getAddParticipantsError,
  getSectionLabelError,
  MAX_SECTION_COUNT,
  SECTION_SETS,
} from './reportRules';
import { getTextError, TEXT_RULES } from './reportSchemas';

describe('title rule', () => {
  it.each([
    ['120 emoji', '🔧'.repeat(120), undefined],
    ['121 letters', 'a'.repeat(121), 'Use 120 characters or fewer.'],
    ['only spaces', ' \u00a0 ', 'Give the report a title.'],
  ])('checks a title of %s', (_description, title, expectedError) => {
    expect(getTextError(title, TEXT_RULES.title)).toBe(expectedError);
  });
});

describe('getAddIdeasError', () => {
  const buildReportWithIdeas = (length: number) =>
    buildReport({ ideas: Array.from({ length }, () => buildIdea()) });

  it('accepts the 500th idea', () => {
    expect(getAddIdeasError(buildReportWithIdeas(499), ['Oil'])).toBeUndefined();
  });

  it('refuses the 501st idea', () => {
    expect(getAddIdeasError(buildReportWithIdeas(500), ['Oil'])).toBe(
      'A report holds up to 500 ideas. This one is full.',
    );
  });

  it('states the free capacity when a list exceeds it', () => {
    expect(getAddIdeasError(buildReportWithIdeas(498), ['A', 'B', 'C'])).toContain(
      'room for 2 more, and this list has 3',
    );
  });

  it('names the list entry that is too long', () => {
    expect(getAddIdeasError(buildReport(), ['Oil', 'a'.repeat(501)])).toBe(
      'Number 2: Use 500 characters or fewer.',
    );
  });
});

describe('getAddParticipantsError', () => {
  const report = buildReport({
    participants: Array.from({ length: 29 }, (_, index) =>
      buildParticipant({ name: `Person ${index}` }),
    ),
  });

  it('does not count repeated names against the limit', () => {
    expect(getAddParticipantsError(report, ['Person 1', 'Maya', 'maya'])).toBeUndefined();
  });

  it('refuses a list that exceeds 30 participants', () => {
    expect(getAddParticipantsError(report, ['Maya', 'Dev'])).toContain('up to 30 people');
  });

  it('refuses a name that the report has, in any letter case', () => {
    expect(getAddParticipantsError(report, ['PERSON 1'])).toContain('already here');
  });

  it('asks for a name when the list is empty', () => {
    expect(getAddParticipantsError(report, [])).toBe('Type a name.');
  });
});

describe('sections', () => {
  it('refuses a label that the report has, in any letter case', () => {
    expect(getSectionLabelError(['People'], 'people')).toContain('already has');
  });

  it.each(SECTION_SETS.map((labels) => [labels]))('accepts the ready set %j', (labels) => {
    const errors = labels.map((label, index) =>
      getSectionLabelError(labels.slice(0, index), label),
    );
    expect(errors.filter(Boolean)).toEqual([]);
    expect(labels.length).toBeLessThanOrEqual(MAX_SECTION_COUNT);
  });
});
