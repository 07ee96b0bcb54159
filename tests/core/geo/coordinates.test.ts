import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { areCoordinatesEqual, getDistanceKm, roundCoordinate, roundCoordinates } from '../../../core/geo/coordinates';
import { coordinatesArbitrary } from './arbitraries';

describe('roundCoordinate', () => {
  it.each([
    [59.91234, 59.91],
    [10.75678, 10.76],
    [-155.086, -155.09],
    [-0.004, 0],
    [179.999, 180],
  ])('rounds %d to %d', (degrees, expected) => {
    expect(roundCoordinate(degrees)).toBe(expected);
  });

  it('leaves coordinates with two decimals unchanged', () => {
    fc.assert(
      fc.property(coordinatesArbitrary, (coordinates) =>
        areCoordinatesEqual(roundCoordinates(coordinates), coordinates),
      ),
    );
  });
});

describe('getDistanceKm', () => {
  it.each([
    ['one degree of latitude', { lat: 60, lon: 5 }, { lat: 61, lon: 5 }, 111.2],
    ['across the date line', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.2],
    ['between antipodes', { lat: 30, lon: 20 }, { lat: -30, lon: -160 }, 20_015.1],
  ])('measures %s', (_name, from, to, expectedKm) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
  });
});
