import lookUpTimeZone from '@photostructure/tz-lookup';
import type { GeocodeResult } from '../../core/api/placeSchemas';
import { roundCoordinates, type Coordinates } from '../../core/geo/coordinates';
import type { Database } from '../database/connectDatabase';
import { findNearestTown } from './findNearestTown';
import { findTownMatches, type TownFilter, type TownMatch } from './findTownMatches';
import { parseCoordinates } from './parseCoordinates';
import { splitIntoWords } from './searchKeys';

const MAX_RESULT_COUNT = 8;
/** Enough for "District of Columbia, United States". */
const MAX_REGION_WORD_COUNT = 6;
/** A match on a name that the result does not show looks unrelated, so it must score close to the best match. */
const MAX_SECONDARY_SCORE_GAP = 2;

type MatchType = TownFilter['name']['match'];

/** Returns a filter for each way to divide `words` into a name and a trailing region or country. */
function createRegionFilters(words: string[], nameMatch: MatchType, regionMatch: MatchType): TownFilter[] {
  const filters: TownFilter[] = [];
  for (let index = Math.max(1, words.length - MAX_REGION_WORD_COUNT); index < words.length; index++) {
    filters.push({
      name: { key: words.slice(0, index).join(''), match: nameMatch },
      region: { key: words.slice(index).join(''), match: regionMatch },
    });
  }
  return filters;
}

/** Returns groups of filters, from the strictest to the loosest. */
function createSearchStages(words: string[]): TownFilter[][] {
  if (words.length === 0) return [];
  const key = words.join('');
  return [
    [
      { name: { key, match: 'exact' } },
      { name: { key, match: 'prefix' } },
      ...createRegionFilters(words, 'exact', 'exact'),
      ...createRegionFilters(words, 'exact', 'prefix'),
    ],
    createRegionFilters(words, 'prefix', 'exact'),
    [{ name: { key, match: 'typo' } }, ...createRegionFilters(words, 'typo', 'exact')],
  ];
}

function selectResults(matches: TownMatch[]): GeocodeResult[] {
  const minSecondaryScore = Math.max(...matches.map(({ score }) => score)) - MAX_SECONDARY_SCORE_GAP;
  const resultByLabel = new Map<string, GeocodeResult>();
  for (const { score, isPrimary, ...town } of matches) {
    const label = `${town.name}, ${town.region}`;
    if (resultByLabel.has(label) || (!isPrimary && score < minSecondaryScore)) continue;
    resultByLabel.set(label, { ...town, ...roundCoordinates(town) });
  }
  return [...resultByLabel.values()].slice(0, MAX_RESULT_COUNT);
}

async function describeCoordinates(database: Database, { lat, lon }: Coordinates): Promise<GeocodeResult> {
  const town = await findNearestTown(database, { lat, lon });
  return {
    name: `${Math.abs(lat).toFixed(2)}°${lat < 0 ? 'S' : 'N'} ${Math.abs(lon).toFixed(2)}°${lon < 0 ? 'W' : 'E'}`,
    region: town ? `Near ${town.name}, ${town.region}` : 'No town nearby',
    lat,
    lon,
    timeZone: lookUpTimeZone(lat, lon),
  };
}

/** Returns the location that `text` gives as coordinates, or else the towns that it names, best first. */
export async function searchPlaces(database: Database, text: string): Promise<GeocodeResult[]> {
  const coordinates = parseCoordinates(text);
  if (coordinates) return [await describeCoordinates(database, roundCoordinates(coordinates))];

  for (const filters of createSearchStages(splitIntoWords(text))) {
    const matches = await findTownMatches(database, filters);
    if (matches.length > 0) return selectResults(matches);
  }
  return [];
}
