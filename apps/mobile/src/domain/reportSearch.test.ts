import { buildIdea, buildReport } from '@/testing/factories';

import { searchReports } from './reportSearch';

const oilIdea = buildIdea({ text: 'Öl prüfen (daily)' });
const changeovers = buildReport({
  title: 'Shorter changeovers',
  problem: 'Line 3 stands still',
  ideas: [buildIdea({ text: 'Stage the next die' }), oilIdea],
});
const picking = buildReport({ title: 'Fewer picking errors', problem: '', ideas: [] });
const reports = [changeovers, picking];

describe('searchReports', () => {
  it('returns every report for a blank query', () => {
    expect(searchReports(reports, ' \u00a0').map(({ report }) => report)).toEqual(reports);
  });

  it('matches title terms in any order and letter case', () => {
    expect(searchReports(reports, ' ERRORS  fewer')).toEqual([
      { report: picking, matchingIdeas: [] },
    ]);
  });

  it('returns the matching ideas, ignoring accents', () => {
    expect(searchReports(reports, 'ol prufen')).toEqual([
      { report: changeovers, matchingIdeas: [oilIdea] },
    ]);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchReports(reports, '.*')).toEqual([]);
  });
});
