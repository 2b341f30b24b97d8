import type { Award } from '@/types/api';

export const AWARD_DESCRIPTIONS: Record<Award['code'], { title: string; criterion: string }> = {
  first_report: { title: 'First report', criterion: 'Complete a report' },
  five_reports: { title: 'Five reports', criterion: 'Complete five reports' },
  first_done: { title: 'First done', criterion: 'Move an item to Done' },
  ten_done: { title: 'Ten done', criterion: 'Move ten items to Done' },
  quiz_pass: { title: 'Quiz passed', criterion: 'Score 7 or more' },
  quiz_perfect: { title: 'Perfect quiz', criterion: 'Score 10 of 10' },
};
