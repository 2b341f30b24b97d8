import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectIsQueueBlocked, selectPendingCount } from '@/store/selectors/sync';

// In a narrower window, a tab's title and its buttons would cut off the count.
const MIN_FULL_LABEL_WINDOW_WIDTH = 390;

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
  const { width, fontScale } = useWindowDimensions();
  const hasChanges = pendingCount > 0;
  const isCompact = hasChanges && width / fontScale < MIN_FULL_LABEL_WINDOW_WIDTH;
  const label = hasChanges ? `Offline · ${pendingCount}${isCompact ? '' : ' waiting'}` : 'Offline';
  const description = hasChanges
    ? `Offline, ${formatCount(pendingCount, 'change')} waiting`
    : 'Offline';
  return (
    <View accessible role="status" aria-label={description}>
      <Badge label={label} tone="warning" icon={isCompact ? undefined : 'cloud-offline-outline'} />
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
