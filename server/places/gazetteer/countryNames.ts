const englishNames = new Intl.DisplayNames('en', { type: 'region' });

/** Replaces CLDR names that read badly in an address, such as "Congo - Kinshasa". */
const DISPLAY_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
};

const ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  BA: ['Bosnia'],
  CD: ['Congo', 'DRC', 'Democratic Republic of the Congo'],
  CG: ['Congo'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  MM: ['Burma'],
  NL: ['Holland', 'The Netherlands'],
  PS: ['Palestine'],
  SJ: ['Svalbard'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
};

export function getCountryName(countryCode: string): string {
  return DISPLAY_NAMES[countryCode] ?? englishNames.of(countryCode) ?? countryCode;
}

/** Returns the English name, the name in the country's main language, and common aliases. */
export function listCountryNames(countryCode: string): string[] {
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  const localName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode) ?? countryCode;
  return [getCountryName(countryCode), localName, ...(ALIASES[countryCode] ?? [])];
}
