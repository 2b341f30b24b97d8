import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/common/Icon';
import { TAB_BAR_HEIGHT } from '@/theme/layout';
import { fontFamilies } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Tab } from './navigators';
import type { HomeTabParamList } from './routes';
import { awardsTab } from './screens/awards';
import { boardTab } from './screens/board';
import { learnTab } from './screens/learn';
import { profileTab } from './screens/profile';
import { reportsTab } from './screens/reports';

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
      {reportsTab}
      {boardTab}
      {learnTab}
      {awardsTab}
      {profileTab}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
});
