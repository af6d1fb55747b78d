import { useFonts } from 'expo-font';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../shared/hooks';
import { FONT_ASSETS } from '../shared/theme';
import {
  appForegrounded,
  loadAppData,
  selectIsLoaded,
  useAppDispatch,
  useAppSelector,
} from '../store';
import { LoadFailedScreen } from './LoadFailedScreen';

/** Keeps the splash screen up until the fonts, the stored theme and the records are loaded. */
export function AppLoader({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(selectIsLoaded);
  const [hasFailed, setHasFailed] = useState(false);
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isSettled = (isLoaded || hasFailed) && (hasFonts || fontError !== null);

  const loadData = useCallback(() => {
    dispatch(loadAppData()).catch((error: unknown) => {
      console.warn('loadAppData failed', error);
      setHasFailed(true);
    });
  }, [dispatch]);
  useEffect(loadData, [loadData]);

  useEffect(() => {
    if (isSettled) device.hideSplashScreen();
  }, [device, isSettled]);

  useEffect(() => {
    if (!isLoaded) return;
    dispatch(appForegrounded());
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') dispatch(appForegrounded());
    });
    return () => subscription.remove();
  }, [dispatch, isLoaded]);

  if (!isSettled) return null;
  return isLoaded ? children : <LoadFailedScreen onRetry={loadData} />;
}
