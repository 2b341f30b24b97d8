import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectIsQueueBlocked, selectPendingCount } from '@/store/selectors/sync';

function BlockedQueueBadge(): ReactElement {
  const navigation = useNavigation();
  return (
    <Badge
      label="Not syncing"
      tone="danger"
      icon="alert-circle-outline"
      onPress={() => navigation.navigate('UnsavedChanges')}
    />
  );
}

function WaitingChangesBadge(): ReactElement {
  const pendingCount = useAppSelector(selectPendingCount);
  const label = pendingCount === 0 ? 'Offline' : `Offline · ${pendingCount} waiting`;
  return (
    <View role="status" aria-live="polite">
      <Badge label={label} tone="warning" icon="cloud-offline-outline" />
    </View>
  );
}

/** Renders nothing while changes reach the server. */
export function OfflineBadge(): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const isQueueBlocked = useAppSelector(selectIsQueueBlocked);
  if (isOffline) return <WaitingChangesBadge />;
  return isQueueBlocked ? <BlockedQueueBadge /> : null;
}
