import { Fragment, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { hasAssigneeToRemind } from '@/domain/reminders';
import type { ActionItem } from '@/types/api';

import { AssignmentRow } from './AssignmentRow';
import { ReminderButton } from './ReminderButton';

export function AssignmentList({ item }: { item: ActionItem }): ReactElement {
  return (
    <Card isPadded={false}>
      {item.assignments.map((assignment, index) => (
        <Fragment key={assignment.email}>
          {index > 0 && <Divider />}
          <AssignmentRow assignment={assignment} />
        </Fragment>
      ))}
      {hasAssigneeToRemind(item) && (
        <>
          <Divider />
          <ReminderButton item={item} />
        </>
      )}
    </Card>
  );
}
