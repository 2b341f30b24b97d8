import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import type { EntryDraft } from '@/hooks/useEntryDraft';
import { spacing } from '@/theme/layout';

interface EntryFieldProps extends TextFieldProps {
  draft: EntryDraft;
  buttonLabel: string;
  onAdd: () => void;
}

/** A field with an Add button. Adding keeps the keyboard open for the next entry. */
export function EntryField({
  draft,
  buttonLabel,
  onAdd,
  ...fieldProps
}: EntryFieldProps): ReactElement {
  function handleChangeText(text: string): void {
    // Some keyboards type a line break into a multiline field instead of submitting it.
    if (text === `${draft.text}\n`) onAdd();
    else draft.changeText(text);
  }

  return (
    <View style={styles.row}>
      <TextField
        isLabelHidden
        value={draft.text}
        error={draft.error}
        onChangeText={handleChangeText}
        onSubmitEditing={() => onAdd()}
        submitBehavior="submit"
        returnKeyType="next"
        enablesReturnKeyAutomatically
        style={styles.field}
        {...fieldProps}
      />
      <Button label="Add" aria-label={buttonLabel} onPress={onAdd} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { paddingHorizontal: spacing.lg },
});
