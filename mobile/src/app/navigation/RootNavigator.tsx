import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { SignInScreen } from '../../features/account';
import {
  AddPlantScreen,
  IdentifyResultsScreen,
  PlantTypePickerScreen,
  SpeciesSearchScreen,
} from '../../features/add-plant';
import { JournalEntryScreen, JournalPhotosScreen } from '../../features/journal';
import { OnboardingScreen } from '../../features/onboarding';
import { PlantFormScreen } from '../../features/plant-form';
import { useOpenedReminderNavigation } from '../../features/reminders';
import { ScheduleFormScreen, ScopePickerScreen } from '../../features/schedules';
import type { RootRoutes } from '../../shared/navigation';
import { PALETTES, type ThemeName, useThemeName } from '../../shared/theme';
import { selectDeviceSettings, useAppSelector } from '../../store';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function createNavigationTheme(themeName: ThemeName) {
  const baseTheme = themeName === 'evening' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: PALETTES[themeName].page } };
}

function TabsScreen() {
  useOpenedReminderNavigation();
  return <TabNavigator />;
}

/** No screen uses a native modal presentation: on iOS it would cover sheets and dialogs. */
export function RootNavigator() {
  const themeName = useThemeName();
  const theme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  const hasCompletedOnboarding = useAppSelector(
    state => selectDeviceSettings(state).hasCompletedOnboarding,
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <Stack.Screen name="Tabs" component={TabsScreen} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen name="AddPlant" component={AddPlantScreen} />
        <Stack.Screen name="IdentifyResults" component={IdentifyResultsScreen} />
        <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} />
        <Stack.Screen name="PlantTypePicker" component={PlantTypePickerScreen} />
        <Stack.Screen name="PlantForm" component={PlantFormScreen} />
        <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
        <Stack.Screen
          name="JournalPhotos"
          component={JournalPhotosScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
        <Stack.Screen name="ScopePicker" component={ScopePickerScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
