import { createCanvas, loadImage } from '@napi-rs/canvas';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { buildCells, type MapFeatures } from '../../../server/tiles/preparation/buildCells';
import { writeTileData } from '../../../server/tiles/tileDataFile';

export const LIGHT_LAND = '#ede8d5';
export const LIGHT_WATER = '#b9daea';

type Rectangle = [left: number, top: number, width: number, height: number];

/** Creates a directory that is deleted after the calling test file. Await it at the top level. */
export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'sunshower-tiles-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}

export async function writeTileDataFixture(directory: string, features: Partial<MapFeatures> = {}): Promise<void> {
  const serializedCellByKey = buildCells({ seaRings: [], lakeRings: [], towns: [], ...features });
  await writeTileData(directory, { sourceHash: 'fixture', serializedCellByKey });
}

/** Returns the distinct colours in a rectangle of `png`. */
export async function readColors(png: Buffer, rectangle: Rectangle = [0, 0, 512, 512]): Promise<string[]> {
  const context = createCanvas(512, 512).getContext('2d');
  context.drawImage(await loadImage(png), 0, 0);
  const bytes = Buffer.from(context.getImageData(...rectangle).data);
  const colors = new Set<string>();
  for (let offset = 0; offset < bytes.length; offset += 4) colors.add(`#${bytes.toString('hex', offset, offset + 3)}`);
  return [...colors];
}
