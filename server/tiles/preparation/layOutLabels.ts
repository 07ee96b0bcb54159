import Flatbush from 'flatbush';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../core/geo/webMercator';
import type { Bounds } from '../bounds';
import { CELL_SIZE, getCellKey, getUnitsPerPixel, WORLD_SIZE, type Label } from '../cells';
import { LABEL_BASELINE_OFFSET_PX, LABEL_STYLES } from '../mapStyle';
import type { LabelCandidate } from './labelCandidates';

/** Free space around each label. It keeps the map sparse enough for the markers that the app draws on it. */
const LABEL_PADDING_PX = 20;

function getLabelBounds({ x, y, rank, widthPx }: LabelCandidate, zoom: number): Bounds {
  const unitsPerPixel = getUnitsPerPixel(zoom);
  const padding = LABEL_PADDING_PX * unitsPerPixel;
  const halfWidth = (widthPx / 2) * unitsPerPixel;
  const height = (LABEL_BASELINE_OFFSET_PX + LABEL_STYLES[rank].fontSizePx) * unitsPerPixel;
  return {
    minX: x - halfWidth - padding,
    minY: y - height - padding,
    maxX: x + halfWidth + padding,
    maxY: y + padding,
  };
}

/** Returns, by candidate index, the lowest zoom at which a label overlaps none that is already shown. */
function findMinZooms(candidates: readonly LabelCandidate[]): Map<number, number> {
  const minZoomByIndex = new Map<number, number>();
  if (candidates.length === 0) return minZoomByIndex;
  const isShown = (index: number): boolean => minZoomByIndex.has(index);

  for (let zoom = MIN_TILE_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const allBounds = candidates.map((candidate) => getLabelBounds(candidate, zoom));
    const spatialIndex = new Flatbush(allBounds.length);
    for (const { minX, minY, maxX, maxY } of allBounds) spatialIndex.add(minX, minY, maxX, maxY);
    spatialIndex.finish();

    allBounds.forEach(({ minX, minY, maxX, maxY }, index) => {
      if (isShown(index)) return;
      // A shifted search finds the labels on the other side of the date line.
      const shifts = [0, minX < WORLD_SIZE / 2 ? WORLD_SIZE : -WORLD_SIZE];
      const hasOverlap = shifts.some((shift) =>
        spatialIndex.search(minX + shift, minY, maxX + shift, maxY).some(isShown),
      );
      if (!hasOverlap) minZoomByIndex.set(index, zoom);
    });
  }
  return minZoomByIndex;
}

/**
 * Returns labels by cell key; earlier `candidates` have priority. The layout covers the whole world at once, and a
 * label goes into every cell that it touches, so adjacent tiles always agree.
 */
export function layOutLabels(candidates: readonly LabelCandidate[]): Map<number, Label[]> {
  const minZoomByIndex = findMinZooms(candidates);
  const labelsByKey = new Map<number, Label[]>();

  candidates.forEach((candidate, index) => {
    const minZoom = minZoomByIndex.get(index);
    if (minZoom === undefined) return;
    const { text, rank, x, y } = candidate;
    const { minX, minY, maxX, maxY } = getLabelBounds(candidate, minZoom);
    for (let column = Math.floor(minX / CELL_SIZE); column * CELL_SIZE < maxX; column++) {
      for (let row = Math.floor(minY / CELL_SIZE); row * CELL_SIZE < maxY; row++) {
        const key = getCellKey(column, row);
        const labels = labelsByKey.get(key) ?? [];
        labels.push({ text, rank, minZoom, x: x - column * CELL_SIZE, y: y - row * CELL_SIZE });
        labelsByKey.set(key, labels);
      }
    }
  });
  return labelsByKey;
}
