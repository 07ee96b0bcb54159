import { createSearchKeys, splitIntoWords } from '../searchKeys';
import { MAX_RESULT_COUNT } from '../selectResults';
import type { RegionNameRow, TownNameRow } from '../tables';
import type { Region, TownWithRegion } from './regions';

/** A score is log10(population) plus a bonus, so a bonus of 1 equals ten times the population. */
const BONUSES = {
  primary: { exact: 1.5, prefix: 0 },
  country: { exact: 1.5, prefix: -1.5 },
  region: { exact: 0.6, prefix: -2 },
  alternate: { exact: 0.3, prefix: -2 },
  county: { exact: 0, prefix: -2 },
  suffix: { exact: -0.3, prefix: -2 },
};
type NameKind = keyof typeof BONUSES;

/** Scores towns whose population is unknown. */
const MIN_POPULATION = 100;
const TOWNS_PER_COUNTY = 3;
const MIN_SUFFIX_LENGTH = 4;

/** Keeps "NYC" and "LA". Those of smaller towns are airport codes, which collide with half-typed names. */
const MIN_ACRONYM_POPULATION = 500_000;
const ACRONYM_PATTERN = /^[A-Z]{2,4}$/;

/** GeoNames writes machine transliterations in lower case: "ba li" for Paris. */
const TRANSLITERATION_PATTERN = /^[a-z][^A-Z]*$/;

/** "South Lake Tahoe" has the suffix keys "laketahoe" and "tahoe". */
function createSuffixKeys(name: string): string[] {
  const words = splitIntoWords(name);
  return words.map((_, index) => words.slice(index + 1).join('')).filter((key) => key.length >= MIN_SUFFIX_LENGTH);
}

function createAlternateKeys({ alternateNames, population }: TownWithRegion): string[] {
  return alternateNames
    .filter((name) => !TRANSLITERATION_PATTERN.test(name))
    .filter((name) => population >= MIN_ACRONYM_POPULATION || !ACRONYM_PATTERN.test(name))
    .flatMap(createSearchKeys);
}

function selectLargestTowns(
  towns: TownWithRegion[],
  countPerGroup: number,
  getGroup: (town: TownWithRegion) => string,
): Set<TownWithRegion> {
  const townsByGroup = new Map<string, TownWithRegion[]>();
  for (const town of towns) {
    const group = townsByGroup.get(getGroup(town)) ?? [];
    if (!town.isDistrict && group.length < countPerGroup) townsByGroup.set(getGroup(town), [...group, town]);
  }
  return new Set([...townsByGroup.values()].flat());
}

/** A key of several kinds gets one row, of the first kind listed. */
function createRowsForTown(town: TownWithRegion, keysByKind: [NameKind, string[]][]): TownNameRow[] {
  const populationScore = Math.log10(Math.max(town.population, MIN_POPULATION));
  const rowByKey = new Map<string, TownNameRow>();
  for (const [kind, keys] of keysByKind) {
    for (const key of keys) {
      if (rowByKey.has(key)) continue;
      rowByKey.set(key, {
        key,
        townId: town.id,
        regionCode: town.region.code,
        countyCode: town.county.code,
        isPrimary: kind === 'primary',
        exactScore: populationScore + BONUSES[kind].exact,
        prefixScore: populationScore + BONUSES[kind].prefix,
      });
    }
  }
  return [...rowByKey.values()];
}

/** `towns` must be in descending order of population. The name of a country or region finds its largest towns. */
export function createTownNameRows(towns: TownWithRegion[]): TownNameRow[] {
  const largestInCountry = selectLargestTowns(towns, MAX_RESULT_COUNT, (town) => town.countryCode);
  const largestInRegion = selectLargestTowns(towns, MAX_RESULT_COUNT, (town) => town.region.code);
  const largestInCounty = selectLargestTowns(towns, TOWNS_PER_COUNTY, (town) => town.county.code);
  return towns.flatMap((town) =>
    createRowsForTown(town, [
      ['primary', [town.name, town.asciiName].flatMap(createSearchKeys)],
      ['country', largestInCountry.has(town) ? town.region.countryKeys : []],
      ['region', largestInRegion.has(town) ? town.region.nameKeys : []],
      ['alternate', createAlternateKeys(town)],
      ['county', largestInCounty.has(town) ? town.county.nameKeys : []],
      ['suffix', createSuffixKeys(town.name)],
    ]),
  );
}

/** Lists each way to write the region, its country, or the region followed by its country. */
function listRegionKeys({ nameKeys, abbreviationKeys, countryKeys, countryCode }: Region): string[] {
  const leadingKeys = [...nameKeys, ...abbreviationKeys];
  const trailingKeys = [...countryKeys, countryCode.toLowerCase()];
  const combinedKeys = leadingKeys.flatMap((leadingKey) => trailingKeys.map((trailingKey) => leadingKey + trailingKey));
  return [...leadingKeys, ...trailingKeys, ...combinedKeys];
}

export function createRegionNameRows(towns: TownWithRegion[]): RegionNameRow[] {
  const keysByCode = new Map<string, string[]>();
  for (const { region, county } of towns) {
    if (!keysByCode.has(region.code)) keysByCode.set(region.code, listRegionKeys(region));
    keysByCode.set(county.code, county.nameKeys);
  }
  return [...keysByCode].flatMap(([code, keys]) => [...new Set(keys)].map((key) => ({ key, code })));
}
