import { CHOOSING_WHAT_TO_TRY } from './articles/choosingWhatToTry';
import { FRAMING_THE_PROBLEM } from './articles/framingTheProblem';
import { FROM_IDEAS_TO_ACTION } from './articles/fromIdeasToAction';
import { GROUPING_IDEAS } from './articles/groupingIdeas';
import { INVOLVING_EVERYONE } from './articles/involvingEveryone';
import { NO_IDEA_IS_CRITICIZED } from './articles/noIdeaIsCriticized';
import { WHAT_BRAINSTORMING_IS } from './articles/whatBrainstormingIs';

export type ArticleId =
  | 'what-brainstorming-is'
  | 'no-idea-is-criticized'
  | 'framing-the-problem'
  | 'involving-everyone'
  | 'grouping-ideas'
  | 'choosing-what-to-try'
  | 'from-ideas-to-action';

export interface Article {
  id: ArticleId;
  title: string;
  /** Markdown. */
  body: string;
}

/** In reading order. */
export const ARTICLES: Article[] = [
  { id: 'what-brainstorming-is', title: 'What brainstorming is', body: WHAT_BRAINSTORMING_IS },
  { id: 'no-idea-is-criticized', title: 'No idea is criticized', body: NO_IDEA_IS_CRITICIZED },
  { id: 'framing-the-problem', title: 'Framing the problem', body: FRAMING_THE_PROBLEM },
  { id: 'involving-everyone', title: 'Involving every employee', body: INVOLVING_EVERYONE },
  { id: 'grouping-ideas', title: 'Grouping ideas', body: GROUPING_IDEAS },
  { id: 'choosing-what-to-try', title: 'Choosing what to try', body: CHOOSING_WHAT_TO_TRY },
  { id: 'from-ideas-to-action', title: 'From ideas to action', body: FROM_IDEAS_TO_ACTION },
];

const WORDS_PER_MINUTE = 200;

export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[a-z]/i.test(token)).length;
}

export function getReadingMinutes(article: Article): number {
  return Math.ceil(countWords(article.body) / WORDS_PER_MINUTE);
}
