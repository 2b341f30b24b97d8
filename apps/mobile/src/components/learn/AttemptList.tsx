import { Fragment, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { PASSING_SCORE, QUESTIONS } from '@/content/questions';
import { formatTimestamp } from '@/domain/dates';
import type { QuizAttempt } from '@/types/api';

interface AttemptListProps {
  attempts: QuizAttempt[];
  onOpenAttempt: (attemptId: string) => void;
}

export function AttemptList({ attempts, onOpenAttempt }: AttemptListProps): ReactElement {
  return (
    <Card isPadded={false}>
      {attempts.map(({ id, score, takenAt }, index) => {
        const hasPassed = score >= PASSING_SCORE;
        return (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={hasPassed ? 'checkmark' : 'refresh'}
              tone={hasPassed ? 'success' : 'neutral'}
              title={`${score} of ${QUESTIONS.length}${hasPassed ? ' · Passed' : ''}`}
              subtitle={formatTimestamp(takenAt)}
              onPress={() => onOpenAttempt(id)}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
