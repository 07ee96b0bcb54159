import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findSunwardPointIndex, getAreaLocations } from '../../../core/geo/areaPoints';
import { getDistanceKm } from '../../../core/geo/coordinates';
import { BERGEN, TAVEUNI } from '../../support/locations';
import { coordinatesArbitrary } from './arbitraries';
import { AREA_POINTS } from './areaPointFixtures';

describe('getAreaLocations', () => {
  it('lists the centre, then the ring clockwise from north', () => {
    expect(getAreaLocations(BERGEN).map(({ bearing }) => bearing)).toEqual([null, 0, 45, 90, 135, 180, 225, 270, 315]);
  });

  it.each(AREA_POINTS)(
    'is within 100 m of WGS84 from %d, %d on bearing %i',
    (lat, lon, bearing, expectedLat, expectedLon) => {
      const point = getAreaLocations({ lat, lon }).find((location) => location.bearing === bearing)!;

      expect(getDistanceKm(point, { lat: expectedLat, lon: expectedLon })).toBeLessThan(0.1);
    },
  );

  it('wraps the longitude across the date line', () => {
    expect(getAreaLocations(TAVEUNI)[3]?.lon).toBeCloseTo(-179.91, 2);
  });

  it('keeps every ring point 12 km from the centre', () => {
    const property = fc.property(coordinatesArbitrary, (center) => {
      for (const point of getAreaLocations(center).slice(1)) expect(getDistanceKm(center, point)).toBeCloseTo(12, 3);
    });

    fc.assert(property, { examples: [[{ lat: 90, lon: 0 }], [{ lat: -90, lon: 180 }]] });
  });

  it.each([90, -90])('gives eight distinct ring points at latitude %i', (lat) => {
    const ring = getAreaLocations({ lat, lon: 0 }).slice(1);

    expect(new Set(ring.map(({ lon }) => Math.round(lon))).size).toBe(8);
  });
});

describe('findSunwardPointIndex', () => {
  it.each([
    ['the western point for the centre', 0, 250, 7],
    ['the northern point for the centre', 0, 350, 1],
    ['the centre for the eastern point', 3, 270, 0],
    ['the north-western point for the northern point', 1, 270, 8],
    ['the western point for itself', 7, 270, 7],
  ])('selects %s (index %i) at sun azimuth %i', (_name, pointIndex, sunAzimuth, expectedIndex) => {
    expect(findSunwardPointIndex(pointIndex, sunAzimuth)).toBe(expectedIndex);
  });

  it('rejects a pointIndex outside the area', () => {
    expect(() => findSunwardPointIndex(9, 0)).toThrow('pointIndex must be 0 to 8, received 9');
  });
});
