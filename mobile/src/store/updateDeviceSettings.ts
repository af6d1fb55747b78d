import { type DeviceSettings, writeDeviceSettings } from '../data/deviceSettings.repository';
import { deviceSettingsChanged, selectDeviceSettings } from './deviceSettings.slice';
import type { AppThunk } from './types';

export function updateDeviceSettings(changes: Partial<DeviceSettings>): AppThunk<Promise<void>> {
  return (dispatch, getState, { keyValueStore, writeLock }) =>
    writeLock.runExclusive(async () => {
      const settings = { ...selectDeviceSettings(getState()), ...changes };
      await writeDeviceSettings(keyValueStore, settings);
      dispatch(deviceSettingsChanged(settings));
    });
}
