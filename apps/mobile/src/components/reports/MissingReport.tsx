import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

export function MissingReport(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Report" hasBackButton />}>
      <EmptyState
        illustration="trash"
        title="This report is no longer here"
        message="If it was deleted in the last 30 days, you can restore it."
        action={{
          label: 'Open Recently deleted',
          onPress: () => navigation.navigate('RecentlyDeleted'),
        }}
      />
    </Screen>
  );
}
