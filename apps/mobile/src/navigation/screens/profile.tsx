import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';

import { Stack, Tab } from '../navigators';

export const profileTab = <Tab.Screen name="Profile" component={ProfileScreen} />;

export const profileScreens = (
  <>
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
