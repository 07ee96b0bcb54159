import { MIN_TILE_ZOOM, TILE_SIZE_PX } from '../../core/geo/webMercator';

/** Map data is stored in cells. A cell covers one tile of the lowest zoom, and serves every tile inside it. */
const CELLS_PER_AXIS = 2 ** MIN_TILE_ZOOM;

/** A cell's width in map units. A unit is half a pixel at zoom 12. */
export const CELL_SIZE = 16_384;
export const WORLD_SIZE = CELLS_PER_AXIS * CELL_SIZE;

/** How far from a vertex, in map units, the rounding of a shoreline's corner can start. */
export const CORNER_RADIUS = 160;

/** Geometry extends this far beyond its cell, so that neither a clipped edge nor its rounding reaches a tile. */
export const CELL_MARGIN = 5 * CORNER_RADIUS;

export interface Point {
  x: number;
  y: number;
}

export interface TileAddress extends Point {
  z: number;
}

export type LabelRank = 'city' | 'town' | 'village';

export interface Label extends Point {
  text: string;
  rank: LabelRank;
  /** The lowest zoom that shows the label. */
  minZoom: number;
}

/** Positions are in map units from the cell's north-west corner. `sea` and `lakes` are results of `packRings`. */
export interface Cell {
  sea: Int16Array;
  lakes: Int16Array;
  labels: Label[];
}

/** Land without lakes or towns. */
export const EMPTY_CELL: Cell = { sea: new Int16Array(), lakes: new Int16Array(), labels: [] };

/** `column` wraps around the date line. */
export function getCellKey(column: number, row: number): number {
  return row * CELLS_PER_AXIS + ((column + CELLS_PER_AXIS) % CELLS_PER_AXIS);
}

export function getUnitsPerPixel(zoom: number): number {
  return WORLD_SIZE / 2 ** zoom / TILE_SIZE_PX;
}

/** Writes each ring as its point count, followed by x and y of each point. */
export function packRings(rings: readonly Point[][], origin: Point): Int16Array {
  const values: number[] = [];
  for (const ring of rings) {
    values.push(ring.length);
    for (const { x, y } of ring) values.push(Math.round(x - origin.x), Math.round(y - origin.y));
  }
  return Int16Array.from(values);
}

export function unpackRings(values: Int16Array): Point[][] {
  const rings: Point[][] = [];
  let offset = 0;
  const readValue = (): number => values[offset++] ?? 0;
  while (offset < values.length) {
    const pointCount = readValue();
    const ring: Point[] = [];
    while (ring.length < pointCount) ring.push({ x: readValue(), y: readValue() });
    rings.push(ring);
  }
  return rings;
}
