import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AwardCard, AwardCardSkeleton } from '@/components/awards/AwardCard';
import { Badge } from '@/components/common/Badge';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SyncRefreshControl } from '@/components/common/SyncRefreshControl';
import { AWARD_DESCRIPTIONS } from '@/content/awards';
import { useRefresh } from '@/hooks/useRefresh';
import { useAppSelector } from '@/store/hooks';
import { selectAwards } from '@/store/selectors/entities';
import { selectLoadStatus } from '@/store/selectors/sync';
import { spacing } from '@/theme/layout';

export function AwardsScreen(): ReactElement {
  const awards = useAppSelector(selectAwards);
  const loadStatus = useAppSelector(selectLoadStatus);
  const { refresh } = useRefresh();

  if (awards.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Awards" />}>
        {loadStatus === 'failed' ? (
          <ErrorState
            title="Couldn’t load your awards"
            message="Check your connection and try again."
            onRetry={refresh}
          />
        ) : (
          <ScreenScrollView>
            <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
              {Object.keys(AWARD_DESCRIPTIONS).map((code) => (
                <AwardCardSkeleton key={code} />
              ))}
            </View>
          </ScreenScrollView>
        )}
      </Screen>
    );
  }

  const earnedCount = awards.filter(({ earnedAt }) => earnedAt).length;
  const summary = (
    <View style={styles.summary}>
      <Badge tone="primary" label={`${earnedCount} of ${awards.length}`} />
    </View>
  );
  return (
    <Screen header={<ScreenHeader title="Awards" actions={summary} />}>
      <ScreenScrollView refreshControl={<SyncRefreshControl />}>
        <View style={styles.grid}>
          {awards.map((award) => (
            <AwardCard key={award.code} award={award} />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
