import { combineSlices } from '@reduxjs/toolkit';

import { clockSlice } from './clock.slice';
import { deviceSettingsSlice } from './deviceSettings.slice';
import { mediaSlice } from './media.slice';
import { recordsSlice } from './records.slice';

/**
 * Features augment this interface and inject their slices, so the store imports no feature.
 * @public
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface FeatureSlices {}

export const rootReducer = combineSlices(
  clockSlice,
  deviceSettingsSlice,
  mediaSlice,
  recordsSlice,
).withLazyLoadedSlices<FeatureSlices>();
