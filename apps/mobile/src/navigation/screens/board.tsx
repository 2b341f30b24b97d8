import { BoardScreen } from '@/screens/board/BoardScreen';

import { Tab } from '../navigators';

export const boardTab = <Tab.Screen name="Board" component={BoardScreen} />;
