import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { AnswerCard } from '@/components/learn/AnswerCard';
import { AttemptList } from '@/components/learn/AttemptList';
import { ScoreCard } from '@/components/learn/ScoreCard';
import { QUESTIONS } from '@/content/questions';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectQuizAttempts } from '@/store/selectors/entities';

export function QuizResultScreen({
  route,
  navigation,
}: RootScreenProps<'QuizResult'>): ReactElement {
  const attempts = useAppSelector(selectQuizAttempts);
  const attempt = attempts.find(({ id }) => id === route.params.attemptId);
  const otherAttempts = attempts.filter((otherAttempt) => otherAttempt !== attempt);

  const footer = (
    <BottomBar>
      <Button
        variant="secondary"
        icon="refresh"
        label="Try again"
        onPress={() => navigation.replace('Quiz')}
        style={styles.button}
      />
      <Button label="Done" onPress={() => navigation.goBack()} style={styles.button} />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Quiz results" hasBackButton />} footer={footer}>
      {attempt ? (
        <ScreenScrollView>
          <ScoreCard score={attempt.score} />
          <SectionHeading title="Answers" />
          {QUESTIONS.map((question, index) => (
            <AnswerCard
              key={question.id}
              question={question}
              questionNumber={index + 1}
              answerIndex={attempt.answers[index]}
              onOpenArticle={() =>
                navigation.navigate('Article', { articleId: question.articleId })
              }
            />
          ))}
          {otherAttempts.length > 0 && (
            <>
              <SectionHeading title="Other attempts" />
              <AttemptList
                attempts={otherAttempts}
                onOpenAttempt={(attemptId) => navigation.replace('QuizResult', { attemptId })}
              />
            </>
          )}
        </ScreenScrollView>
      ) : (
        <EmptyState
          illustration="search"
          title="This attempt wasn’t saved"
          message="Take the quiz again to get your score."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
