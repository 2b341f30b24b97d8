import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { TextField } from '@/components/forms/TextField';
import {
  commitAssigneeText,
  isAssigneeTextComplete,
  trimLeadingSeparators,
  type Assignee,
} from '@/domain/assignees';
import type { ActionItemForm } from '@/hooks/useActionItemForm';
import { spacing } from '@/theme/layout';

import { AssigneeChip } from './AssigneeChip';
import { AssigneeNameSheet } from './AssigneeNameSheet';
import { AssigneeSuggestions } from './AssigneeSuggestions';

interface AssigneeFieldProps {
  control: ActionItemForm['control'];
  hint: string;
}

export function AssigneeField({ control, hint }: AssigneeFieldProps): ReactElement {
  const {
    field: { ref, value: list, onChange },
    fieldState,
  } = useController({ control, name: 'assignees' });
  const [commitError, setCommitError] = useState<string>();
  const [editedAssignee, setEditedAssignee] = useState<Assignee | null>(null);

  function changeList(entries: Assignee[], text = list.text): void {
    setCommitError(undefined);
    onChange({ entries, text });
  }

  function commitText(text: string): void {
    const result = commitAssigneeText({ entries: list.entries, text });
    setCommitError(result.error);
    onChange(result.list);
  }

  function changeText(text: string): void {
    if (isAssigneeTextComplete(list.text, text)) commitText(text);
    else changeList(list.entries, trimLeadingSeparators(text));
  }

  function renameAssignee(renamed: Assignee): void {
    changeList(list.entries.map((entry) => (entry.email === renamed.email ? renamed : entry)));
    setEditedAssignee(null);
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Assignees"
        icon="mail-outline"
        placeholder="Type or paste emails"
        hint={hint}
        error={commitError ?? fieldState.error?.message}
        value={list.text}
        onChangeText={changeText}
        onSubmitEditing={() => commitText(list.text)}
        submitBehavior={list.text === '' ? 'blurAndSubmit' : 'submit'}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          list.text !== '' && (
            <IconButton
              icon="add-circle"
              label="Add assignee"
              onPress={() => commitText(list.text)}
            />
          )
        }
      />
      {list.entries.length > 0 && (
        <View style={styles.chips}>
          {list.entries.map((entry) => (
            <AssigneeChip
              key={entry.email}
              assignee={entry}
              onEditName={() => setEditedAssignee(entry)}
              onRemove={() => changeList(list.entries.filter(({ email }) => email !== entry.email))}
            />
          ))}
        </View>
      )}
      <AssigneeSuggestions
        list={list}
        onSelect={(assignee) => changeList([...list.entries, assignee], '')}
      />
      {editedAssignee && <AssigneeNameSheet assignee={editedAssignee} onClose={renameAssignee} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
