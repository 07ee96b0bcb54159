import type { AlertForecast } from '../api/alertSchemas';
import type { Reading } from '../api/readingSchemas';
import { areCoordinatesEqual } from '../geo/coordinates';
import type { Place } from '../places/place';
import { findAlertWindows } from './findAlertWindows';

/** The server's windows apply only while they are newer than the reading and match the place's settings. */
export function isServerForecastUsable(forecast: AlertForecast, place: Place, reading: Reading | undefined): boolean {
  return (
    forecast.placeId === place.id &&
    forecast.threshold === place.alertThreshold &&
    areCoordinatesEqual(forecast, place) &&
    (!reading || Date.parse(forecast.fetchedAt) > Date.parse(reading.fetchedAt))
  );
}

/** Returns the newest alert windows that the phone has for a place, or null when it has none. */
export function chooseAlertForecast(
  place: Place,
  reading: Reading | undefined,
  serverForecasts: readonly AlertForecast[],
): AlertForecast | null {
  const serverForecast = serverForecasts.find((forecast) => isServerForecastUsable(forecast, place, reading));
  if (serverForecast) return serverForecast;
  if (!reading) return null;
  return {
    placeId: place.id,
    lat: place.lat,
    lon: place.lon,
    threshold: place.alertThreshold,
    fetchedAt: reading.fetchedAt,
    utcOffsets: reading.utcOffsets,
    windows: findAlertWindows(reading, place.alertThreshold),
  };
}
