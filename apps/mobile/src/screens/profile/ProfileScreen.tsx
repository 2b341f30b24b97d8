import type { ReactElement } from 'react';

import { VerifyEmailCard } from '@/components/auth/VerifyEmailCard';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionHeading } from '@/components/common/SectionHeading';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { PreferencesCard } from '@/components/profile/PreferencesCard';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { RETENTION_DAYS } from '@/domain/deletedEntries';
import { formatCount } from '@/domain/text';
import type { TabScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser } from '@/store/selectors/entities';
import { selectUnsavedChangeCount } from '@/store/selectors/sync';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement | null {
  const user = useAppSelector(selectCurrentUser);
  const unsavedChangeCount = useAppSelector(selectUnsavedChangeCount);
  if (user === null) return null;

  const hasUnsavedChanges = unsavedChangeCount > 0;
  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <ScreenScrollView>
        <IdentityCard user={user} />
        <VerifyEmailCard />

        <SectionHeading title="Preferences" />
        <PreferencesCard user={user} />

        <SectionHeading title="Your work" />
        <Card isPadded={false}>
          <ListRow
            icon="cloud-offline-outline"
            tone={hasUnsavedChanges ? 'warning' : 'primary'}
            title="Unsaved changes"
            subtitle={
              hasUnsavedChanges
                ? `${formatCount(unsavedChangeCount, 'change')} to look at`
                : 'Nothing needs your attention'
            }
            onPress={() => navigation.navigate('UnsavedChanges')}
          />
          <Divider />
          <ListRow
            icon="trash-outline"
            title="Recently deleted"
            subtitle={`Restore within ${RETENTION_DAYS} days`}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </Card>

        <SectionHeading title="Account" />
        <Card isPadded={false}>
          <ListRow
            icon="key-outline"
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <Divider />
          <SignOutRow />
          <Divider />
          <ListRow
            icon="person-remove-outline"
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
