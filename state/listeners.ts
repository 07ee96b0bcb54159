import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { dataCleared, placeAdded, placeDeleted, placeSelected, temporaryPlaceOpened } from './actions';
import { updateBackgroundTask } from './alerts/backgroundCheck';
import { reconcileAlerts } from './alerts/reconcileAlerts';
import { syncSubscriptions } from './alerts/syncSubscriptions';
import { placeChanged } from './places/placesSlice';
import { readingReceived } from './readings/readingsSlice';
import { refreshActiveReadingIfDue } from './readings/refreshReadings';
import { temporaryPlaceClosed } from './session/sessionSlice';
import { settingsChanged } from './settings/settingsSlice';
import type { AppDispatch, RootState } from './types';

const isActivePlaceChange = isAnyOf(
  placeAdded,
  placeSelected,
  placeDeleted,
  temporaryPlaceOpened,
  temporaryPlaceClosed,
);
const isAlertSettingsChange = isAnyOf(placeAdded, placeChanged, placeDeleted, settingsChanged, dataCleared);

const LISTENERS = [
  { matcher: isActivePlaceChange, createThunk: refreshActiveReadingIfDue },
  { matcher: isAlertSettingsChange, createThunk: syncSubscriptions },
  { matcher: isAlertSettingsChange, createThunk: updateBackgroundTask },
  { matcher: isAnyOf(isAlertSettingsChange, readingReceived), createThunk: reconcileAlerts },
];

export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  for (const { matcher, createThunk } of LISTENERS) {
    startListening({
      predicate: matcher,
      effect: (_action, { dispatch }) => dispatch(createThunk()),
    });
  }
  return middleware;
}
