export interface Device {
  /** Returns the ISO 3166-1 alpha-2 code of the device's region setting. */
  getCountry(): string;
  getAppVersion(): string;
  uses24HourClock(): boolean;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Sets the appearance of system UI shown for this app, such as the date picker. */
  setColorScheme(scheme: 'light' | 'dark' | 'unspecified'): void;
  hideSplashScreen(): void;
}
