import { expect, it } from 'vitest';
import {
  apiSettingsSchema,
  forecastSettingsSchema,
  parseSettings,
  workerSettingsSchema,
} from '../../../server/settings';

const schema = apiSettingsSchema.and(workerSettingsSchema).and(forecastSettingsSchema);
const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/sunshower',
  FORECAST_BASE_URL: 'http://localhost:8080',
};

it('applies the default for an empty variable', () => {
  expect(parseSettings(schema, { ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
});

it.each([
  ['FORECAST_BASE_URL', 'localhost:8080'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'trace'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['BOARD_CELL_LIMIT', 'all'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('rejects %s=%s with one line that names the variable', (name, value) => {
  expect(() => parseSettings(schema, { ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new RegExp(`^${name} is invalid: .+$`),
  );
});

it('does not quote an invalid DATABASE_URL, which can hold a password', () => {
  expect(() => parseSettings(apiSettingsSchema, { DATABASE_URL: 'mysql://localhost' })).toThrow(
    /^DATABASE_URL is invalid: Expected a postgres:\/\/ URL$/,
  );
});
