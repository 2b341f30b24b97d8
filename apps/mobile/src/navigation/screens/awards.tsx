import { Screen } from '@/components/common/Screen';

import { Tab } from '../navigators';

export const awardsTab = <Tab.Screen name="Awards" component={Screen} />;
