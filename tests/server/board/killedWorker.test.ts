import { expect, it, onTestFinished, vi } from 'vitest';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { createUpstreamBody, startLoopbackServer } from '../../../dev/fakeForecastServer';
import { createFixedMembers } from '../../../dev/sampleWeather';
import { spawnEntry } from '../../support/entryProcess';
import { createTestDatabase } from '../../support/testServer';
import { createTestBoard, createTownGrid } from './boardSupport';

const testDatabase = await createTestDatabase();

/** Kills a worker process that has stored one batch of 100 cells, and is waiting for the other 150. */
async function killWorkerDuringRefresh(): ReturnType<typeof createTestBoard> {
  const board = await createTestBoard(testDatabase, createTownGrid(250));
  const dryForecast = createFakeForecast({ getWeather: () => createFixedMembers(0) });
  board.forecast.getWeather = dryForecast.getWeather;
  let requestCount = 0;
  const upstream = await startLoopbackServer(async ({ url = '' }, response) => {
    const body = await createUpstreamBody(dryForecast, url);
    if (JSON.parse(body).length === 100 && ++requestCount === 1) response.end(body);
  });
  onTestFinished(upstream.close);

  const worker = spawnEntry('tests/server/board/fixedClockWorker.ts', {
    DATABASE_URL: testDatabase.databaseUrl,
    FORECAST_BASE_URL: upstream.url,
  });
  await vi.waitUntil(async () => (await board.server.inject('/board')).statusCode === 200, 25_000);
  worker.kill('SIGKILL');
  return board;
}

it('leaves a valid board when the worker is killed during a refresh', async () => {
  const { fetchBoard } = await killWorkerDuringRefresh();

  expect((await fetchBoard()).cellCount).toBe(100);
});

it('completes the refresh of a killed worker by requesting only the remaining cells', async () => {
  const { runJob, fetchBoard, fetchEnsemble } = await killWorkerDuringRefresh();

  await runJob();

  expect(fetchEnsemble.mock.calls.map(([{ locations }]) => locations.length)).toEqual([100, 50]);
  expect((await fetchBoard()).cellCount).toBe(250);
});
