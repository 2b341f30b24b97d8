import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { RETENTION_DAYS } from '@/domain/deletedEntries';

export function MissingEntity({ name }: { name: 'Report' | 'Action item' }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={name} hasBackButton />}>
      <EmptyState
        illustration="trash"
        title={`This ${name.toLowerCase()} is no longer here`}
        message={`If it was deleted in the last ${RETENTION_DAYS} days, you can restore it.`}
        action={{
          label: 'Open Recently deleted',
          onPress: () => navigation.navigate('RecentlyDeleted'),
        }}
      />
    </Screen>
  );
}
