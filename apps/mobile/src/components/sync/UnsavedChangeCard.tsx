import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import type { UnsavedChange } from '@/sync/unsavedChange';
import { getRejectionReason } from '@/sync/unsavedChangeMessages';

import { ChangeCard } from './ChangeCard';

interface UnsavedChangeCardProps {
  change: UnsavedChange;
  onCopy: () => void;
  onDiscard: () => void;
}

export function UnsavedChangeCard({
  change,
  onCopy,
  onDiscard,
}: UnsavedChangeCardProps): ReactElement {
  return (
    <ChangeCard change={change} reason={getRejectionReason(change)}>
      <Button
        label="Discard"
        icon="trash-outline"
        variant="dangerSecondary"
        onPress={onDiscard}
        style={styles.button}
      />
      <Button
        label="Copy"
        icon="copy-outline"
        variant="secondary"
        onPress={onCopy}
        style={styles.button}
      />
    </ChangeCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 120 },
});
