import { z } from 'zod';
import { StartupError } from './runCommand';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });
const positiveIntegerSchema = z.coerce.number().int().positive();

export const commonSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export const forecastSettingsSchema = z.object({
  FORECAST_BASE_URL: httpUrlSchema,
  FORECAST_ENSEMBLE_BASE_URL: httpUrlSchema.optional(),
  FORECAST_ENSEMBLE_MODEL: z.string().default('icon_seamless_eps'),
  FORECAST_API_KEY: z.string().optional(),
});

export const apiSettingsSchema = commonSettingsSchema.extend({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(1200),
  TRUSTED_PROXIES: z.string().default('loopback,linklocal,uniquelocal'),
  TILE_DATA_DIRECTORY: z.string().default('data'),
});

export const workerSettingsSchema = commonSettingsSchema.extend({
  BOARD_CELL_LIMIT: positiveIntegerSchema.optional(),
});

export type ForecastSettings = z.infer<typeof forecastSettingsSchema>;
export type ApiSettings = z.infer<typeof apiSettingsSchema>;
export type WorkerSettings = z.infer<typeof workerSettingsSchema>;

/** Parses environment variables; an empty one counts as unset. Throws a StartupError that names each bad variable. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new StartupError(messages.join('; '));
}
