import { clampValue } from '../clampValue';
import { AREA_RADIUS_KM } from './areaPoints';
import { getDestination, type Coordinates } from './coordinates';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, projectToWorld, TILE_SIZE_PX } from './webMercator';

/** Tiles are scaled by up to √2 either way from this size, which keeps their labels smaller than the markers. */
const PREFERRED_TILE_SIZE = TILE_SIZE_PX * 0.44;

/** Near the poles even the lowest zoom shrinks below this size, and the map goes without tiles. */
const MIN_TILE_SIZE = PREFERRED_TILE_SIZE / 3;

/** In points. */
interface Viewport {
  width: number;
  height: number;
  ringRadius: number;
}

export interface PositionedTile {
  z: number;
  x: number;
  y: number;
  frame: { left: number; top: number; width: number; height: number };
}

/** Lists the tiles that fill a viewport around `center`, scaled so that 12 km measures `ringRadius`. */
export function layOutTiles(center: Coordinates, { width, height, ringRadius }: Viewport): PositionedTile[] {
  const getRingY = (bearing: number): number => projectToWorld(getDestination(center, bearing, AREA_RADIUS_KM)).y;
  const worldSize = (2 * ringRadius) / (getRingY(180) - getRingY(0));
  const z = clampValue(Math.round(Math.log2(worldSize / PREFERRED_TILE_SIZE)), MIN_TILE_ZOOM, MAX_TILE_ZOOM);
  const tileCount = 2 ** z;
  // Whole points, so that neighbouring tiles meet without a seam.
  const size = Math.round(worldSize / tileCount);
  if (size < MIN_TILE_SIZE || getRingY(0) <= 0 || getRingY(180) >= 1) return [];

  const centerPoint = projectToWorld(center);
  const originX = Math.round(centerPoint.x * tileCount * size - width / 2);
  const originY = Math.round(centerPoint.y * tileCount * size - height / 2);
  const tiles: PositionedTile[] = [];
  for (let y = Math.floor(originY / size); y * size < originY + height; y++) {
    for (let column = Math.floor(originX / size); column * size < originX + width; column++) {
      const frame = { left: column * size - originX, top: y * size - originY, width: size, height: size };
      tiles.push({ z, x: (column + tileCount) % tileCount, y, frame });
    }
  }
  return tiles;
}
