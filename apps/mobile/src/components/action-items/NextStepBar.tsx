import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MoveDialogs } from '@/components/board/MoveDialogs';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { needsAcknowledgement, STATUS_LABELS } from '@/domain/transitions';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useIsRecentlyChanged } from '@/hooks/useIsRecentlyChanged';
import { useMoveActionItem } from '@/hooks/useMoveActionItem';
import type { ActionItem, ActionItemStatus } from '@/types/api';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface NextStepBarProps {
  item: ActionItem;
  nextStatus: ActionItemStatus;
}

export function NextStepBar({ item, nextStatus }: NextStepBarProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const { moveActionItem, dialogProps } = useMoveActionItem();
  const isUnacknowledged = needsAcknowledgement(item);

  // The next step's button replaces the one just pressed, so a double tap would take two steps.
  const isThrottled = useIsRecentlyChanged(
    `${item.status}:${item.acknowledged}`,
    DOUBLE_TAP_INTERVAL_MS,
  );
  // The item changes only once the step is stored, which can take longer than a double tap.
  const isSavingRef = useRef(false);
  const isCompactWidth = useIsCompactWidth();
  const hasIcons = item.status !== 'in_review' || !isCompactWidth;
  const nextStepIcon = isUnacknowledged || nextStatus === 'done' ? 'checkmark' : 'arrow-forward';

  async function takeNextStep(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await (isUnacknowledged
      ? enqueueMutation({ type: 'actionItem/acknowledge', actionItemId: item.id })
      : moveActionItem(item.id, nextStatus));
    isSavingRef.current = false;
  }

  return (
    <BottomBar>
      {item.status === 'in_review' && (
        <Button
          variant="secondary"
          icon={hasIcons ? 'arrow-undo-outline' : undefined}
          label="Send back"
          isDisabled={isThrottled}
          onPress={() => void moveActionItem(item.id, 'in_progress')}
          style={styles.button}
        />
      )}
      <Button
        icon={hasIcons ? nextStepIcon : undefined}
        label={isUnacknowledged ? 'Mark acknowledged' : `Move to ${STATUS_LABELS[nextStatus]}`}
        isDisabled={isThrottled}
        onPress={() => void takeNextStep()}
        style={styles.button}
      />
      <MoveDialogs {...dialogProps} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
