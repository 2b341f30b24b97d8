import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Question } from '@/content/questions';
import { spacing } from '@/theme/layout';

interface AnswerCardProps {
  question: Question;
  questionNumber: number;
  answerIndex: number | undefined;
  onOpenArticle: () => void;
}

export function AnswerCard({
  question,
  questionNumber,
  answerIndex,
  onOpenArticle,
}: AnswerCardProps): ReactElement {
  const isCorrect = answerIndex === question.correctIndex;
  const correctOption = question.options[question.correctIndex];
  const selectedOption = question.options.find((_, index) => index === answerIndex);
  return (
    <Card style={styles.card}>
      <Text weight="semibold">
        {questionNumber}. {question.prompt}
      </Text>
      {!isCorrect && (
        <Notice tone="warning" icon="close-circle" message={`You chose: ${selectedOption}`} />
      )}
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={`${isCorrect ? 'You got it' : 'Correct answer'}: ${correctOption}`}
      />
      <Text variant="bodySmall" color="textSecondary">
        {question.explanation}
      </Text>
      {!isCorrect && (
        <View style={styles.link}>
          <Button
            variant="text"
            icon="book-outline"
            label="Read about it"
            onPress={onOpenArticle}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  link: { alignItems: 'flex-start', marginBottom: -spacing.sm, marginLeft: -spacing.sm },
});
