import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { PASSING_SCORE, QUESTIONS } from '@/content/questions';
import { spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

const RING_SIZE = 132;
const RING_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function getScoreSummary(score: number): { title: string; message: string } {
  if (score === QUESTIONS.length) {
    return { title: 'A perfect score', message: 'You know the method. Now try it with your team.' };
  }
  if (score >= PASSING_SCORE) {
    return {
      title: 'You passed',
      message: 'You’re ready to lead a brainstorm. See below for what you missed.',
    };
  }
  return {
    title: 'Not there yet',
    message: `You need ${PASSING_SCORE} to pass. Read the reasons below, then try again.`,
  };
}

export function ScoreCard({ score }: { score: number }): ReactElement {
  const { colors } = useTheme();
  const { title, message } = getScoreSummary(score);
  const circleProps = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Score ${score} of ${QUESTIONS.length}`}
        style={styles.ring}
      >
        <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ringDrawing}>
          <Circle {...circleProps} stroke={colors.muted} />
          <Circle
            {...circleProps}
            stroke={score >= PASSING_SCORE ? colors.success : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(RING_CIRCUMFERENCE * score) / QUESTIONS.length, RING_CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_SIZE / 2} ${RING_SIZE / 2})`}
          />
        </Svg>
        <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.score}>
          {score}
        </Text>
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          of {QUESTIONS.length}
        </Text>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  ringDrawing: { position: 'absolute' },
  score: { fontSize: 40, lineHeight: 48 },
});
