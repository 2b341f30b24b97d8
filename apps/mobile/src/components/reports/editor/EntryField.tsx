import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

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
  ref,
  ...fieldProps
}: EntryFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  function handleAddPress(): void {
    inputRef.current?.focus();
    onAdd();
  }

  function handleChangeText(text: string): void {
    // Some keyboards type a line break into a multiline field instead of submitting it.
    if (text === `${draft.text}\n`) onAdd();
    else draft.changeText(text);
  }

  return (
    <View style={styles.row}>
      <TextField
        ref={inputRef}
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
      <Button label="Add" aria-label={buttonLabel} onPress={handleAddPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { paddingHorizontal: spacing.lg },
});
