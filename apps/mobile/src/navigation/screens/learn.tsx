import { Screen } from '@/components/common/Screen';

import { Tab } from '../navigators';

export const learnTab = <Tab.Screen name="Learn" component={Screen} />;

export const learnScreens = <></>;
