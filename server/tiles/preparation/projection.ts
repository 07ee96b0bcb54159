import type { Coordinates } from '../../../core/geo/coordinates';
import { projectToWorld } from '../../../core/geo/webMercator';
import { CELL_MARGIN, WORLD_SIZE, type Point } from '../cells';

/** The last position repeats the first. A hole winds in the opposite direction to its outer ring. */
export type GeoJsonRing = [lon: number, lat: number][];

export function projectToMapUnits(coordinates: Coordinates): Point {
  const { x, y } = projectToWorld(coordinates);
  return { x: Math.round(x * WORLD_SIZE), y: Math.round(y * WORLD_SIZE) };
}

/** Polygons are cut at the date line. Such an edge is moved off the map, so that it is not drawn as a shoreline. */
export function projectRing(ring: GeoJsonRing): Point[] {
  const points: Point[] = [];
  let start: Point | undefined;
  for (const [lon, lat] of ring) {
    const end = projectToMapUnits({ lat, lon });
    // The projection cuts the Arctic Ocean at the top of the map, which is no shoreline either.
    if (end.y <= 0) end.y = -CELL_MARGIN;
    if (start?.x === end.x && end.x % WORLD_SIZE === 0) {
      const x = end.x + Math.sign(lon) * CELL_MARGIN;
      // `start` and `end` then occur twice. A repeated vertex is not rounded, so both sides of the date line meet.
      points.push(start, { x, y: start.y }, { x, y: end.y }, end);
    }
    if (start) points.push(end);
    start = end;
  }
  return points;
}
