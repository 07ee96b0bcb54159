import { z } from 'zod';
import { StartupError } from './runCommand';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' });
const positiveIntegerSchema = z.coerce.number().int().positive();

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** Rejects a /0 range, which would let every client choose its address through X-Forwarded-For. */
function isValidProxyList(list: string): boolean {
  return list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success && !/\/0\s*$/.test(proxy));
}

const trustedProxiesSchema = z
  .string()
  .refine(
    isValidProxyList,
    'Expected a comma-separated list of addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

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
  TRUSTED_PROXIES: trustedProxiesSchema.default('loopback,linklocal,uniquelocal'),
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
