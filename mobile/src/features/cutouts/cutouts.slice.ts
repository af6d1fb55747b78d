import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Plant } from '@sunsill/core';

import { rootReducer, type RootState } from '../../store';
import type { CutoutFailure } from './cutoutFailure';

type CutoutStatus = 'none' | 'pending' | 'ready' | 'failed';

interface CutoutRequest {
  photoFileName: string;
  isRunning: boolean;
  failure?: CutoutFailure;
}

/** Requests by photo file name. Never persisted, so none stays pending after the app is killed. */
const initialState: Record<string, CutoutRequest> = {};

const cutoutsSlice = createSlice({
  name: 'cutouts',
  initialState,
  reducers: {
    cutoutRequestChanged(state, { payload }: PayloadAction<CutoutRequest>) {
      state[payload.photoFileName] = payload;
    },
  },
  selectors: {
    selectRequest: (state, { photoFileName }: Plant) =>
      photoFileName === null ? undefined : state[photoFileName],
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices {
    cutouts: typeof initialState;
  }
}

const { selectRequest } = cutoutsSlice.injectInto(rootReducer).selectors;

export const { cutoutRequestChanged } = cutoutsSlice.actions;

export function selectCutoutStatus(state: RootState, plant: Plant): CutoutStatus {
  if (plant.displayMode !== 'photo' || plant.photoFileName === null) return 'none';
  if (plant.cutoutFileName !== null) return 'ready';
  return selectRequest(state, plant)?.isRunning ? 'pending' : 'failed';
}

/** Meaningful only while the plant's status is `failed`. */
export function selectCutoutFailure(state: RootState, plant: Plant): CutoutFailure {
  return selectRequest(state, plant)?.failure ?? 'interrupted';
}
