import type { ArticleId } from './articles';

export interface Question {
  id: string;
  prompt: string;
  options: [string, string, string, string];
  /** Mirrors the server's answer key, so that an attempt can be scored offline. */
  correctIndex: number;
  explanation: string;
  /** The article that teaches the answer. */
  articleId: ArticleId;
}

export const QUESTIONS: Question[] = [
  {
    id: 'four-rules',
    prompt: 'Which of these is one of the four rules of brainstorming?',
    options: [
      'Keep every idea realistic',
      'Agree before moving on',
      'Aim for quantity',
      'Let the experts go first',
    ],
    correctIndex: 2,
    explanation:
      'The obvious ideas come first, so you need many to reach the others. The other rules: hold back criticism, welcome wild ideas, combine and improve.',
    articleId: 'what-brainstorming-is',
  },
  {
    id: 'answering-an-idea',
    prompt: 'Someone suggests an idea that sounds far too expensive. What do you do?',
    options: [
      'Thank them and write it down as they said it',
      'Ask them to estimate the cost before you add it',
      'Write down a cheaper version',
      'Ask the group whether it belongs',
    ],
    correctIndex: 0,
    explanation:
      'Every idea gets the same answer. Questioning it or rewording it is criticism in disguise.',
    articleId: 'no-idea-is-criticized',
  },
  {
    id: 'time-for-judgment',
    prompt: 'When should the team weigh the cost and effort of its ideas?',
    options: [
      'As each idea comes up',
      'At the end of every round',
      'Never, since all ideas are equal',
      'After the list is finished',
    ],
    correctIndex: 3,
    explanation: 'Judgment is postponed, not abolished. It gets its turn once the list is closed.',
    articleId: 'no-idea-is-criticized',
  },
  {
    id: 'problem-statement',
    prompt: 'Which question is the best start for a brainstorm?',
    options: [
      'How can we improve quality across the whole company?',
      'How could we cut the 10-minute wait for labels?',
      'How do we get a second label printer?',
      'Why is the night shift so slow at labeling?',
    ],
    correctIndex: 1,
    explanation:
      'It is one narrow problem with a fact in it. It names no solution and blames nobody.',
    articleId: 'framing-the-problem',
  },
  {
    id: 'five-whys',
    prompt: 'In the five whys, when do you stop asking why?',
    options: [
      'After exactly five answers',
      'When you reach a cause in how the work is set up',
      'When you know who made the mistake',
      'When two people give the same answer',
    ],
    correctIndex: 1,
    explanation:
      'Five is not a fixed count. Look for a cause in the system that you can change, not for a person.',
    articleId: 'framing-the-problem',
  },
  {
    id: 'production-blocking',
    prompt:
      'Groups that talk tend to produce fewer ideas than people working alone. What is the main reason?',
    options: [
      'People leave the effort to others',
      'People fear being laughed at',
      'The talk drifts away from the problem',
      'People wait for a turn to speak',
    ],
    correctIndex: 3,
    explanation:
      'Diehl and Stroebe traced most of the gap to waiting. That is why you start with everyone writing in silence.',
    articleId: 'involving-everyone',
  },
  {
    id: 'brainwriting',
    prompt: 'What happens in one round of 6-3-5 brainwriting?',
    options: [
      'Six people each write three ideas in five minutes',
      'Six ideas are cut to three in five minutes',
      'Six people talk for three minutes about five ideas',
      'Six teams of three each present five ideas',
    ],
    correctIndex: 0,
    explanation:
      'Then each sheet is passed on. Six rounds give up to 108 ideas in about half an hour.',
    articleId: 'involving-everyone',
  },
  {
    id: 'affinity-grouping',
    prompt: 'In affinity grouping, when do you name the groups?',
    options: [
      'Before the brainstorm begins',
      'As the first ideas come in',
      'After related ideas are put together',
      'Once the action items have been assigned',
    ],
    correctIndex: 2,
    explanation:
      'Names come last, so that they describe what the team found and not what you expected.',
    articleId: 'grouping-ideas',
  },
  {
    id: 'small-trial',
    prompt: 'The team wants a photo on each of 2,000 bins. Following PDCA, how should it start?',
    options: [
      'Do every bin over one weekend',
      'Discuss it until everyone agrees',
      'Write it into the standard procedure',
      'Try one aisle and check the result',
    ],
    correctIndex: 3,
    explanation:
      'Plan, try it on a small scale, check the result against what you expected, and only then act on it everywhere.',
    articleId: 'choosing-what-to-try',
  },
  {
    id: 'send-back',
    prompt: 'You review an action item and find that part of the work is missing. What comes next?',
    options: [
      'Send it back to In Progress with a comment',
      'Move it to Done and add an item for the rest',
      'Return it to To Do to be acknowledged',
      'Leave it until the assignee moves it',
    ],
    correctIndex: 0,
    explanation:
      'Your comment says what is missing, and the assignees get it by email. Only the assignor moves cards.',
    articleId: 'from-ideas-to-action',
  },
];

/** The threshold of the `quiz_pass` award. */
export const PASSING_SCORE = 7;

export function scoreAnswers(answers: number[]): number {
  return QUESTIONS.filter((question, index) => question.correctIndex === answers[index]).length;
}
