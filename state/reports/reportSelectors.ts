import { isTemporaryPlace, type Place } from '../../core/places/place';
import { selectCurrentInterval } from '../readings/readingSelectors';
import type { RootState } from '../types';

/** A report needs a saved place with a value for now. */
export function selectCanReport(state: RootState, place: Place): boolean {
  return !isTemporaryPlace(place) && typeof selectCurrentInterval(state, place.id)?.value === 'number';
}
