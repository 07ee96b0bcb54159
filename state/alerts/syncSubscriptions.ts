import { isServerForecastUsable } from '../../core/alerts/chooseAlertForecast';
import { placeChanged } from '../places/placesSlice';
import { selectReading } from '../readings/readingSelectors';
import { alertFailureChanged } from '../session/sessionSlice';
import { selectInstallId, selectQuietHours } from '../settings/settingsSlice';
import type { AppThunk } from '../types';
import { selectAlertPlaces } from './alertSelectors';
import {
  installUnregistered,
  serverForecastsReceived,
  subscriptionCancelled,
  subscriptionChanged,
} from './alertsSlice';

/** Runs gateway calls one batch at a time. It never rejects: local alerts must not depend on the gateway. */
function runGatewayCalls(calls: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queues }) => {
    await Promise.allSettled([queues.gateway(() => dispatch(calls))]);
  };
}

/** Resolves with false, after turning alerts off, when the gateway refuses. */
function registerInstall(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { push }) => {
    if (await push.register(selectInstallId(getState()))) return true;
    for (const { id } of selectAlertPlaces(getState())) dispatch(placeChanged({ id, alertEnabled: false }));
    dispatch(alertFailureChanged('registrationRefused'));
    return false;
  };
}

function sendSubscriptionChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push, getRequestSignal }) => {
    const signal = getRequestSignal();
    const places = selectAlertPlaces(getState());
    const quietHours = selectQuietHours(getState());
    const { subscriptions } = getState().alerts;
    const cancelledIds = Object.keys(subscriptions).filter((placeId) => !places.some(({ id }) => id === placeId));
    if (places.length + cancelledIds.length === 0 || !(await dispatch(registerInstall()))) return;

    for (const placeId of cancelledIds) {
      await push.cancel(placeId);
      dispatch(subscriptionCancelled(placeId));
    }
    for (const { id: placeId, alertThreshold, alertLeadHours, lat, lon, timeZone } of places) {
      const settings = JSON.stringify([alertThreshold, alertLeadHours, quietHours, timeZone]);
      if (signal.aborted || subscriptions[placeId] === settings) continue;
      // Recorded first: after a lost reply, the subscription must still be cancelled with its alert.
      dispatch(subscriptionChanged({ placeId, settings: null }));
      await push.schedule(placeId, alertThreshold, alertLeadHours, quietHours, { lat, lon, timeZone });
      if (!signal.aborted) dispatch(subscriptionChanged({ placeId, settings }));
    }
  };
}

/** Brings the gateway in line with the saved places. Whatever fails is repeated by the next call. */
export function syncSubscriptions(): AppThunk<Promise<void>> {
  return runGatewayCalls(async (dispatch, getState, { push }) => {
    for (const installId of getState().alerts.clearedInstallIds) {
      await push.unregister(installId);
      dispatch(installUnregistered(installId));
    }
    await dispatch(sendSubscriptionChanges());
  });
}

/** Fetches the windows that the server's job found, in one request. */
export function collectServerForecasts(): AppThunk<Promise<void>> {
  return runGatewayCalls(async (dispatch, getState, { push }) => {
    if (selectAlertPlaces(getState()).length === 0 || !(await dispatch(registerInstall()))) return;
    const forecasts = await push.fetchAlertForecasts();
    const state = getState();
    const usableForecasts = forecasts.filter((forecast) =>
      selectAlertPlaces(state).some((place) => isServerForecastUsable(forecast, place, selectReading(state, place.id))),
    );
    dispatch(serverForecastsReceived(usableForecasts));
  });
}
