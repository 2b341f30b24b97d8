import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/forms/TextField';
import { commentSchema, MAX_COMMENT_LENGTH } from '@/domain/commentSchema';
import { createId } from '@/domain/ids';
import { useDraft } from '@/hooks/useDraft';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { spacing } from '@/theme/layout';

export function CommentComposer({ actionItemId }: { actionItemId: string }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const [draft, setDraft] = useDraft(`comment:${actionItemId}`);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  async function addComment(): Promise<void> {
    const result = commentSchema.safeParse({ comment: draft });
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    setIsSaving(true);
    const isSaved = await enqueueMutation({
      type: 'actionItem/comment',
      actionItemId,
      commentId: createId(),
      text: result.data.comment,
    });
    if (isSaved) setDraft('');
    setIsSaving(false);
  }

  return (
    <View style={styles.composer}>
      <TextField
        label="Comment"
        isLabelHidden
        placeholder="Write a comment. Assignees can read it."
        characterLimit={MAX_COMMENT_LENGTH}
        multiline
        minLineCount={2}
        value={draft}
        error={error}
        onChangeText={(text) => {
          setDraft(text);
          setError(undefined);
        }}
      />
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label="Add comment"
        isLoading={isSaving}
        onPress={addComment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
});
