import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList, TabParamList } from './routes';

export const Stack = createNativeStackNavigator<StackParamList>();
export const Tab = createBottomTabNavigator<TabParamList>();

/** Each screen renders its own `Header`. */
export const SCREEN_OPTIONS = { headerShown: false };
