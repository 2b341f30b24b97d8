import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AwardCelebration } from '@/components/awards/AwardCelebration';
import { ActionItemDetailScreen } from '@/screens/action-items/ActionItemDetailScreen';
import { ActionItemFormScreen } from '@/screens/action-items/ActionItemFormScreen';
import { AssignedToMeScreen } from '@/screens/action-items/AssignedToMeScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { ArticleScreen } from '@/screens/learn/ArticleScreen';
import { QuizResultScreen } from '@/screens/learn/QuizResultScreen';
import { QuizScreen } from '@/screens/learn/QuizScreen';
import { TipsScreen } from '@/screens/learn/TipsScreen';
import { VideoScreen } from '@/screens/learn/VideoScreen';
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { RecentlyDeletedScreen } from '@/screens/reports/RecentlyDeletedScreen';
import { ReportEditorScreen } from '@/screens/reports/ReportEditorScreen';
import { ReportViewScreen } from '@/screens/reports/ReportViewScreen';
import { UnsavedChangesScreen } from '@/screens/sync/UnsavedChangesScreen';
import { useAppSelector } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/selectors/session';

import { HomeTabs } from './HomeTabs';
import type { RootStackParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const navigationTheme = useNavigationTheme();
  const isReducedMotion = useReducedMotion();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isReducedMotion ? 'none' : undefined,
          // By default, turning the animation off also turns off the swipe back.
          gestureEnabled: Platform.OS === 'ios',
          // Without an animation a detached screen gets `display: none`. Its FlashLists then measure
          // rows of height 0, mount all of them and lose their scroll position.
          detachPreviousScreen: false,
        }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="ReportEditor" component={ReportEditorScreen} />
            <Stack.Screen name="ReportView" component={ReportViewScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="ActionItemForm" component={ActionItemFormScreen} />
            <Stack.Screen name="ActionItemDetail" component={ActionItemDetailScreen} />
            <Stack.Screen name="AssignedToMe" component={AssignedToMeScreen} />
            <Stack.Screen name="Article" component={ArticleScreen} />
            <Stack.Screen name="Tips" component={TipsScreen} />
            <Stack.Screen name="Quiz" component={QuizScreen} />
            <Stack.Screen name="QuizResult" component={QuizResultScreen} />
            <Stack.Screen name="Video" component={VideoScreen} />
            <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
      {isSignedIn && <AwardCelebration />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
