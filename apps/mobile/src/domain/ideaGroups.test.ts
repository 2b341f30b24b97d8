import { buildIdea, buildParticipant, buildReport } from '@/testing/factories';

import { getContributions, getShortName, groupIdeas, type IdeaGroup } from './ideaGroups';

const maya = buildParticipant({ name: 'Maya' });
const dev = buildParticipant({ name: 'Dev' });
const lena = buildParticipant({ name: 'Lena' });
const report = buildReport({
  sections: ['Layout', 'Tools', 'Training'],
  participants: [maya, dev, lena],
  ideas: [
    buildIdea({ participantId: dev.id, sectionLabel: 'Training' }),
    buildIdea({ participantId: maya.id, sectionLabel: null }),
    buildIdea({ participantId: dev.id, sectionLabel: 'Layout' }),
    buildIdea({ participantId: dev.id, sectionLabel: 'Removed label' }),
  ],
});

function getOrdinalsByTitle(groups: IdeaGroup[]) {
  return groups.map(({ title, entries }) => [title, entries.map(({ ordinal }) => ordinal)]);
}

describe('groupIdeas', () => {
  it('returns one group in report order', () => {
    expect(getOrdinalsByTitle(groupIdeas(report, 'order'))).toEqual([['All ideas', [1, 2, 3, 4]]]);
  });

  it('groups by participant and omits participants without ideas', () => {
    expect(getOrdinalsByTitle(groupIdeas(report, 'person'))).toEqual([
      ['Maya', [2]],
      ['Dev', [1, 3, 4]],
    ]);
  });

  it('groups by section, with null and unknown labels last', () => {
    expect(getOrdinalsByTitle(groupIdeas(report, 'section'))).toEqual([
      ['Layout', [3]],
      ['Training', [1]],
      ['No section', [2, 4]],
    ]);
  });

  it('keeps an idea whose participant is missing', () => {
    const groups = groupIdeas({ ...report, participants: [dev] }, 'person');
    expect(getOrdinalsByTitle(groups)).toContainEqual(['Unknown', [2]]);
  });
});

describe('getContributions', () => {
  it('counts the ideas of every participant', () => {
    expect(getContributions(report).map(({ ideaCount }) => ideaCount)).toEqual([1, 3, 0]);
  });
});

describe('getShortName', () => {
  it('uses the first name unless another participant shares it', () => {
    const team = ['Maya Ortiz', 'Maya Chen', 'Dev Rao'].map((name) => buildParticipant({ name }));
    expect(team.map((participant) => getShortName(team, participant))).toEqual([
      'Maya Ortiz',
      'Maya Chen',
      'Dev',
    ]);
  });
});
