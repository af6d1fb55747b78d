import manifest from '@sunsill/mobile/package.json';
import type { Device } from '@sunsill/mobile/src/platform/Device';

export const browserDevice: Device = {
  getCountry: () => navigator.language.match(/-([A-Z]{2})/)?.[1] ?? 'US',
  getAppVersion: () => manifest.version,
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
  // The control panel holds the preview's permission switches.
  openSettings: async () => document.getElementById('controls')?.focus(),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  },
  hideSplashScreen: () => document.body.classList.add('launched'),
};
