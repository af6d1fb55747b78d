import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountScreen } from '../../features/account';
import { GroupsScreen } from '../../features/groups';
import { PlantDetailScreen } from '../../features/plants';
import { CareHistoryScreen, SchedulesScreen } from '../../features/schedules';
import { AboutScreen, SettingsScreen } from '../../features/settings';
import { ShelfScreen } from '../../features/shelf';
import { TodayScreen } from '../../features/today';
import type { TabRoutes, TabStackRoutes } from '../../shared/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<TabStackRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

const plantScreens = (
  <>
    <Stack.Screen name="PlantDetail" component={PlantDetailScreen} />
    <Stack.Screen name="CareHistory" component={CareHistoryScreen} />
  </>
);

function TodayStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Today" component={TodayScreen} />
      {plantScreens}
    </Stack.Navigator>
  );
}

function ShelfStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Shelf" component={ShelfScreen} />
      {plantScreens}
    </Stack.Navigator>
  );
}

function SchedulesStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Schedules" component={SchedulesScreen} />
      {plantScreens}
    </Stack.Navigator>
  );
}

function SettingsStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="TodayTab" component={TodayStack} />
      <Tabs.Screen name="ShelfTab" component={ShelfStack} />
      <Tabs.Screen name="SchedulesTab" component={SchedulesStack} />
      <Tabs.Screen name="SettingsTab" component={SettingsStack} />
    </Tabs.Navigator>
  );
}
