import { UnsavedChangesScreen } from '@/screens/sync/UnsavedChangesScreen';

import { Stack } from '../navigators';

export const syncScreens = <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />;
