import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/components/common/Button';
import { TextField } from '@/components/forms/TextField';
import { commentSchema, MAX_COMMENT_LENGTH } from '@/domain/commentSchema';
import { createId } from '@/domain/ids';
import { normalizeText } from '@/domain/text';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useEntryDraft } from '@/hooks/useEntryDraft';
import { spacing } from '@/theme/layout';

export function CommentComposer({ actionItemId }: { actionItemId: string }): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const draft = useEntryDraft(`comment:${actionItemId}`);

  function addComment(): void {
    void draft.submit({
      parse: normalizeText,
      getError: (comment) => v.safeParse(commentSchema, { comment }).issues?.[0].message,
      save: (text) =>
        enqueueMutation({ type: 'actionItem/comment', actionItemId, commentId: createId(), text }),
    });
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
        value={draft.text}
        error={draft.error}
        onChangeText={draft.changeText}
      />
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label="Add comment"
        onPress={addComment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
});
