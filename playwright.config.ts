import { defineConfig } from '@playwright/test';
import which from 'which';
import { getDatabaseUrl } from './dev/databases';

const API_PORT = '3100';
const METRO_PORT = '8181';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH; install it, or set CHROMIUM_PATH');

export default defineConfig({
  testDir: 'tests/preview',
  fullyParallel: true,
  workers: '75%',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  projects: [
    { name: 'preview', testMatch: '*.test.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: `http://localhost:${METRO_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  webServer: {
    command: `npm run dev -- --port ${METRO_PORT} --no-dev`,
    url: `http://localhost:${METRO_PORT}/status`,
    env: {
      HOST: '127.0.0.1',
      PORT: API_PORT,
      DATABASE_URL: getDatabaseUrl('sunshower_preview'),
      FORECAST_BASE_URL: '',
      RATE_LIMIT_PER_MINUTE: '100000',
    },
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
