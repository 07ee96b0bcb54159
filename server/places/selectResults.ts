import type { GeocodeResult } from '../../core/api/placeSchemas';
import { roundCoordinates } from '../../core/geo/coordinates';
import type { TownMatch } from './findTownMatches';

export const MAX_RESULT_COUNT = 8;

/** A match on a name that the result does not show looks unrelated, so it must score close to the best match. */
const MAX_SECONDARY_SCORE_GAP = 2;

/** Keeps the order of `matches`, and the first of those that share a name and a region. */
export function selectResults(matches: TownMatch[]): GeocodeResult[] {
  const minSecondaryScore = Math.max(...matches.map(({ score }) => score)) - MAX_SECONDARY_SCORE_GAP;
  const resultByLabel = new Map<string, GeocodeResult>();
  for (const { score, isPrimary, ...town } of matches) {
    const label = `${town.name}, ${town.region}`;
    if (resultByLabel.has(label) || (!isPrimary && score < minSecondaryScore)) continue;
    resultByLabel.set(label, { ...town, ...roundCoordinates(town) });
  }
  return [...resultByLabel.values()].slice(0, MAX_RESULT_COUNT);
}
