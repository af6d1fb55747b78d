import { addListener, createAction } from '@reduxjs/toolkit';

import type { AppDispatch, RootState, ThunkContext } from './types';

export const addAppListener = addListener.withTypes<RootState, AppDispatch, ThunkContext>();

/** Dispatched once the UI has launched and loaded, and on every return to the foreground. */
export const appForegrounded = createAction('app/foregrounded');
