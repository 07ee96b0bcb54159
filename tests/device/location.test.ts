import * as Location from 'expo-location';
import { location } from '../../device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);

function setPermission(granted: boolean): void {
  library.requestForegroundPermissionsAsync.mockResolvedValue({ granted } as Location.LocationPermissionResponse);
}

it('resolves with the coordinates of a fix', async () => {
  setPermission(true);
  library.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 59.9, longitude: 10.7 },
  } as Location.LocationObject);

  expect(await location.requestCoordinates()).toEqual({ lat: 59.9, lon: 10.7 });
});

it('resolves with null when permission is denied', async () => {
  setPermission(false);

  expect(await location.requestCoordinates()).toBeNull();
});

it('rejects when no fix arrives in 20 s', async () => {
  jest.useFakeTimers();
  setPermission(true);
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const assertion = expect(location.requestCoordinates()).rejects.toThrow('timeout of 20000 ms');
  await jest.advanceTimersByTimeAsync(20_000);

  await assertion;
});
