import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { useRefresh } from '@/hooks/useRefresh';
import { useAppDispatch } from '@/store/hooks';
import { skipBlockedMutation } from '@/store/thunks/sync';
import type { UnsavedChange } from '@/sync/unsavedChange';

import { ChangeCard } from './ChangeCard';

export function BlockedChangeCard({ change }: { change: UnsavedChange }): ReactElement {
  const dispatch = useAppDispatch();
  const { isRefreshing, refresh } = useRefresh();
  const skipOutcome = change.text === '' ? 'undoes it' : 'keeps your text here';
  return (
    <ChangeCard
      change={change}
      reason={`This change keeps failing, and later changes wait behind it. Skipping ${skipOutcome}.`}
    >
      <Button
        label="Skip"
        variant="dangerSecondary"
        onPress={() => dispatch(skipBlockedMutation(change.id))}
        style={styles.button}
      />
      <Button
        label="Try again"
        variant="secondary"
        isLoading={isRefreshing}
        onPress={refresh}
        style={styles.button}
      />
    </ChangeCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 120 },
});
