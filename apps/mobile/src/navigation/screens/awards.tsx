import { AwardsScreen } from '@/screens/awards/AwardsScreen';

import { Tab } from '../navigators';

export const awardsTab = <Tab.Screen name="Awards" component={AwardsScreen} />;
