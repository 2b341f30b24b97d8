import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MoveDialogs } from '@/components/board/MoveDialogs';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { STATUS_LABELS, type Status } from '@/domain/transitions';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useMoveActionItem } from '@/hooks/useMoveActionItem';
import type { ActionItem } from '@/types/api';

// The next step's button replaces the one just pressed, so a double tap would take two steps.
const DOUBLE_TAP_INTERVAL_MS = 500;
// Two buttons fit their labels on one line beside icons from this width, at the default font size.
const MIN_WIDTH_FOR_ICONS = 360;

interface NextStepBarProps {
  item: ActionItem;
  nextStatus: Status;
}

export function NextStepBar({ item, nextStatus }: NextStepBarProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const { moveActionItem, dialogProps } = useMoveActionItem();
  const [isThrottled, setIsThrottled] = useState(false);
  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isThrottled]);

  const needsAcknowledgement = item.status === 'todo' && !item.acknowledged;

  const { width, fontScale } = useWindowDimensions();
  const hasIcons = item.status !== 'in_review' || width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const nextStepIcon =
    needsAcknowledgement || nextStatus === 'done' ? 'checkmark' : 'arrow-forward';

  function takeNextStep(): void {
    setIsThrottled(true);
    void (needsAcknowledgement
      ? enqueueMutation({ type: 'actionItem/acknowledge', actionItemId: item.id })
      : moveActionItem(item.id, nextStatus));
  }

  return (
    <BottomBar>
      {item.status === 'in_review' && (
        <Button
          variant="secondary"
          icon={hasIcons ? 'arrow-undo-outline' : undefined}
          label="Send back"
          isDisabled={isThrottled}
          onPress={() => moveActionItem(item.id, 'in_progress')}
          style={styles.button}
        />
      )}
      <Button
        icon={hasIcons ? nextStepIcon : undefined}
        label={needsAcknowledgement ? 'Mark acknowledged' : `Move to ${STATUS_LABELS[nextStatus]}`}
        isDisabled={isThrottled}
        onPress={takeNextStep}
        style={styles.button}
      />
      <MoveDialogs {...dialogProps} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
