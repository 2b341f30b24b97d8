import { Screen } from '@/components/common/Screen';

import { Tab } from '../navigators';

export const reportsTab = <Tab.Screen name="Reports" component={Screen} />;

export const reportScreens = <></>;
