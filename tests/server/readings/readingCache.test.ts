import { expect, it, vi } from 'vitest';
import { createFakeForecast, type ForecastMode } from '../../../dev/fakeForecast';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { BERGEN_READING_PATH } from './readingSupport';

const testDatabase = await createTestDatabase();

async function createServerInMode(mode: ForecastMode) {
  const forecastSource = createFakeForecast({ mode });
  const fetchEnsemble = vi.spyOn(forecastSource, 'fetchEnsemble');
  return { ...(await createTestServer(testDatabase, { forecastSource })), forecastSource, fetchEnsemble };
}

it.each([
  ['keeps an estimate for 10 minutes', 'normal', '15:00:00', '15:09:59', '15:00:00'],
  ['replaces an estimate after 10 minutes', 'normal', '15:00:00', '15:10:01', '15:10:01'],
  ['keeps a Conditions reading for 2 minutes', 'no-ensemble', '15:00:00', '15:01:59', '15:00:00'],
  ['replaces a Conditions reading after 2 minutes', 'no-ensemble', '15:00:00', '15:02:01', '15:02:01'],
  ['replaces a reading after local midnight', 'normal', '21:59:00', '22:00:01', '22:00:01'],
] as const)('%s', async (_name, mode, firstTime, secondTime, expectedFetchTime) => {
  const { server, clock } = await createServerInMode(mode);
  clock.nowMs = Date.parse(`2027-04-12T${firstTime}Z`);
  await server.inject(BERGEN_READING_PATH);
  clock.nowMs = Date.parse(`2027-04-12T${secondTime}Z`);

  const response = await server.inject(BERGEN_READING_PATH);

  expect(response.json().fetchedAt).toBe(`2027-04-12T${expectedFetchTime}Z`);
});

it('shares one upstream request among concurrent requests', async () => {
  const { server, fetchEnsemble } = await createServerInMode('normal');
  let arrivalCount = 0;
  server.addHook('preHandler', async () => void arrivalCount++);
  fetchEnsemble.mockImplementation(async (request) => {
    await vi.waitUntil(() => arrivalCount === 10, 20_000);
    return createFakeForecast().fetchEnsemble(request);
  });

  const responses = await Promise.all(Array.from({ length: 10 }, () => server.inject(BERGEN_READING_PATH)));

  expect(responses.map((response) => response.json().mode)).toEqual(Array(10).fill('estimate'));
  expect(fetchEnsemble).toHaveBeenCalledTimes(1);
});

it.each([
  [1, 'lat=60.3912&lon=5.3249&timeZone=Europe/Oslo'],
  [2, 'lat=60.40&lon=5.32&timeZone=Europe/Oslo'],
  [2, 'lat=60.39&lon=5.32&timeZone=Europe/London'],
])('makes %i upstream requests for Bergen and then %s', async (expectedCount, query) => {
  const { server, fetchEnsemble } = await createServerInMode('normal');
  await server.inject(BERGEN_READING_PATH);

  await server.inject(`/readings?${query}`);

  expect(fetchEnsemble).toHaveBeenCalledTimes(expectedCount);
});

it('does not cache a failure', async () => {
  const { server, forecastSource } = await createServerInMode('error');
  await server.inject(BERGEN_READING_PATH);
  forecastSource.mode = 'normal';

  const response = await server.inject(BERGEN_READING_PATH);

  expect(response.statusCode).toBe(200);
});
