import { describe, expect, it } from 'vitest';
import type { MapFeatures } from '../../../server/tiles/preparation/buildCells';
import type { MapTown } from '../../../server/tiles/preparation/labelCandidates';
import type { GeoJsonRing } from '../../../server/tiles/preparation/projection';
import { createTileCache } from '../../../server/tiles/tileCache';
import { createTestDirectory, LIGHT_LAND, LIGHT_WATER, readColors, writeTileDataFixture } from './tileFixtures';

const CITY_LABEL_COLOR = '#0c2547';

/** Spans longitudes 0 to 1.4 and latitudes 0 to 1.4. */
const TILE = { z: 8, x: 128, y: 127 };

const dataDirectory = await createTestDirectory();

async function renderTile(features: Partial<MapFeatures>, tile = TILE): Promise<Buffer> {
  await writeTileDataFixture(dataDirectory, features);
  return createTileCache(dataDirectory).getTilePng({ theme: 'light', ...tile });
}

function createRing(west: number, south: number, east: number, north: number): GeoJsonRing {
  return [
    [west, south],
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

function createTown(overrides: Partial<MapTown> = {}): MapTown {
  return {
    name: 'Middletown',
    asciiName: '',
    lat: 0.7,
    lon: 0.7,
    population: 300_000,
    isDistrict: false,
    ...overrides,
  };
}

describe('water', () => {
  it.each(['seaRings', 'lakeRings'])('fills %s on one side of the shoreline only', async (layer) => {
    const png = await renderTile({ [layer]: [createRing(-5, -5, 0.7, 5)] });

    expect(await readColors(png, [0, 0, 245, 512])).toEqual([LIGHT_WATER]);
    expect(await readColors(png, [257, 0, 255, 512])).toEqual([LIGHT_LAND]);
  });

  it('draws a hole in the sea as land', async () => {
    const png = await renderTile({ seaRings: [createRing(-9, -9, 9, 9), createRing(-2, -2, 2, 2).reverse()] });

    expect(await readColors(png)).toEqual([LIGHT_LAND]);
  });

  it('omits a lake that is a few pixels wide', async () => {
    const png = await renderTile({ lakeRings: [createRing(0.7, 0.7, 0.71, 0.71)] });

    expect(await readColors(png)).toEqual([LIGHT_LAND]);
  });

  it.each([
    { z: 8, x: 0, y: 127 },
    { z: 8, x: 255, y: 127 },
    { z: 12, x: 4095, y: 2047 },
  ])('draws no shoreline along the date line in tile $z/$x/$y', async (tile) => {
    const png = await renderTile({ seaRings: [createRing(170, -5, 180, 5), createRing(-180, -5, -170, 5)] }, tile);

    expect(await readColors(png)).toEqual([LIGHT_WATER]);
  });
});

describe('labels', () => {
  it.each([
    ['a vertical edge', { lon: -0.05 }, TILE],
    ['a horizontal edge', { lat: -0.03 }, TILE],
    ['an edge at zoom 12', { lat: 0.04, lon: 0.085 }, { z: 12, x: 2049, y: 2047 }],
    ['the date line', { lon: 179.95 }, { z: 8, x: 0, y: 127 }],
  ])('continues a label across %s', async (_edge, position, adjacentTile) => {
    const png = await renderTile({ towns: [createTown(position)] }, adjacentTile);

    expect(await readColors(png)).toContain(CITY_LABEL_COLOR);
  });

  it.each([
    ['in one tile', 0.7, 0.8, TILE],
    ['across the date line', 179.95, -179.95, { z: 8, x: 0, y: 127 }],
  ])('omits the second of two labels that overlap %s', async (_position, firstLon, secondLon, tile) => {
    const expectedPng = await renderTile({ towns: [createTown({ lon: firstLon })] }, tile);

    const png = await renderTile({ towns: [createTown({ lon: firstLon }), createTown({ lon: secondLon })] }, tile);

    expect(png.equals(expectedPng)).toBe(true);
  });

  it('shows an omitted label at a zoom where it fits', async () => {
    const png = await renderTile({ towns: [createTown(), createTown({ lon: 0.83 })] }, { z: 12, x: 2057, y: 2040 });

    expect(await readColors(png)).toContain(CITY_LABEL_COLOR);
  });

  it.each([
    ['Việt Trì', '', 'Viet Tri'],
    ['Gəncə', 'Ganja', 'Ganja'],
  ])('respells %s, for which Figtree lacks a glyph', async (name, asciiName, expectedText) => {
    const expectedPng = await renderTile({ towns: [createTown({ name: expectedText })] });

    const png = await renderTile({ towns: [createTown({ name, asciiName })] });

    expect(png.equals(expectedPng)).toBe(true);
  });

  it('omits a town without a Latin spelling', async () => {
    const png = await renderTile({ towns: [createTown({ name: '城郊' })] });

    expect(await readColors(png)).toEqual([LIGHT_LAND]);
  });
});
