import { expect, it } from 'vitest';
import { getDistanceKm } from '../../../core/geo/coordinates';
import { getFaceBearing, getSunPosition, isLowSun, type SunPosition } from '../../../core/solar/sunPosition';
import { SOLAR_POSITIONS } from './solarPositionFixtures';

const KM_PER_DEGREE = 111.195;

function getSeparationDegrees(first: SunPosition, second: SunPosition): number {
  const toCoordinates = ({ elevation, azimuth }: SunPosition) => ({ lat: elevation, lon: azimuth });
  return getDistanceKm(toCoordinates(first), toCoordinates(second)) / KM_PER_DEGREE;
}

it.each(SOLAR_POSITIONS)('matches the NREL position on %s at %d, %d', (time, lat, lon, elevation, azimuth) => {
  // The reference applies no refraction below the horizon.
  const toleranceDegrees = elevation > 0 ? 0.1 : 0.6;

  const position = getSunPosition({ lat, lon }, Date.parse(time));

  expect(getSeparationDegrees(position, { elevation, azimuth })).toBeLessThan(toleranceDegrees);
});

it.each([
  [0, false],
  [0.01, true],
  [41.99, true],
  [42, false],
])('treats elevation %d as low sun: %s', (elevation, expected) => {
  expect(isLowSun(elevation)).toBe(expected);
});

it.each([
  [250, 70],
  [90, 270],
  [179.7, 0],
])('faces away from sun azimuth %d, to %i', (azimuth, expected) => {
  expect(getFaceBearing(azimuth)).toBe(expected);
});
