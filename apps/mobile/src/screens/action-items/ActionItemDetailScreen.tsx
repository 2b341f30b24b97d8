import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionItemSummary } from '@/components/action-items/ActionItemSummary';
import { AssignmentList } from '@/components/action-items/AssignmentList';
import { CommentComposer } from '@/components/action-items/CommentComposer';
import { DeleteActionItemButton } from '@/components/action-items/DeleteActionItemButton';
import { NextStepBar } from '@/components/action-items/NextStepBar';
import { NextStepNotice } from '@/components/action-items/NextStepNotice';
import { Timeline } from '@/components/action-items/Timeline';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { MissingEntity } from '@/components/reports/MissingEntity';
import { buildTimeline } from '@/domain/timeline';
import { getNextStatus } from '@/domain/transitions';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectActionItemById } from '@/store/selectors/entities';
import { spacing } from '@/theme/layout';

export function ActionItemDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ActionItemDetail'>): ReactElement {
  const { actionItemId } = route.params;
  const item = useAppSelector((state) => selectActionItemById(state, actionItemId));
  if (item === undefined) return <MissingEntity name="Action item" />;

  const nextStatus = getNextStatus(item.status);
  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => navigation.navigate('ActionItemForm', { actionItemId })}
      />
      <DeleteActionItemButton item={item} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title="Action item" hasBackButton actions={actions} />}
      footer={nextStatus && <NextStepBar item={item} nextStatus={nextStatus} />}
    >
      <ScreenScrollView>
        <ActionItemSummary item={item} />
        <NextStepNotice item={item} />
        <SectionHeading title="Assignees" />
        <AssignmentList item={item} />
        <SectionHeading title="History and comments" />
        <Card style={styles.history}>
          <CommentComposer actionItemId={actionItemId} />
          <Timeline events={buildTimeline(item)} collapsedCount={6} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  history: { gap: spacing.md, padding: spacing.md },
});
