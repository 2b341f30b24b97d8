import { Screen } from '@/components/common/Screen';

import { Stack } from '../navigators';

export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={Screen} />
  </>
);
