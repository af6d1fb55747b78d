import type { KeyValueStore } from '../platform/KeyValueStore';

const STORAGE_KEY = 'deviceSettings';

/** Settings of this installation, which are never synced. */
export interface DeviceSettings {
  theme: 'daylight' | 'evening' | 'system';
  shelfView: 'shelf' | 'gallery' | 'list';
  shelfGrouping: 'room' | 'collection' | 'none';
  hasCompletedOnboarding: boolean;
  hasRequestedNotifications: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  theme: 'system',
  shelfView: 'shelf',
  shelfGrouping: 'room',
  hasCompletedOnboarding: false,
  hasRequestedNotifications: false,
};

export async function readDeviceSettings(store: KeyValueStore): Promise<DeviceSettings> {
  const json = await store.getItem(STORAGE_KEY);
  return { ...DEFAULT_DEVICE_SETTINGS, ...(JSON.parse(json ?? '{}') as Partial<DeviceSettings>) };
}

export function writeDeviceSettings(store: KeyValueStore, settings: DeviceSettings): Promise<void> {
  return store.setItem(STORAGE_KEY, JSON.stringify(settings));
}
