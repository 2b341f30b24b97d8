import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { AwardsScreen } from '@/screens/awards/AwardsScreen';
import { BoardScreen } from '@/screens/board/BoardScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { TAB_BAR_HEIGHT } from '@/theme/layout';
import { fontFamilies } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import type { HomeTabParamList } from './routes';

const Tab = createBottomTabNavigator<HomeTabParamList>();

const TAB_ICONS = {
  Reports: 'bulb',
  Board: 'albums',
  Learn: 'school',
  Awards: 'trophy',
  Profile: 'person-circle',
} as const satisfies Record<keyof HomeTabParamList, IconName>;

export function HomeTabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused, color }) => {
          const icon = TAB_ICONS[route.name];
          return <Icon name={focused ? icon : `${icon}-outline`} size={24} tint={color} />;
        },
      })}
    >
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Awards" component={AwardsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
});
