import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { RETENTION_DAYS } from '@/domain/deletedEntries';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useToast } from '@/hooks/useToast';
import type { ActionItem } from '@/types/api';

export function DeleteActionItemButton({ item }: { item: ActionItem }): ReactElement {
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteItem(): Promise<void> {
    const actionItemId = item.id;
    setIsConfirming(false);
    navigation.goBack();
    if (!(await enqueueMutation({ type: 'actionItem/delete', actionItemId }))) return;
    showToast({
      message: 'Action item deleted',
      action: {
        label: 'Undo',
        onPress: () => enqueueMutation({ type: 'actionItem/restore', actionItemId }),
      },
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this action item?"
        message={`“${item.title}” leaves the board and its assignees’ links stop working. You can restore it from Recently deleted for ${RETENTION_DAYS} days.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteItem}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
