import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

export function MissingActionItem(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Action item" hasBackButton />}>
      <EmptyState
        illustration="trash"
        title="This action item was deleted"
        message="You can restore it for 30 days."
        action={{
          label: 'Open Recently deleted',
          onPress: () => navigation.navigate('RecentlyDeleted'),
        }}
      />
    </Screen>
  );
}
