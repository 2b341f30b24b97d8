import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ActivityCard } from '@/components/learn/ActivityCard';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { AttemptList } from '@/components/learn/AttemptList';
import { FeaturedTipCard } from '@/components/learn/FeaturedTipCard';
import { ARTICLES } from '@/content/articles';
import { QUESTIONS } from '@/content/questions';
import { useQuizAnswers } from '@/hooks/useQuizAnswers';
import type { TabScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectQuizAttempts } from '@/store/selectors/entities';
import { spacing } from '@/theme/layout';
import type { QuizAttempt } from '@/types/api';

function getQuizSubtitle(attempts: QuizAttempt[], answerCount: number): string {
  if (answerCount > 0) return `${answerCount} of ${QUESTIONS.length} answered`;
  if (attempts.length === 0) return `${QUESTIONS.length} questions`;
  return `Best score ${Math.max(...attempts.map(({ score }) => score))} of ${QUESTIONS.length}`;
}

export function LearnScreen({ navigation }: TabScreenProps<'Learn'>): ReactElement {
  const attempts = useAppSelector(selectQuizAttempts);
  const [answers] = useQuizAnswers();
  return (
    <Screen header={<ScreenHeader title="Learn" />}>
      <ScreenScrollView>
        <FeaturedTipCard onPress={() => navigation.navigate('Tips')} />
        <View style={styles.activities}>
          <ActivityCard
            title="Quiz"
            subtitle={getQuizSubtitle(attempts, answers.length)}
            icon="help"
            tone="warning"
            onPress={() => navigation.navigate('Quiz')}
          />
          <ActivityCard
            title="Video tutorial"
            subtitle="A tour of the app"
            icon="play"
            tone="primary"
            onPress={() => navigation.navigate('Video')}
          />
        </View>
        <SectionHeading title="Learnings" />
        <View style={styles.articles}>
          {ARTICLES.map((article) => (
            <ArticleRow
              key={article.id}
              article={article}
              onPress={() => navigation.navigate('Article', { articleId: article.id })}
            />
          ))}
        </View>
        {attempts.length > 0 && (
          <>
            <SectionHeading title="Your latest quiz" />
            <AttemptList
              attempts={attempts.slice(0, 1)}
              onOpenAttempt={(attemptId) => navigation.navigate('QuizResult', { attemptId })}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  activities: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  articles: { gap: spacing.sm },
});
