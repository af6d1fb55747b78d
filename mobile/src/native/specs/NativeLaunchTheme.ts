import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** React Native's codegen requires this file's name prefix and the interface name `Spec`. */
interface Spec extends TurboModule {
  saveColorScheme(scheme: string): void;
}

/** Implemented by LaunchThemeModule.kt; null on iOS. */
export const NativeLaunchTheme = TurboModuleRegistry.get<Spec>('LaunchTheme');
