import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssignedItemList } from '@/components/action-items/AssignedItemList';
import { VerifyEmailCard } from '@/components/auth/VerifyEmailCard';
import { ErrorState } from '@/components/common/ErrorState';
import { Illustration } from '@/components/common/Illustration';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SkeletonList } from '@/components/common/Skeleton';
import { useRefresh } from '@/hooks/useRefresh';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/selectors/entities';
import { selectLoadStatus } from '@/store/selectors/sync';
import { spacing } from '@/theme/layout';

export function AssignedToMeScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Assigned to me" hasBackButton />}>
      <AssignedToMeContent />
    </Screen>
  );
}

function AssignedToMeContent(): ReactElement {
  const user = useAppSelector(selectCurrentUser);
  const loadStatus = useAppSelector(selectLoadStatus);
  const { refresh } = useRefresh();

  // People open this screen right after an assignment email, sooner than the next periodic pull.
  useEffect(() => {
    void refresh();
  }, [refresh]);

  if (!user?.emailVerifiedAt) {
    return (
      <ScreenScrollView>
        <View style={styles.illustration}>
          <Illustration name="inbox" />
        </View>
        <VerifyEmailCard />
      </ScreenScrollView>
    );
  }
  if (loadStatus === 'loading') return <SkeletonList />;
  if (loadStatus === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load your action items"
        message="Check your connection and try again."
        onRetry={refresh}
      />
    );
  }
  return <AssignedItemList email={user.email} />;
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: spacing.md },
});
