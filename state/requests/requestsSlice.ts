import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { TEMPORARY_PLACE_ID } from '../../core/places/place';
import { dataCleared, placeDeleted, temporaryPlaceOpened } from '../actions';

export interface RequestStatus {
  /** The id of the request in flight. A reply with any other id is discarded. */
  pendingId: string | null;
  startedAtMs: number;
  /** Null until a request has settled since launch. */
  lastResult: 'succeeded' | 'failed' | null;
}

const IDLE_STATUS: RequestStatus = { pendingId: null, startedAtMs: 0, lastResult: null };

/** Keyed by place id, or by BOARD_REQUEST_KEY. Not persisted. */
const initialState: Record<string, RequestStatus> = {};

export const requestsSlice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    requestStarted(state, { payload }: PayloadAction<{ key: string; pendingId: string; startedAtMs: number }>) {
      const { key, pendingId, startedAtMs } = payload;
      state[key] = { pendingId, startedAtMs, lastResult: state[key]?.lastResult ?? null };
    },
    requestSettled(state, { payload }: PayloadAction<{ key: string; result: 'succeeded' | 'failed' }>) {
      state[payload.key] = { ...IDLE_STATUS, ...state[payload.key], pendingId: null, lastResult: payload.result };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(placeDeleted, (state, { payload: placeId }) => {
        delete state[placeId];
      })
      .addCase(temporaryPlaceOpened, (state) => {
        delete state[TEMPORARY_PLACE_ID];
      })
      .addCase(dataCleared, () => initialState),
  selectors: { selectRequestStatus: (state, key: string) => state[key] ?? IDLE_STATUS },
});

export const { requestStarted, requestSettled } = requestsSlice.actions;
export const { selectRequestStatus } = requestsSlice.selectors;
