import { createSelector } from '@reduxjs/toolkit';
import type { Reading } from '../../core/api/readingSchemas';
import type { DaySummary } from '../../core/forecast/daySummaries';
import type { Place } from '../../core/places/place';
import { selectSavedPlaces } from '../places/placeSelectors';
import type { RootState } from '../types';
import { selectReading, selectWeek } from './readingSelectors';

export interface PlaceWeek {
  place: Place;
  reading: Reading | undefined;
  days: DaySummary[];
}

const selectPlaceWeek = createSelector(
  [
    (_state: RootState, place: Place) => place,
    (state: RootState, place: Place) => selectReading(state, place.id),
    (state: RootState, place: Place) => selectWeek(state, place.id),
  ],
  (place, reading, days): PlaceWeek => ({ place, reading, days }),
);

/** Returns a new array of memoised items; compare it with `shallowEqual`. */
export function selectPlaceWeeks(state: RootState): PlaceWeek[] {
  return selectSavedPlaces(state).map((place) => selectPlaceWeek(state, place));
}
