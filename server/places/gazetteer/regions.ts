import { createSearchKeys } from '../searchKeys';
import { getCountryName, listCountryNames } from './countryNames';
import { readDivisionNames, type GazetteerTown } from './sourceFiles';

const GENERIC_WORDS = 'County|Department|District|Governorate|Oblast|Prefecture|Province|Region|State';
const GENERIC_WORD_PATTERN = new RegExp(`^(${GENERIC_WORDS}) (of )?| (${GENERIC_WORDS})$`);

/** Postal abbreviations by admin1 code. Those of the United States are the admin1 codes themselves. */
const ABBREVIATIONS: Record<string, Record<string, string>> = {
  AU: { '01': 'ACT', '02': 'NSW', '03': 'NT', '04': 'QLD', '05': 'SA', '06': 'TAS', '07': 'VIC', '08': 'WA' },
  CA: {
    ...{ '01': 'AB', '02': 'BC', '03': 'MB', '04': 'NB', '05': 'NL', '07': 'NS', '08': 'ON' },
    ...{ '09': 'PEI', '10': 'QC', '11': 'SK', '12': 'YT', '13': 'NT', '14': 'NU' },
  },
};

/** A first-level division of a country: a state or a province. */
export interface Region {
  code: string;
  /** "Vestland, Norway", or only the country when the division has no name. */
  label: string;
  countryCode: string;
  countryKeys: string[];
  nameKeys: string[];
  abbreviationKeys: string[];
}

export interface TownWithRegion extends GazetteerTown {
  region: Region;
  /** The second-level division. */
  county: { code: string; nameKeys: string[] };
}

/** "Maui County" is also "Maui". */
function createDivisionKeys(name = ''): string[] {
  return [...new Set([name, name.replace(GENERIC_WORD_PATTERN, '')])].flatMap(createSearchKeys);
}

function createRegion(countryCode: string, admin1Code: string, name = ''): Region {
  const abbreviation = /^[A-Z]{2,}$/.test(admin1Code) ? admin1Code : ABBREVIATIONS[countryCode]?.[admin1Code];
  return {
    code: `${countryCode}.${admin1Code}`,
    label: [name, getCountryName(countryCode)].filter(Boolean).join(', '),
    countryCode,
    countryKeys: listCountryNames(countryCode).flatMap(createSearchKeys),
    nameKeys: createDivisionKeys(countryCode === 'US' ? `${name} State` : name),
    abbreviationKeys: createSearchKeys(abbreviation ?? ''),
  };
}

export async function assignRegions(towns: readonly GazetteerTown[]): Promise<TownWithRegion[]> {
  const nameByCode = await readDivisionNames();
  const regionByCode = new Map<string, Region>();
  return towns.map((town) => {
    const { countryCode, admin1Code, admin2Code } = town;
    const regionCode = `${countryCode}.${admin1Code}`;
    const countyCode = `${regionCode}.${admin2Code}`;
    const region = regionByCode.get(regionCode) ?? createRegion(countryCode, admin1Code, nameByCode.get(regionCode));
    regionByCode.set(regionCode, region);
    return { ...town, region, county: { code: countyCode, nameKeys: createDivisionKeys(nameByCode.get(countyCode)) } };
  });
}
