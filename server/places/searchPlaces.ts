import lookUpTimeZone from '@photostructure/tz-lookup';
import { MIN_SEARCH_LENGTH, type GeocodeResult } from '../../core/api/placeSchemas';
import { roundCoordinates, type Coordinates } from '../../core/geo/coordinates';
import type { Database } from '../database/connectDatabase';
import { findNearestTown } from './findNearestTown';
import { findTownMatches, type TownFilter } from './findTownMatches';
import { parseCoordinates } from './parseCoordinates';
import { splitIntoWords } from './searchKeys';
import { selectResults } from './selectResults';

/** Enough for "District of Columbia, United States". */
const MAX_REGION_WORD_COUNT = 6;
/** Each word adds about a thousand index lookups to the correction of typos. */
const MAX_TYPO_WORD_COUNT = 3;
/** The gazetteer has no postal codes, so they are ignored. */
const POSTAL_CODE_PATTERN = /^\d{4,6}$/;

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

/** Reads the first word as the region or country: "norway bergen". */
function createLeadingRegionFilters([regionKey, ...nameWords]: string[]): TownFilter[] {
  if (!regionKey || nameWords.length === 0) return [];
  return [{ name: { key: nameWords.join(''), match: 'exact' }, region: { key: regionKey, match: 'exact' } }];
}

/** Returns groups of filters, from the strictest to the loosest. */
function createSearchStages(words: string[]): TownFilter[][] {
  const key = words.join('');
  if (key.length < MIN_SEARCH_LENGTH) return [];

  const literalFilters: TownFilter[] = [
    { name: { key, match: 'exact' } },
    { name: { key, match: 'prefix' } },
    ...createRegionFilters(words, 'exact', 'exact'),
    ...createRegionFilters(words, 'exact', 'prefix'),
  ];
  const partialNameFilters = createRegionFilters(words, 'prefix', 'exact');
  const stages = [literalFilters, [...partialNameFilters, ...createLeadingRegionFilters(words)]];
  if (words.length > MAX_TYPO_WORD_COUNT) return stages;

  const typoFilters: TownFilter[] = [
    { name: { key, match: 'typo' } },
    ...createRegionFilters(words, 'typo', 'exact'),
    // Only the last word is tried as a misspelt region.
    ...createRegionFilters(words, 'exact', 'typo').slice(-1),
  ];
  return [...stages, typoFilters];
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

  const words = splitIntoWords(text).filter((word) => !POSTAL_CODE_PATTERN.test(word));
  for (const filters of createSearchStages(words)) {
    const matches = await findTownMatches(database, filters);
    if (matches.length > 0) return selectResults(matches);
  }
  return [];
}
