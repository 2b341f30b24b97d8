import type { Idea, Report } from '@/types/api';

import { createSearchMatcher } from './search';
import { normalizeLine } from './text';

export interface ReportMatch {
  report: Report;
  matchingIdeas: readonly Idea[];
}

// One shared array lets memoized rows skip the reports that did not change.
const NO_IDEAS: readonly Idea[] = [];

/** Returns the reports in which the title and problem, or a single idea, match `query`. */
export function searchReports(reports: readonly Report[], query: string): ReportMatch[] {
  if (normalizeLine(query) === '')
    return reports.map((report) => ({ report, matchingIdeas: NO_IDEAS }));

  const isMatch = createSearchMatcher(query);
  return reports
    .map((report) => ({ report, matchingIdeas: report.ideas.filter(({ text }) => isMatch(text)) }))
    .filter(
      ({ report, matchingIdeas }) =>
        matchingIdeas.length > 0 || isMatch(`${report.title} ${report.problem}`),
    );
}
