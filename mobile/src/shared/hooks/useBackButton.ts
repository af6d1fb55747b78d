import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, routes Android's back button to `onPress` instead of the navigator. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}
