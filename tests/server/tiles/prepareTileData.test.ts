import { readdir, stat } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { prepareTileData } from '../../../server/tiles/prepareTileData';
import { createTileCache } from '../../../server/tiles/tileCache';
import { createTestDirectory, LIGHT_LAND, LIGHT_WATER, readColors, writeTileDataFixture } from './tileFixtures';

const outputDirectory = await createTestDirectory();
const tileCache = createTileCache(outputDirectory);

describe('prepareTileData over data from other source files', () => {
  beforeAll(async () => {
    await writeTileDataFixture(outputDirectory);
    await prepareTileData(outputDirectory);
  });

  it.each([
    ['the Pacific at the date line', { z: 8, x: 0, y: 110 }, LIGHT_WATER],
    ['the Arctic Ocean at the edge of the map', { z: 8, x: 255, y: 0 }, LIGHT_WATER],
    ['Lake Michigan', { z: 11, x: 528, y: 752 }, LIGHT_WATER],
    ['the Sahara', { z: 10, x: 546, y: 450 }, LIGHT_LAND],
  ])('draws %s in one colour', async (_area, tile, expectedColor) => {
    const png = await tileCache.getTilePng({ theme: 'light', ...tile });

    expect(await readColors(png)).toEqual([expectedColor]);
  });

  it('draws land, sea and a city label at Bergen', async () => {
    const png = await tileCache.getTilePng({ theme: 'light', z: 10, x: 527, y: 295 });

    expect(await readColors(png)).toEqual(expect.arrayContaining([LIGHT_LAND, LIGHT_WATER, '#0c2547']));
  });

  it('leaves no temporary file', async () => {
    expect(await readdir(outputDirectory)).toHaveLength(1);
  });

  it('writes nothing when repeated', async () => {
    const { mtimeMs } = await stat(outputDirectory);

    await prepareTileData(outputDirectory);

    expect(await stat(outputDirectory)).toMatchObject({ mtimeMs });
  });
});
