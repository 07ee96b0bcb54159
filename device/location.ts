import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationSource } from '../core/sources/deviceSources';
import { SECOND_MS } from '../core/time/durations';
import { runWithTimeout } from '../core/time/runWithTimeout';

/** `getCurrentPositionAsync` has no timeout of its own. */
const FIX_TIMEOUT_MS = 20 * SECOND_MS;

export const location: LocationSource = {
  async requestCoordinates() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return null;
    const { coords } = await runWithTimeout(FIX_TIMEOUT_MS, () => getCurrentPositionAsync({ accuracy: Accuracy.Low }));
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
