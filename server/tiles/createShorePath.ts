import { Path2D } from '@napi-rs/canvas';
import { TILE_SIZE_PX } from '../../core/geo/webMercator';
import { getBounds } from './bounds';
import type { Point } from './cells';

/** At least half the width of the widest stroke. */
const STROKE_MARGIN_PX = 8;

function isRingVisible(ring: Point[], minSizePx: number): boolean {
  const { minX, minY, maxX, maxY } = getBounds(ring);
  if (Math.min(maxX, maxY) < -STROKE_MARGIN_PX || Math.max(minX, minY) > TILE_SIZE_PX + STROKE_MARGIN_PX) return false;
  return Math.max(maxX - minX, maxY - minY) >= minSizePx;
}

/** Returns the point at `distance` from `vertex` toward `neighbor`, but no farther than their midpoint. */
function getPointOnEdge(vertex: Point, neighbor: Point, distance: number): Point {
  const deltaX = neighbor.x - vertex.x;
  const deltaY = neighbor.y - vertex.y;
  const fraction = Math.min(0.5, distance / Math.hypot(deltaX, deltaY));
  return { x: vertex.x + deltaX * fraction, y: vertex.y + deltaY * fraction };
}

/** Returns a path of the visible `rings`, in tile pixels. Rounded corners hide the simplification of the source. */
export function createShorePath(rings: Point[][], cornerRadiusPx: number, minRingSizePx: number): Path2D {
  const path = new Path2D();
  for (const ring of rings) {
    if (!isRingVisible(ring, minRingSizePx)) continue;
    ring.forEach((vertex, index) => {
      const start = getPointOnEdge(vertex, ring.at(index - 1) ?? vertex, cornerRadiusPx);
      const end = getPointOnEdge(vertex, ring[(index + 1) % ring.length] ?? vertex, cornerRadiusPx);
      if (index === 0) path.moveTo(start.x, start.y);
      else path.lineTo(start.x, start.y);
      path.quadraticCurveTo(vertex.x, vertex.y, end.x, end.y);
    });
    path.closePath();
  }
  return path;
}
