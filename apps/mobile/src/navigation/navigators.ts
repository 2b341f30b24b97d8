import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

import type { HomeTabParamList, RootStackParamList } from './routes';

export const Stack = createStackNavigator<RootStackParamList>();
export const Tab = createBottomTabNavigator<HomeTabParamList>();
