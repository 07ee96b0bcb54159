import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

/** Increment the number after a change to the cell format, the label styles or anything in preparation/. */
const FILE_NAME = 'tiles-1.bin';

export interface TileData {
  /** The hash of the source files. */
  sourceHash: string;
  /** Each `Cell` stays serialized until a tile needs it, which keeps the data off the JavaScript heap. */
  serializedCellByKey: Map<number, Uint8Array>;
}

export class TileDataError extends Error {
  override name = 'TileDataError';
}

export async function readTileData(directory: string): Promise<TileData> {
  try {
    return deserialize(await readFile(join(directory, FILE_NAME))) as TileData;
  } catch (cause) {
    throw new TileDataError(`Cannot read ${FILE_NAME} in TILE_DATA_DIRECTORY; run "npm run build:tiles"`, { cause });
  }
}

/** Replaces the file atomically. */
export async function writeTileData(directory: string, tileData: TileData): Promise<void> {
  const temporaryPath = join(directory, `${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, serialize(tileData));
    await rename(temporaryPath, join(directory, FILE_NAME));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
