import { z } from 'zod';
import { FORECAST_MODES } from './fakeForecast';

export const SCENARIO_PATH = '/dev/scenario';

/** The conditions that the development server and every connected app simulate together. */
export const scenarioSchema = z.object({
  forecast: z.enum(FORECAST_MODES).default('normal'),
  clockOffsetMs: z.number().default(0),
  isOffline: z.boolean().default(false),
});

export type Scenario = z.infer<typeof scenarioSchema>;
