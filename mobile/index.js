import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createApiClient } from './src/api/client';
import { App } from './src/app/App';
import { startStore } from './src/app/startStore';
import { createNativeServices } from './src/native/createNativeServices';

void preventAutoHideAsync();

// The bundler inlines each variable after scripts/buildSettings.js has validated it.
const services = createNativeServices(createApiClient(process.env.EXPO_PUBLIC_SERVER_URL), {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

// Runs while the bundle loads, because a reminder action can launch the app with no React tree.
const store = startStore(services);

registerRootComponent(() => createElement(App, { services, store }));
