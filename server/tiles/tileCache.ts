import { createCanvas, PngFilter } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import { deserialize } from 'node:v8';
import pLimit from 'p-limit';
import { MIN_TILE_ZOOM, TILE_SIZE_PX } from '../../core/geo/webMercator';
import { EMPTY_CELL, getCellKey, type Cell, type TileAddress } from './cells';
import { drawTile } from './drawTile';
import { PALETTES, registerLabelFonts, type Theme } from './mapStyle';
import { readTileData, type TileData } from './tileDataFile';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
/** Each tile that is being encoded holds an uncompressed megabyte. */
const RENDER_CONCURRENCY = 2;

export interface TileRequest extends TileAddress {
  theme: Theme;
}

export interface TileCache {
  /** Concurrent calls for one tile share one rendering. Rejects with a TileDataError when the data is unreadable. */
  getTilePng: (request: TileRequest) => Promise<Buffer>;
}

function getCell({ serializedCellByKey }: TileData, { z, x, y }: TileAddress): Cell {
  const tilesPerCell = 2 ** (z - MIN_TILE_ZOOM);
  const serializedCell = serializedCellByKey.get(
    getCellKey(Math.floor(x / tilesPerCell), Math.floor(y / tilesPerCell)),
  );
  return serializedCell ? (deserialize(serializedCell) as Cell) : EMPTY_CELL;
}

/** Reads the data in `dataDirectory` on the first request, and again after a failure. */
export function createTileCache(dataDirectory: string): TileCache {
  registerLabelFonts();
  // All tiles share one canvas: drawing is synchronous, and encode() works on a snapshot.
  const canvas = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX);
  let tileDataPromise: Promise<TileData> | undefined;

  function loadTileData(): Promise<TileData> {
    tileDataPromise ??= readTileData(dataDirectory).catch((error: unknown) => {
      tileDataPromise = undefined;
      throw error;
    });
    return tileDataPromise;
  }

  async function renderTile(request: TileRequest): Promise<Buffer> {
    const cell = getCell(await loadTileData(), request);
    drawTile(canvas.getContext('2d'), cell, request, PALETTES[request.theme]);
    // Flat colours encode faster and smaller without row filters.
    return canvas.encode('png', { filters: PngFilter.None });
  }

  const limitConcurrency = pLimit(RENDER_CONCURRENCY);
  const cache = new LRUCache<string, Buffer, TileRequest>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (png) => png.byteLength,
    // A request in flight still resolves when its entry is evicted.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePng, { context: request }) => limitConcurrency(renderTile, request),
  });

  return {
    getTilePng: (request) =>
      cache.forceFetch(`${request.theme}/${request.z}/${request.x}/${request.y}`, { context: request }),
  };
}
