import { useDraft } from './useDraft';

/** The answers of the unfinished attempt, kept across restarts as one digit per question. */
export function useQuizAnswers(): [number[], (answers: number[]) => void] {
  const [digits, setDigits] = useDraft('quiz');
  return [[...digits].map(Number), (answers) => setDigits(answers.join(''))];
}
