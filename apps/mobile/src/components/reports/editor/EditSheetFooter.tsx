import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { spacing } from '@/theme/layout';

interface EditSheetFooterProps {
  deleteLabel: string;
  /** Completes the delete button's accessible name. */
  entityName: string;
  isDeleteDisabled?: boolean;
  isDoneDisabled?: boolean;
  onDelete: () => void;
  onDone: () => void;
}

export function EditSheetFooter({
  deleteLabel,
  entityName,
  isDeleteDisabled,
  isDoneDisabled,
  onDelete,
  onDone,
}: EditSheetFooterProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        label={deleteLabel}
        aria-label={`${deleteLabel} ${entityName}`}
        icon="trash-outline"
        variant="dangerSecondary"
        isDisabled={isDeleteDisabled}
        onPress={onDelete}
        style={styles.button}
      />
      <Button label="Done" isDisabled={isDoneDisabled} onPress={onDone} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
