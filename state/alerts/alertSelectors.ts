import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { chooseAlertForecast } from '../../core/alerts/chooseAlertForecast';
import { planAlerts, type AlertTarget } from '../../core/alerts/planAlerts';
import type { Place } from '../../core/places/place';
import type { Clock } from '../../core/sources/deviceSources';
import { CLOCK_SELECTOR_OPTIONS, selectNowMs } from '../device/deviceSlice';
import { selectSavedPlaces } from '../places/placeSelectors';
import type { AlertFailure } from '../session/sessionSlice';
import { selectQuietHours } from '../settings/settingsSlice';
import type { RootState } from '../types';

export const selectAlertPlaces = createSelector([selectSavedPlaces], (places) =>
  places.filter(({ alertEnabled }) => alertEnabled),
);

/** One refreshed reading recomputes the windows of its own place only. */
const chooseMemoizedForecast = weakMapMemoize(chooseAlertForecast);

/** Each place with alerts on, paired with its newest alert windows. */
export const selectAlertTargets = createSelector(
  [selectAlertPlaces, (state: RootState) => state.readings, (state: RootState) => state.alerts.serverForecasts],
  (places, readings, serverForecasts): AlertTarget[] =>
    places.flatMap((place) => {
      const forecast = chooseMemoizedForecast(place, readings[place.id], serverForecasts);
      return forecast ? { place, forecast } : [];
    }),
);

/** The `fetchedAt` of the oldest forecast that alerts rely on. */
export function selectLastAlertCheck(state: RootState): string | undefined {
  return selectAlertTargets(state)
    .map(({ forecast }) => forecast.fetchedAt)
    .sort()[0];
}

export function selectNextAlertMs(state: RootState, placeId: string): number | undefined {
  return state.alerts.log
    .filter((entry) => entry.placeId === placeId)
    .map(({ sentAt }) => Date.parse(sentAt))
    .find((fireAtMs) => fireAtMs > selectNowMs(state));
}

/** Counts the alerts that the rest of the place's forecast would give at `threshold`. */
export const selectWeeklyAlertCount = createSelector(
  [
    (_state: RootState, place: Place) => place,
    (_state: RootState, _place: Place, threshold: number) => threshold,
    (_state: RootState, _place: Place, _threshold: number, clock: Clock) => clock.getUtcOffsetMinutes,
    (state: RootState, place: Place) => state.readings[place.id],
    (state: RootState) => state.alerts.serverForecasts,
    selectQuietHours,
    selectNowMs,
  ],
  (savedPlace, alertThreshold, getUtcOffsetMinutes, reading, serverForecasts, quietHours, nowMs) => {
    const place = { ...savedPlace, alertThreshold };
    const forecast = chooseAlertForecast(place, reading, serverForecasts);
    if (!forecast) return 0;
    return planAlerts([{ place, forecast }], { nowMs, sentEntries: [], quietHours, getUtcOffsetMinutes }).length;
  },
  CLOCK_SELECTOR_OPTIONS,
);

/** A missing permission is reported while alerts are on or after a denied request, until it is granted. */
export function selectAlertFailure(state: RootState): AlertFailure | null {
  const { alertFailure } = state.session;
  if (alertFailure === 'registrationRefused') return alertFailure;
  const needsPermission = alertFailure === 'permissionDenied' || selectAlertPlaces(state).length > 0;
  return needsPermission && !state.device.hasNotificationPermission ? 'permissionDenied' : null;
}
