import { describe, expect, it } from 'vitest';
import { findBetterPoint, getAreaPoints } from '../../../core/forecast/area';
import { getAreaLocations } from '../../../core/geo/areaPoints';
import { layOutTiles } from '../../../core/geo/tileLayout';
import { projectToWorld } from '../../../core/geo/webMercator';
import { BERGEN, HILO, NOW_MS, TAVEUNI, TROMSO } from '../../support/locations';
import { createReadingFixture } from '../../support/readingFixtures';

describe('findBetterPoint', () => {
  it.each([
    ['names a point 5 ahead', [20, 0, 0, 25], 90],
    ['names no point 4 ahead', [20, 0, 0, 24], undefined],
    ['breaks a tie clockwise from north', [20, 0, 30, 30], 45],
  ])('%s', (_title, values, expectedBearing) => {
    const reading = createReadingFixture({ values: { '2027-04-12T15': values } });

    expect(findBetterPoint(getAreaPoints(reading, null, NOW_MS))?.bearing).toBe(expectedBearing);
  });

  it('names no point with a dry Conditions score', () => {
    const reading = createReadingFixture({ mode: 'conditions', rain: false, values: { '2027-04-12T15': [20, 50] } });

    expect(findBetterPoint(getAreaPoints(reading, null, NOW_MS))).toBeNull();
  });
});

describe('layOutTiles', () => {
  const VIEWPORT = { width: 360, height: 360, ringRadius: 140 };

  it.each([BERGEN, HILO, TROMSO, TAVEUNI])('puts the point 12 km north-east of $name under its marker', (center) => {
    const tiles = layOutTiles(center, VIEWPORT);
    const point = projectToWorld(getAreaLocations(center)[2]);
    const [tileX, tileY] = [point.x * 2 ** tiles[0].z, point.y * 2 ** tiles[0].z];

    const { frame } = tiles.find(({ x, y }) => x === Math.floor(tileX) && y === Math.floor(tileY))!;

    expect(
      Math.hypot(frame.left + (tileX % 1) * frame.width - 279, frame.top + (tileY % 1) * frame.height - 81),
    ).toBeLessThan(1.5);
  });

  it.each([89.95, -90])('lists no tiles at latitude %d', (lat) => {
    expect(layOutTiles({ lat, lon: 0 }, VIEWPORT)).toEqual([]);
  });
});
