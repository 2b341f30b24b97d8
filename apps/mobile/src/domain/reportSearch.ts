import type { Idea, Report } from '@/types/api';

import { createSearchIndex } from './search';
import { normalizeLine } from './text';

export interface ReportMatch {
  report: Report;
  matchingIdeas: readonly Idea[];
}

// One shared array lets memoized rows skip the reports that did not change.
const NO_IDEAS: readonly Idea[] = [];

const ideaIndex = createSearchIndex<Idea>(({ text }) => text);
const reportIndex = createSearchIndex<Report>(({ title, problem }) => `${title} ${problem}`);

/** Returns the reports in which the title and problem, or a single idea, match `query`. */
export function searchReports(reports: readonly Report[], query: string): ReportMatch[] {
  if (normalizeLine(query) === '')
    return reports.map((report) => ({ report, matchingIdeas: NO_IDEAS }));

  const isIdeaMatch = ideaIndex.createMatcher(query);
  const isReportMatch = reportIndex.createMatcher(query);
  return reports
    .map((report) => ({ report, matchingIdeas: report.ideas.filter(isIdeaMatch) }))
    .filter(({ report, matchingIdeas }) => matchingIdeas.length > 0 || isReportMatch(report));
}
