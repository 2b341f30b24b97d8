import { fireEvent, screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/questions';
import { renderScreen } from '@/testing/renderWithProviders';

import { QuizScreen } from './QuizScreen';

function answerQuestion(optionIndex: number) {
  fireEvent.press(screen.getAllByRole('radio')[optionIndex]!);
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
}

describe('QuizScreen', () => {
  it('disables Next until an option is selected', () => {
    renderScreen('Quiz', QuizScreen);

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('keeps a later answer when an earlier one is changed', () => {
    renderScreen('Quiz', QuizScreen);
    answerQuestion(0);
    fireEvent.press(screen.getAllByRole('radio')[3]!);
    fireEvent.press(screen.getByRole('button', { name: 'Previous' }));

    answerQuestion(1);

    expect(screen.getByRole('radio', { name: QUESTIONS[1]!.options[3] })).toBeChecked();
  });

  it('resumes at the first unanswered question', () => {
    const { store, unmount } = renderScreen('Quiz', QuizScreen);
    answerQuestion(0);
    answerQuestion(0);
    unmount();

    renderScreen('Quiz', QuizScreen, { store });

    expect(screen.getByText('Question 3 of 10')).toBeOnTheScreen();
  });
});
