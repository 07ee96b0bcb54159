import { getDistanceKm, type Coordinates } from '../../core/geo/coordinates';
import { placeStrings } from '../../core/i18n/placeStrings';
import { createPlace, type Place } from '../../core/places/place';
import { formatIsoTime } from '../../core/time/durations';
import { placeDeleted, placeSelected } from '../actions';
import { toastShown } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../types';
import { selectSavedPlaces } from './placeSelectors';
import { placeChanged } from './placesSlice';
import { addPlace } from './placeThunks';

const MIN_MOVE_DISTANCE_KM = 2;

function selectDevicePlace(state: RootState): Place | undefined {
  return selectSavedPlaces(state).find(({ isDevice }) => isDevice);
}

/** Looks up the device place's nearest town when it has none. A failure is retried by the next call. */
export function labelDevicePlace(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { geocode }) => {
    const place = selectDevicePlace(getState());
    if (!place || place.nearestTown) return;
    const town = await geocode.findNearest(place).catch(() => null);
    if (town) dispatch(placeChanged({ id: place.id, nearestTown: town.name, region: town.region }));
  };
}

function applyLocationFix(coordinates: Coordinates): AppThunk<boolean> {
  return (dispatch, getState, { clock, createUuid, getLocale }) => {
    const previous = selectDevicePlace(getState());
    const nowMs = clock.getNowMs();
    const fix = { locatedAt: formatIsoTime(nowMs), timeZone: getLocale().timeZone };
    if (previous && getDistanceKm(previous, coordinates) <= MIN_MOVE_DISTANCE_KM) {
      dispatch(placeChanged({ id: previous.id, ...fix }));
      dispatch(placeSelected(previous.id));
      return true;
    }

    // A move takes a new id, which resets the place's reading, alert log and subscription.
    const result = { name: placeStrings.myLocation, region: '', ...coordinates, ...fix };
    const place: Place = { ...createPlace(createUuid(), result, nowMs), ...fix, isDevice: true };
    const { name, alertEnabled, alertThreshold, alertLeadHours } = previous ?? place;
    if (previous) dispatch(placeDeleted(previous.id));
    return dispatch(addPlace({ place: { ...place, name, alertEnabled, alertThreshold, alertLeadHours }, index: 0 }));
  };
}

/** Takes one location fix and selects the device place. Resolves with false, after a toast, when it cannot. */
export function locateDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { location, getRequestSignal }) => {
    const signal = getRequestSignal();
    const coordinates = await location.requestCoordinates().catch(() => 'failed' as const);
    if (signal.aborted) return true;
    if (coordinates === null || coordinates === 'failed') {
      dispatch(toastShown({ message: coordinates ? placeStrings.locationFailed : placeStrings.locationDenied }));
      return false;
    }
    const isSelected = dispatch(applyLocationFix(coordinates));
    void dispatch(labelDevicePlace());
    return isSelected;
  };
}
