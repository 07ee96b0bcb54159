import { getBounds, type Bounds } from '../bounds';
import { CELL_MARGIN, CELL_SIZE, getCellKey, packRings, WORLD_SIZE, type Point } from '../cells';

interface BoundedRing extends Bounds {
  points: Point[];
}

function addBounds(points: Point[]): BoundedRing {
  return { points, ...getBounds(points) };
}

/** Sutherland–Hodgman clipping: keeps the part of `ring` where `getDistance` is not negative. */
function clipRing(ring: Point[], getDistance: (point: Point) => number): Point[] {
  const points: Point[] = [];
  ring.forEach((end, index) => {
    const start = ring.at(index - 1) ?? end;
    const isStartInside = getDistance(start) >= 0;
    const isEndInside = getDistance(end) >= 0;
    if (isStartInside !== isEndInside) {
      const fraction = getDistance(start) / (getDistance(start) - getDistance(end));
      points.push({ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction });
    }
    if (isEndInside) points.push(end);
  });
  return points;
}

function clipRingsToSquare(rings: BoundedRing[], origin: Point, size: number): BoundedRing[] {
  const minX = origin.x - CELL_MARGIN;
  const minY = origin.y - CELL_MARGIN;
  const maxX = origin.x + size + CELL_MARGIN;
  const maxY = origin.y + size + CELL_MARGIN;
  return rings
    .filter((ring) => ring.maxX > minX && ring.minX < maxX && ring.maxY > minY && ring.minY < maxY)
    .map((ring) => {
      if (ring.minX >= minX && ring.maxX <= maxX && ring.minY >= minY && ring.maxY <= maxY) return ring;
      let points = clipRing(ring.points, ({ x }) => x - minX);
      points = clipRing(points, ({ x }) => maxX - x);
      points = clipRing(points, ({ y }) => y - minY);
      return addBounds(clipRing(points, ({ y }) => maxY - y));
    })
    .filter(({ points }) => points.length >= 3);
}

/** Returns packed rings by cell key. Recursive quartering clips each point once per zoom instead of once per cell. */
export function splitRingsIntoCells(worldRings: Point[][]): Map<number, Int16Array> {
  const packedRingsByKey = new Map<number, Int16Array>();

  function splitSquare(parentRings: BoundedRing[], origin: Point, size: number): void {
    const rings = clipRingsToSquare(parentRings, origin, size);
    if (rings.length === 0) return;
    if (size === CELL_SIZE) {
      const cellRings = rings.map(({ points }) => points);
      packedRingsByKey.set(getCellKey(origin.x / CELL_SIZE, origin.y / CELL_SIZE), packRings(cellRings, origin));
      return;
    }
    const halfSize = size / 2;
    for (const x of [origin.x, origin.x + halfSize]) {
      for (const y of [origin.y, origin.y + halfSize]) splitSquare(rings, { x, y }, halfSize);
    }
  }

  splitSquare(worldRings.map(addBounds), { x: 0, y: 0 }, WORLD_SIZE);
  return packedRingsByKey;
}
