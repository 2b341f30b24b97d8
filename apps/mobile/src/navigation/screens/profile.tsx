import { Screen } from '@/components/common/Screen';

import { Tab } from '../navigators';

export const profileTab = <Tab.Screen name="Profile" component={Screen} />;

export const profileScreens = <></>;
