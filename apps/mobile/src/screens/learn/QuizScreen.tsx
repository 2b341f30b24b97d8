import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import { QuizOption } from '@/components/learn/QuizOption';
import { QUESTIONS, scoreAnswers } from '@/content/questions';
import { createId } from '@/domain/ids';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useQuizAnswers } from '@/hooks/useQuizAnswers';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';

const LAST_QUESTION_INDEX = QUESTIONS.length - 1;

export function QuizScreen({ navigation }: RootScreenProps<'Quiz'>): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const [answers, setAnswers] = useQuizAnswers();
  const [questionIndex, setQuestionIndex] = useState(Math.min(answers.length, LAST_QUESTION_INDEX));
  const [isSubmitting, setIsSubmitting] = useState(false);
  const question = QUESTIONS[questionIndex];
  const isLastQuestion = questionIndex === LAST_QUESTION_INDEX;
  const progressLabel = `Question ${questionIndex + 1} of ${QUESTIONS.length}`;
  useAnnouncement(`${progressLabel}. ${question?.prompt}`);

  const selectOption = (optionIndex: number): void => {
    setAnswers([
      ...answers.slice(0, questionIndex),
      optionIndex,
      ...answers.slice(questionIndex + 1),
    ]);
  };

  const submitAttempt = async (): Promise<void> => {
    setIsSubmitting(true);
    const attemptId = createId();
    const score = scoreAnswers(answers);
    if (await enqueueMutation({ type: 'quizAttempt/create', attemptId, answers, score })) {
      setAnswers([]);
      navigation.replace('QuizResult', { attemptId });
    } else {
      setIsSubmitting(false);
    }
  };

  const footer = (
    <BottomBar>
      {questionIndex > 0 && (
        <Button
          variant="secondary"
          label="Previous"
          onPress={() => setQuestionIndex(questionIndex - 1)}
          style={styles.button}
        />
      )}
      <Button
        label={isLastQuestion ? 'See results' : 'Next'}
        isDisabled={answers[questionIndex] === undefined}
        isLoading={isSubmitting}
        onPress={isLastQuestion ? submitAttempt : () => setQuestionIndex(questionIndex + 1)}
        style={styles.button}
      />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Quiz" hasBackButton />} footer={footer}>
      {/* The key resets the scroll offset for each question. */}
      <ScreenScrollView key={questionIndex}>
        <Text variant="label" color="textSecondary">
          {progressLabel}
        </Text>
        <ProgressBar label="Quiz progress" value={questionIndex + 1} max={QUESTIONS.length} />
        <Text role="heading" variant="heading" style={styles.prompt}>
          {question?.prompt}
        </Text>
        <View role="radiogroup" aria-label="Answers" style={styles.options}>
          {question?.options.map((option, optionIndex) => (
            <QuizOption
              key={option}
              label={option}
              isSelected={answers[questionIndex] === optionIndex}
              onPress={() => selectOption(optionIndex)}
            />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { marginVertical: spacing.md },
  options: { gap: spacing.md },
  button: { flex: 1 },
});
