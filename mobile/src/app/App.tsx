import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { i18n } from '../i18n';
import type { Services } from '../platform/Services';
import { ServicesContext } from '../shared/hooks';
import { ConfirmProvider, OverlayHost, SnackbarProvider } from '../shared/ui';
import type { AppStore } from '../store';
import { AppLoader } from './AppLoader';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './providers/ThemeProvider';

interface AppProps {
  services: Services;
  store: AppStore;
  windowMetrics?: Metrics | null;
}

export function App({ services, store, windowMetrics = initialWindowMetrics }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={windowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <I18nextProvider i18n={i18n}>
                <AppContent />
              </I18nextProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Sheets and dialogs use the inner host, so they can request a confirmation above them. */
function AppContent() {
  return (
    <ThemeProvider>
      <SnackbarProvider>
        <OverlayHost>
          <ConfirmProvider>
            <OverlayHost>
              <AppLoader>
                <RootNavigator />
              </AppLoader>
            </OverlayHost>
          </ConfirmProvider>
        </OverlayHost>
      </SnackbarProvider>
    </ThemeProvider>
  );
}
