import { serialize } from 'node:v8';
import { EMPTY_CELL, type Cell } from '../cells';
import { createLabelCandidates, type MapTown } from './labelCandidates';
import { layOutLabels } from './layOutLabels';
import { projectRing, type GeoJsonRing } from './projection';
import { splitRingsIntoCells } from './splitRings';

export interface MapFeatures {
  seaRings: GeoJsonRing[];
  lakeRings: GeoJsonRing[];
  /** In descending order of priority. */
  towns: MapTown[];
}

/** Returns each cell that is not empty, serialized, by cell key. */
export function buildCells({ seaRings, lakeRings, towns }: MapFeatures): Map<number, Uint8Array> {
  const seaByKey = splitRingsIntoCells(seaRings.map(projectRing));
  const lakesByKey = splitRingsIntoCells(lakeRings.map(projectRing));
  const labelsByKey = layOutLabels(createLabelCandidates(towns));

  const serializedCellByKey = new Map<number, Uint8Array>();
  for (const key of new Set([...seaByKey.keys(), ...lakesByKey.keys(), ...labelsByKey.keys()])) {
    const cell: Cell = {
      sea: seaByKey.get(key) ?? EMPTY_CELL.sea,
      lakes: lakesByKey.get(key) ?? EMPTY_CELL.lakes,
      labels: labelsByKey.get(key) ?? EMPTY_CELL.labels,
    };
    serializedCellByKey.set(key, serialize(cell));
  }
  return serializedCellByKey;
}
