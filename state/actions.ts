// Actions that more than one slice handles.
import { createAction } from '@reduxjs/toolkit';
import type { Reading } from '../core/api/readingSchemas';
import type { Place } from '../core/places/place';

export interface PlaceInsertion {
  place: Place;
  index: number;
  reading?: Reading;
}

/** Inserts a saved place and selects it. */
export const placeAdded = createAction<PlaceInsertion>('app/placeAdded');
export const placeSelected = createAction<string>('app/placeSelected');
export const placeDeleted = createAction<string>('app/placeDeleted');
export const temporaryPlaceOpened = createAction<Place>('app/temporaryPlaceOpened');
export const dataCleared = createAction<{ previousInstallId: string; installId: string }>('app/dataCleared');
