import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { FormTextField } from '@/components/forms/FormTextField';
import { formatAssigneeNames } from '@/domain/cardSummary';
import { commentSchema, MAX_COMMENT_LENGTH } from '@/domain/commentSchema';
import { useDraftStore } from '@/hooks/useDraft';
import type { ActionItem } from '@/types/api';

interface SendBackSheetProps {
  item: ActionItem;
  /** Resolves true once the comment is saved. Until then it is kept as a draft. */
  onSubmit: (comment: string) => Promise<boolean>;
  onClose: () => void;
}

export function SendBackSheet({ item, onSubmit, onClose }: SendBackSheetProps): ReactElement {
  const drafts = useDraftStore();
  const draftKey = `sendBack:${item.id}`;
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(commentSchema),
    defaultValues: { comment: drafts.getDraft(draftKey) },
  });

  const submitComment = handleSubmit(async ({ comment }) => {
    if (await onSubmit(comment)) drafts.setDraft(draftKey, '');
  });

  return (
    <BottomSheet
      isVisible
      title="Send back"
      onClose={onClose}
      footer={
        <Button label="Send back" icon="arrow-undo-outline" onPress={() => void submitComment()} />
      }
    >
      <Text variant="bodySmall" color="textSecondary">
        “{item.title}” returns to In Progress, and your comment is emailed to{' '}
        {formatAssigneeNames(item.assignments)}.
      </Text>
      <FormTextField
        control={control}
        name="comment"
        label="What needs to change?"
        multiline
        minLineCount={3}
        autoFocus
        characterLimit={MAX_COMMENT_LENGTH}
        onChangeText={(text) => drafts.setDraft(draftKey, text)}
      />
    </BottomSheet>
  );
}
