import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { Services } from '../platform/Services';
import type { rootReducer } from './rootReducer';

export interface ThunkContext extends Services {
  /** Serializes every read-modify-write of the database together with its store update. */
  writeLock: Mutex;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
