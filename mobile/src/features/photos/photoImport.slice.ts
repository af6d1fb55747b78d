import { createSlice } from '@reduxjs/toolkit';

import { rootReducer } from '../../store';

const photoImportSlice = createSlice({
  name: 'photoImport',
  initialState: { pendingCount: 0 },
  reducers: {
    importStarted: state => ({ pendingCount: state.pendingCount + 1 }),
    importSettled: state => ({ pendingCount: state.pendingCount - 1 }),
  },
  selectors: {
    /** Forms disable Save meanwhile, or they would be saved without the photo. */
    selectIsImportingPhoto: state => state.pendingCount > 0,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices {
    photoImport: { pendingCount: number };
  }
}

export const { importStarted, importSettled } = photoImportSlice.actions;
export const { selectIsImportingPhoto } = photoImportSlice.injectInto(rootReducer).selectors;
