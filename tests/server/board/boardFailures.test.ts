import timers from 'node:timers/promises';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { ForecastSourceError } from '../../../core/sources/forecastSource';
import { BERGEN } from '../../support/locations';
import { createTestDatabase } from '../../support/testServer';
import { createTestBoard, createTownGrid } from './boardSupport';

const testDatabase = await createTestDatabase();

afterEach(() => vi.restoreAllMocks());

function createQuotaError(retryAfterMs: number): ForecastSourceError {
  return new ForecastSourceError('GET /v1/ensemble returned status 429', retryAfterMs);
}

describe('a failed batch', () => {
  it.each([
    [
      'keeps its stored estimate',
      '16:30',
      { fetchedAt: '2027-04-12T15:55:00Z', entries: [{ value: 25, mode: 'estimate' }] },
    ],
    [
      'falls back to Conditions',
      '17:30',
      { fetchedAt: '2027-04-12T16:01:00Z', entries: [{ value: 82, mode: 'conditions' }] },
    ],
  ])('at 16:01 %s for %s', async (_behavior, time, expected) => {
    const { runJob, fetchBoard, forecast, clock } = await createTestBoard(testDatabase, [BERGEN]);
    await runJob();
    forecast.mode = 'no-ensemble';
    clock.nowMs = Date.parse('2027-04-12T16:01:00Z');

    await runJob();

    clock.nowMs = Date.parse(`2027-04-12T${time}:00Z`);
    expect(await fetchBoard()).toMatchObject(expected);
  });

  it('gets its estimates from the next run', async () => {
    const { runJob, fetchEntries, forecast } = await createTestBoard(testDatabase, [BERGEN]);
    forecast.mode = 'no-ensemble';
    await runJob();
    forecast.mode = 'normal';

    await runJob();

    expect(await fetchEntries()).toEqual(['Bergen 25 estimate']);
  });

  it('fails the task when its cells have no value, so that the queue retries', async () => {
    const { runJob, forecast } = await createTestBoard(testDatabase, [BERGEN]);
    forecast.mode = 'error';

    await expect(runJob()).rejects.toThrow(ForecastSourceError);
  });

  it('does not affect the other batches', async () => {
    const board = await createTestBoard(testDatabase, createTownGrid(250));
    board.fetchEnsemble.mockRejectedValueOnce(new ForecastSourceError('Status 503'));
    board.fetchDeterministic.mockRejectedValueOnce(new ForecastSourceError('Status 503'));

    await Promise.allSettled([board.runJob()]);

    expect((await board.fetchBoard()).cellCount).toBe(150);
  });
});

describe('Retry-After', () => {
  it('repeats the request after the delay', async () => {
    const { runJob, fetchEntries, fetchEnsemble } = await createTestBoard(testDatabase, [BERGEN]);
    const waitForDelay = vi.spyOn(timers, 'setTimeout').mockResolvedValue(undefined);
    fetchEnsemble.mockRejectedValueOnce(createQuotaError(60_000));

    await runJob();

    expect(waitForDelay.mock.calls.map(([delayMs]) => delayMs)).toEqual([60_000]);
    expect(await fetchEntries()).toEqual(['Bergen 25 estimate']);
  });

  it('pauses the other batches too', async () => {
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, createTownGrid(200));
    let requestCountAtDelayEnd = 0;
    vi.spyOn(timers, 'setTimeout').mockImplementation(async () => {
      await timers.setImmediate();
      requestCountAtDelayEnd = fetchEnsemble.mock.calls.length;
    });
    fetchEnsemble.mockRejectedValueOnce(createQuotaError(60_000));

    await runJob();

    expect(requestCountAtDelayEnd).toBe(2);
  });

  it('stops after five attempts', async () => {
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, [BERGEN]);
    vi.spyOn(timers, 'setTimeout').mockResolvedValue(undefined);
    fetchEnsemble.mockRejectedValue(createQuotaError(60_000));

    await runJob();

    expect(fetchEnsemble).toHaveBeenCalledTimes(5);
  });

  it('of an hour allows no request after the four in flight', async () => {
    const { runJob, fetchEnsemble } = await createTestBoard(testDatabase, createTownGrid(800));
    fetchEnsemble.mockRejectedValue(createQuotaError(3_600_000));

    await runJob();

    expect(fetchEnsemble).toHaveBeenCalledTimes(4);
  });

  it('prevents a retry by the queue', async () => {
    const { runJob, fetchEnsemble, fetchDeterministic } = await createTestBoard(testDatabase, [BERGEN]);
    fetchEnsemble.mockRejectedValue(createQuotaError(3_600_000));
    fetchDeterministic.mockRejectedValue(createQuotaError(3_600_000));

    await expect(runJob()).resolves.toBeUndefined();
  });
});

it('stops requesting when the worker shuts down', async () => {
  const { runJob, fetchEnsemble, fetchDeterministic, forecast } = await createTestBoard(testDatabase, [BERGEN]);
  forecast.mode = 'timeout';
  const shutdown = new AbortController();
  const job = runJob(shutdown.signal);
  await vi.waitUntil(() => fetchEnsemble.mock.calls.length > 0, 20_000);

  shutdown.abort();

  await expect(job).rejects.toMatchObject({ name: 'AbortError' });
  expect(fetchDeterministic).not.toHaveBeenCalled();
});
