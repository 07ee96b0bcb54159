import { TEMPORARY_PLACE_ID, type Place } from '../../core/places/place';
import type { RootState } from '../types';

export function selectSavedPlaces(state: RootState): Place[] {
  return state.places.saved;
}

export function selectPlace(state: RootState, placeId: string | null): Place | null {
  if (placeId === TEMPORARY_PLACE_ID) return state.session.temporaryPlace;
  return state.places.saved.find(({ id }) => id === placeId) ?? null;
}

/** The place that every tab shows. Null on first launch. */
export function selectActivePlace(state: RootState): Place | null {
  return state.session.temporaryPlace ?? selectPlace(state, state.places.selectedId);
}
