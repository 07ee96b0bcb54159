import { isStale, READING_STALE_AGE_MS } from '../../core/forecast/freshness';
import { MINUTE_MS } from '../../core/time/durations';
import { selectActivePlace, selectPlace, selectSavedPlaces } from '../places/placeSelectors';
import { selectRequestStatus } from '../requests/requestsSlice';
import { runRequest } from '../requests/runRequest';
import type { AppThunk } from '../types';
import { selectReading } from './readingSelectors';
import { readingReceived } from './readingsSlice';

const REFRESH_AGE_MS = READING_STALE_AGE_MS - 5 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = 2 * MINUTE_MS;

export function refreshReading(placeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { readings, clock }) => {
    const place = selectPlace(getState(), placeId);
    if (!place) return;
    await dispatch(
      runRequest(
        placeId,
        (signal) => readings.fetchReading(place, signal),
        (reading) => readingReceived({ placeId, reading, nowMs: clock.getNowMs() }),
      ),
    );
  };
}

/** Refreshes the active place first, then the other saved places. */
export function refreshAllReadings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const activePlace = selectActivePlace(getState());
    if (!activePlace) return;
    await dispatch(refreshReading(activePlace.id));
    const otherPlaces = selectSavedPlaces(getState()).filter(({ id }) => id !== activePlace.id);
    await Promise.all(otherPlaces.map(({ id }) => dispatch(refreshReading(id))));
  };
}

/** Refreshes the active place when it has no reading, or one that is about to turn stale. */
export function refreshActiveReadingIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const state = getState();
    const place = selectActivePlace(state);
    if (!place) return;
    const nowMs = clock.getNowMs();
    const reading = selectReading(state, place.id);
    const isDue = !reading || isStale(reading, REFRESH_AGE_MS, nowMs);
    const isThrottled = Math.abs(nowMs - selectRequestStatus(state, place.id).startedAtMs) < MIN_RETRY_DELAY_MS;
    if (isDue && !isThrottled) await dispatch(refreshReading(place.id));
  };
}
