import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '../../core/places/place';
import { dataCleared, placeAdded, placeSelected, temporaryPlaceOpened, type PlaceInsertion } from '../actions';

export interface Toast {
  message: string;
  /** The deleted place that Undo restores. */
  undo?: PlaceInsertion;
}

export type AlertFailure = 'permissionDenied' | 'registrationRefused';

/** State that lasts until the app closes. */
interface SessionState {
  temporaryPlace: Place | null;
  pin: { placeId: string; intervalStart: string } | null;
  toast: Toast | null;
  alertFailure: AlertFailure | null;
}

const initialState: SessionState = { temporaryPlace: null, pin: null, toast: null, alertFailure: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    temporaryPlaceClosed: (state) => ({ ...state, temporaryPlace: null, pin: null }),
    pinChanged: (state, { payload }: PayloadAction<SessionState['pin']>) => ({ ...state, pin: payload }),
    toastShown: (state, { payload }: PayloadAction<Toast>) => ({ ...state, toast: payload }),
    toastDismissed: (state) => ({ ...state, toast: null }),
    alertFailureChanged: (state, { payload }: PayloadAction<AlertFailure | null>) => ({
      ...state,
      alertFailure: payload,
    }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(temporaryPlaceOpened, (state, { payload }) => ({ ...state, temporaryPlace: payload, pin: null }))
      .addCase(dataCleared, () => initialState)
      .addMatcher(isAnyOf(placeAdded, placeSelected), (state) => ({ ...state, temporaryPlace: null, pin: null })),
  selectors: { selectToast: (state) => state.toast },
});

export const { temporaryPlaceClosed, pinChanged, toastShown, toastDismissed, alertFailureChanged } =
  sessionSlice.actions;
export const { selectToast } = sessionSlice.selectors;
