import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_DEVICE_SETTINGS, type DeviceSettings } from '../data/deviceSettings.repository';

export const deviceSettingsSlice = createSlice({
  name: 'deviceSettings',
  initialState: DEFAULT_DEVICE_SETTINGS,
  reducers: {
    deviceSettingsChanged: (_state, action: PayloadAction<DeviceSettings>) => action.payload,
  },
  selectors: { selectDeviceSettings: state => state },
});

export const { deviceSettingsChanged } = deviceSettingsSlice.actions;
export const { selectDeviceSettings } = deviceSettingsSlice.selectors;
