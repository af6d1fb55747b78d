export interface Device {
  /** Returns the ISO 3166-1 alpha-2 code of the device's region setting. */
  getCountry(): string;
  getAppVersion(): string;
  uses24HourClock(): boolean;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
