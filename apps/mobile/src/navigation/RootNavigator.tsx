import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AwardCelebration } from '@/components/awards/AwardCelebration';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/selectors/session';
import { useTheme } from '@/theme/useTheme';

import { HomeTabs } from './HomeTabs';
import { Stack } from './navigators';
import { actionItemScreens } from './screens/actionItems';
import { authScreens } from './screens/auth';
import { learnScreens } from './screens/learn';
import { profileScreens } from './screens/profile';
import { reportScreens } from './screens/reports';
import { syncScreens } from './screens/sync';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const navigationTheme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
          // Without an animation a detached screen gets `display: none`. Its FlashLists then measure
          // rows of height 0, mount all of them and lose their scroll position.
          detachPreviousScreen: false,
        }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            {reportScreens}
            {actionItemScreens}
            {learnScreens}
            {profileScreens}
            {syncScreens}
          </>
        ) : (
          authScreens
        )}
      </Stack.Navigator>
      {isSignedIn && <AwardCelebration />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
