import { DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import { normalizeBearing } from '../core/geo/angles';
import { getHeadingFromRotation } from '../core/heading/heading';
import type { HeadingSource } from '../core/sources/deviceSources';

const SAMPLE_INTERVAL_MS = 50;

/** Android's reference frame has Y to magnetic north. iOS uses xMagneticNorthZVertical, whose Y points west. */
const Y_AXIS_BEARING = Platform.OS === 'ios' ? 270 : 0;

/** Uses DeviceMotion because, unlike expo-location's heading, it needs no location permission. */
export const heading: HeadingSource = {
  // Without a magnetometer, iOS falls back to an arbitrary reference frame.
  isAvailable: async () => (await DeviceMotion.isAvailableAsync()) && Magnetometer.isAvailableAsync(),
  addHeadingListener(listener) {
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
    // Android omits `rotation` until its rotation sensor has reported once.
    const subscription = DeviceMotion.addListener(({ rotation }: Partial<DeviceMotionMeasurement>) => {
      if (rotation) listener(normalizeBearing(Y_AXIS_BEARING + getHeadingFromRotation(rotation)));
    });
    return () => subscription.remove();
  },
};
