import { clampValue } from '../clampValue';
import { toDegrees, toRadians } from './angles';
import type { Coordinates } from './coordinates';

export const MIN_TILE_ZOOM = 8;
export const MAX_TILE_ZOOM = 12;

/** A tile is shown at 256 pt, so it has two pixels a point. */
export const TILE_SIZE_PX = 512;

const MAX_LATITUDE = 85.051129;

/** A position on the Web Mercator square, from 0 to 1: `x` eastward and `y` southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectToWorld({ lat, lon }: Coordinates): WorldPoint {
  const clampedLat = clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(clampedLat))) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinates {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}
