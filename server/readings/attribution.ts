import type { Attribution } from '../../core/api/readingSchemas';

/** By the first word of an upstream model id, such as `ecmwf_ifs025`. */
const PROVIDER_BY_MODEL_PREFIX: Record<string, string> = {
  icon: 'DWD ICON',
  dwd: 'DWD ICON',
  ecmwf: 'ECMWF',
  gfs: 'NOAA',
  ncep: 'NOAA',
  gem: 'ECCC',
  cmc: 'ECCC',
  ukmo: 'Met Office',
  bom: 'BOM',
  meteoswiss: 'MeteoSwiss',
};

/** Credits the provider of each model once. An unknown model is credited by its id. */
export function getAttribution(models: string[]): Attribution {
  const providers = new Set(models.map((model) => PROVIDER_BY_MODEL_PREFIX[model.replace(/[^a-z].*/, '')] ?? model));
  return { text: `Weather data by Open-Meteo.com · ${[...providers].join(', ')}`, url: 'https://open-meteo.com/' };
}
