import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Tracks which media files are on this device. A synced record can arrive before its file. */
const initialState: Record<string, boolean> = {};

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaStored(state, { payload: fileNames }: PayloadAction<string[]>) {
      for (const fileName of fileNames) state[fileName] = true;
    },
    mediaDeleted(state, { payload: fileNames }: PayloadAction<string[]>) {
      for (const fileName of fileNames) state[fileName] = false;
    },
  },
  selectors: {
    selectIsMediaStored: (state, fileName: string | null) =>
      fileName !== null && state[fileName] === true,
  },
});

export const { mediaStored, mediaDeleted } = mediaSlice.actions;
export const { selectIsMediaStored } = mediaSlice.selectors;
