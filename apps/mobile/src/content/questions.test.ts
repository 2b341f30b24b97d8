import quizScoring from '../../../../test-cases/quiz-scoring.json';

import { QUESTIONS, scoreAnswers } from './questions';

describe('QUESTIONS', () => {
  it('has the same answer key as the server', () => {
    expect(QUESTIONS.map((question) => question.correctIndex)).toEqual(quizScoring.answerKey);
  });

  it('gives at most 4 points for always choosing the longest option', () => {
    const answers = QUESTIONS.map(({ options }) => {
      const lengths = options.map((option) => option.length);
      return lengths.indexOf(Math.max(...lengths));
    });

    expect(scoreAnswers(answers)).toBeLessThanOrEqual(4);
  });

  it.each([0, 1, 2, 3])('gives at most 3 points for always choosing option %i', (optionIndex) => {
    expect(scoreAnswers(QUESTIONS.map(() => optionIndex))).toBeLessThanOrEqual(3);
  });
});

describe('scoreAnswers', () => {
  it.each(quizScoring.cases)('returns $expectedScore for $name', ({ answers, expectedScore }) => {
    expect(scoreAnswers(answers)).toBe(expectedScore);
  });
});
