import { ActionItemDetailScreen } from '@/screens/action-items/ActionItemDetailScreen';
import { ActionItemFormScreen } from '@/screens/action-items/ActionItemFormScreen';
import { AssignedToMeScreen } from '@/screens/action-items/AssignedToMeScreen';

import { Stack } from '../navigators';

export const actionItemScreens = (
  <>
    <Stack.Screen name="ActionItemForm" component={ActionItemFormScreen} />
    <Stack.Screen name="ActionItemDetail" component={ActionItemDetailScreen} />
    <Stack.Screen name="AssignedToMe" component={AssignedToMeScreen} />
  </>
);
