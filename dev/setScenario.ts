import { parseArgs } from 'node:util';
import { runCommand, StartupError } from '../server/runCommand';
import { apiSettingsSchema, parseSettings } from '../server/settings';
import { SCENARIO_PATH } from './scenario';

// Usage: npm run scenario -- [--forecast MODE] [--clock ISO_TIME] [--offline]. An omitted option is reset.
runCommand(async () => {
  const { forecast, clock, offline } = parseArgs({
    options: {
      forecast: { type: 'string', default: 'normal' },
      clock: { type: 'string' },
      offline: { type: 'boolean' },
    },
  }).values;
  const clockOffsetMs = clock ? Date.parse(clock) - Date.now() : 0;
  if (Number.isNaN(clockOffsetMs)) throw new StartupError(`--clock must be an ISO 8601 time, received "${clock}"`);

  const { PORT } = parseSettings(apiSettingsSchema.pick({ PORT: true }), process.env);
  const response = await fetch(`http://127.0.0.1:${PORT}${SCENARIO_PATH}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ forecast, clockOffsetMs, isOffline: offline }),
  }).catch(() => {
    throw new StartupError(`No development server listens on PORT ${PORT}; run "npm run dev" first`);
  });
  if (!response.ok) throw new StartupError(await response.text());
  console.log(`Forecast: ${forecast}. Clock: ${clock ?? 'real'}. Network: ${offline ? 'offline' : 'online'}.`);
});
