import { DeviceMotion, Magnetometer, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';
import { heading } from '../../device/heading';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: async () => true,
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
  Magnetometer: { isAvailableAsync: jest.fn() },
}));

function emitMeasurement(measurement: object): jest.Mock {
  const listener = jest.fn();
  heading.addHeadingListener(listener);
  jest.mocked(DeviceMotion.addListener).mock.calls[0][0](measurement as DeviceMotionMeasurement);
  return listener;
}

// iOS reports the yaw of CMAttitude, which is 0 with the phone's right edge to the north.
// Android reports the negated azimuth of SensorManager.getOrientation, which is 0 with its top to the north.
it.each([
  [90, { ios: Math.PI, android: -Math.PI / 2 }],
  [180, { ios: Math.PI / 2, android: Math.PI }],
  [270, { ios: 0, android: Math.PI / 2 }],
])('reads a heading of %i° from the axes of the platform', (expectedHeading, alphaByPlatform) => {
  const listener = emitMeasurement({ rotation: { alpha: Platform.select(alphaByPlatform), beta: 0.8, gamma: 0 } });

  expect(listener).toHaveBeenCalledWith(expect.closeTo(expectedHeading));
});

it('skips a measurement without a rotation', () => {
  expect(emitMeasurement({})).not.toHaveBeenCalled();
});

it('removes its sensor subscription', () => {
  heading.addHeadingListener(jest.fn())();

  expect(jest.mocked(DeviceMotion.addListener).mock.results[0].value.remove).toHaveBeenCalledTimes(1);
});

it('is unavailable without a magnetometer', async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(false);

  expect(await heading.isAvailable()).toBe(false);
});
