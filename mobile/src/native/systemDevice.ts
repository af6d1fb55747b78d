import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance, Linking, Platform, Settings } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getCountry, uses24HourClock } from 'react-native-localize';

import type { Device } from '../platform/Device';
import { NativeLaunchTheme } from './specs/NativeLaunchTheme';

/** Saves `scheme` where native code applies it at the next launch, before JavaScript runs. */
function saveLaunchColorScheme(scheme: string) {
  if (Platform.OS === 'ios') Settings.set({ colorScheme: scheme });
  else NativeLaunchTheme?.saveColorScheme(scheme);
}

export const systemDevice: Device = {
  getCountry,
  getAppVersion: getVersion,
  uses24HourClock,
  openSettings: () => Linking.openSettings(),
  setColorScheme(scheme) {
    saveLaunchColorScheme(scheme);
    Appearance.setColorScheme(scheme);
  },
  hideSplashScreen,
};
