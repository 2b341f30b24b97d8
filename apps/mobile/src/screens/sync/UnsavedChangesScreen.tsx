import { FlashList } from '@shopify/flash-list';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Text } from '@/components/common/Text';
import { BlockedChangeCard } from '@/components/sync/BlockedChangeCard';
import { UnsavedChangeCard } from '@/components/sync/UnsavedChangeCard';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectBlockedChange, selectUnsavedChanges } from '@/store/selectors/sync';
import { discardUnsavedChanges } from '@/store/thunks/sync';
import type { UnsavedChange } from '@/sync/unsavedChange';
import { SCREEN_PADDING, spacing } from '@/theme/layout';

export function UnsavedChangesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const changes = useAppSelector(selectUnsavedChanges);
  const blockedChange = useAppSelector(selectBlockedChange);
  const [idsToDiscard, setIdsToDiscard] = useState<string[]>([]);

  async function copyChanges(copiedChanges: UnsavedChange[]): Promise<void> {
    await setStringAsync(copiedChanges.map((change) => change.text).join('\n\n'));
    showToast({ message: 'Copied', tone: 'success' });
  }

  function confirmDiscard(): void {
    void dispatch(discardUnsavedChanges(idsToDiscard));
    setIdsToDiscard([]);
  }

  const footer = changes.length > 1 && (
    <BottomBar>
      <Button
        label="Discard all"
        variant="dangerSecondary"
        onPress={() => setIdsToDiscard(changes.map((change) => change.id))}
        style={styles.button}
      />
      <Button label="Copy all" onPress={() => copyChanges(changes)} style={styles.button} />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Unsaved changes" hasBackButton />} footer={footer}>
      {changes.length === 0 && !blockedChange ? (
        <EmptyState
          illustration="done"
          title="No unsaved changes"
          message="If something you typed can’t be saved, it is kept here for you to copy."
        />
      ) : (
        <FlashList
          data={changes}
          keyExtractor={(change) => change.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {blockedChange && <BlockedChangeCard change={blockedChange} />}
              {changes.length > 0 && (
                <Text variant="bodySmall" color="textSecondary">
                  This text couldn’t be saved and is only on this phone. Copy what you still need.
                </Text>
              )}
            </View>
          }
          renderItem={({ item: change }) => (
            <View style={styles.row}>
              <UnsavedChangeCard
                change={change}
                onCopy={() => copyChanges([change])}
                onDiscard={() => setIdsToDiscard([change.id])}
              />
            </View>
          )}
        />
      )}
      <ConfirmDialog
        isVisible={idsToDiscard.length > 0}
        title={
          idsToDiscard.length > 1
            ? `Discard ${idsToDiscard.length} changes?`
            : 'Discard this change?'
        }
        message="The text is removed from this phone and can’t be recovered."
        confirmLabel="Discard"
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setIdsToDiscard([])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_PADDING },
  listHeader: { gap: spacing.lg },
  row: { paddingTop: spacing.md },
  button: { flex: 1 },
});
