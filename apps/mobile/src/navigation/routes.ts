import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type HomeTabParamList = {
  Reports: undefined;
  Board: { reportId?: string } | undefined;
  Learn: undefined;
  Awards: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;

  Home: NavigatorScreenParams<HomeTabParamList> | undefined;

  ReportEditor: { reportId: string };
  ReportView: { reportId: string };
  RecentlyDeleted: undefined;

  ActionItemForm: { actionItemId?: string; reportId?: string; title?: string } | undefined;
  ActionItemDetail: { actionItemId: string };
  AssignedToMe: undefined;

  Article: { articleId: string };
  Tips: undefined;
  Quiz: undefined;
  QuizResult: { attemptId: string };
  Video: undefined;

  ChangePassword: undefined;
  DeleteAccount: undefined;
  UnsavedChanges: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof HomeTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabParamList, Name>,
  RootScreenProps<'Home'>
>;

// React Navigation reads the route types of `useNavigation()` from this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the library declares a namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
