import type { Action, StateFromReducersMapObject, ThunkAction, ThunkDispatch } from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';
import type { StoreServices } from '../core/sources/services';
import type { reducers } from './reducers';

export type RootState = StateFromReducersMapObject<typeof reducers>;

export interface ThunkContext extends StoreServices {
  /** Each runs its operations one at a time. */
  queues: Record<'alerts' | 'gateway' | 'reports', LimitFunction>;
  flushStorage: () => Promise<void>;
  /** Returns the signal that the next `abortRequests` aborts. */
  getRequestSignal: () => AbortSignal;
  abortRequests: () => void;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, Action>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, Action>;
