import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';
import { TILE_SIZE_PX } from '../../core/geo/webMercator';
import { CELL_SIZE, CORNER_RADIUS, getUnitsPerPixel, unpackRings } from './cells';
import type { Cell, Label, Point, TileAddress } from './cells';
import { createShorePath } from './createShorePath';
import { getLabelFont, LABEL_BASELINE_OFFSET_PX, LABEL_STYLES, type Palette } from './mapStyle';

const SHORELINE_WIDTH_PX = 1;
const SHALLOWS_WIDTH_PX = 12;
const HALO_WIDTH_PX = 5;

/** Smaller islands and lakes would be drawn as specks. */
const MIN_ISLAND_SIZE_PX = 7;
const MIN_LAKE_SIZE_PX = 14;

function strokePath(context: SKRSContext2D, path: Path2D, color: string, widthPx: number): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.stroke(path);
}

function drawWater(context: SKRSContext2D, sea: Path2D, lakes: Path2D, palette: Palette): void {
  context.fillStyle = palette.water;
  context.fill(lakes);
  strokePath(context, lakes, palette.shoreline, SHORELINE_WIDTH_PX);

  context.fill(sea);
  context.save();
  context.clip(sea);
  strokePath(context, sea, palette.shallows, SHALLOWS_WIDTH_PX);
  context.restore();
  strokePath(context, sea, palette.shoreline, SHORELINE_WIDTH_PX);
}

function drawLabel(context: SKRSContext2D, { text, rank, x, y }: Label, palette: Palette): void {
  context.font = getLabelFont(rank);
  context.textAlign = 'center';
  context.fillStyle = palette.labels[rank];
  context.strokeStyle = palette.land;
  context.lineWidth = HALO_WIDTH_PX;

  context.beginPath();
  context.arc(x, y, LABEL_STYLES[rank].dotRadiusPx, 0, 2 * Math.PI);
  context.stroke();
  context.strokeText(text, x, y - LABEL_BASELINE_OFFSET_PX);
  context.fill();
  context.fillText(text, x, y - LABEL_BASELINE_OFFSET_PX);
}

/** A label that crosses an edge is drawn by the tiles on both sides. No label is wider than a tile. */
function canReachTile({ x, y }: Point): boolean {
  return Math.abs(x - TILE_SIZE_PX / 2) < TILE_SIZE_PX && Math.abs(y - TILE_SIZE_PX / 2) < TILE_SIZE_PX;
}

export function drawTile(context: SKRSContext2D, cell: Cell, tile: TileAddress, palette: Palette): void {
  const unitsPerPixel = getUnitsPerPixel(tile.z);
  const cellSizePx = CELL_SIZE / unitsPerPixel;
  const leftPx = (tile.x * TILE_SIZE_PX) % cellSizePx;
  const topPx = (tile.y * TILE_SIZE_PX) % cellSizePx;
  const toPixels = ({ x, y }: Point): Point => ({ x: x / unitsPerPixel - leftPx, y: y / unitsPerPixel - topPx });

  function createLayerPath(packedRings: Int16Array, minRingSizePx: number): Path2D {
    const rings = unpackRings(packedRings).map((ring) => ring.map(toPixels));
    return createShorePath(rings, CORNER_RADIUS / unitsPerPixel, minRingSizePx);
  }

  context.reset();
  context.lineJoin = 'round';
  context.fillStyle = palette.land;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  const sea = createLayerPath(cell.sea, MIN_ISLAND_SIZE_PX);
  const lakes = createLayerPath(cell.lakes, MIN_LAKE_SIZE_PX);
  drawWater(context, sea, lakes, palette);

  for (const label of cell.labels) {
    const position = toPixels(label);
    if (label.minZoom <= tile.z && canReachTile(position)) drawLabel(context, { ...label, ...position }, palette);
  }
}
