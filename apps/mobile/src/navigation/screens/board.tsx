import { Screen } from '@/components/common/Screen';

import { Tab } from '../navigators';

export const boardTab = <Tab.Screen name="Board" component={Screen} />;
