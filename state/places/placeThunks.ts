import type { BoardEntry } from '../../core/api/boardSchemas';
import type { GeocodeResult } from '../../core/api/placeSchemas';
import { areCoordinatesEqual } from '../../core/geo/coordinates';
import { placeStrings } from '../../core/i18n/placeStrings';
import { MAX_SAVED_PLACES } from '../../core/places/limits';
import { createPlace, TEMPORARY_PLACE_ID, type Place } from '../../core/places/place';
import { placeAdded, placeDeleted, placeSelected, temporaryPlaceOpened, type PlaceInsertion } from '../actions';
import { selectReading } from '../readings/readingSelectors';
import { toastShown } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { selectSavedPlaces } from './placeSelectors';

function isSamePlace(first: Place, second: Place): boolean {
  return first.isDevice === second.isDevice && (first.isDevice || areCoordinatesEqual(first, second));
}

/** Adds the place, or selects it when it is already saved. Returns false at the limit. */
export function addPlace(insertion: PlaceInsertion): AppThunk<boolean> {
  return (dispatch, getState) => {
    const savedPlaces = selectSavedPlaces(getState());
    const existingPlace = savedPlaces.find((place) => isSamePlace(place, insertion.place));
    if (!existingPlace && savedPlaces.length >= MAX_SAVED_PLACES) {
      dispatch(toastShown({ message: placeStrings.limitReached }));
      return false;
    }
    dispatch(existingPlace ? placeSelected(existingPlace.id) : placeAdded(insertion));
    return true;
  };
}

/** Saves a search result, or the temporary place with its reading. Returns false at the limit. */
export function savePlace(result: GeocodeResult, reading?: PlaceInsertion['reading']): AppThunk<boolean> {
  return (dispatch, getState, { clock, createUuid }) => {
    const place = createPlace(createUuid(), result, clock.getNowMs());
    return dispatch(addPlace({ place, index: selectSavedPlaces(getState()).length, reading }));
  };
}

export function deletePlace(place: Place): AppThunk {
  return (dispatch, getState) => {
    const index = selectSavedPlaces(getState()).findIndex(({ id }) => id === place.id);
    const reading = selectReading(getState(), place.id);
    dispatch(placeDeleted(place.id));
    dispatch(toastShown({ message: placeStrings.formatDeleted(place.name), undo: { place, index, reading } }));
  };
}

export function openBoardEntry(entry: BoardEntry): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(temporaryPlaceOpened(createPlace(TEMPORARY_PLACE_ID, { ...entry, name: entry.label }, clock.getNowMs())));
  };
}
