import { describe, expect, it, onTestFinished } from 'vitest';
import { loadReading } from '../../core/forecast/loadReading';
import { findNextChance } from '../../core/forecast/watchWindow';
import { runWithTimeout, TimeoutError } from '../../core/time/runWithTimeout';
import { createFakeForecast } from '../../dev/fakeForecast';
import { startFakeForecastServer } from '../../dev/fakeForecastServer';
import { createAdapter } from '../server/readings/readingSupport';
import { BERGEN, GALWAY, HILO, NOW_MS } from '../support/locations';

const REQUEST = {
  locations: [BERGEN, HILO],
  startMs: Date.parse('2027-04-12T12:00Z'),
  endMs: Date.parse('2027-04-12T18:00Z'),
  signal: new AbortController().signal,
};

describe('modes', () => {
  it.each([
    ['normal', 'fulfilled', 'fulfilled'],
    ['no-ensemble', 'rejected', 'fulfilled'],
    ['error', 'rejected', 'rejected'],
  ] as const)('in mode %s, the ensemble is %s and the deterministic forecast %s', async (mode, ...expected) => {
    const fake = createFakeForecast({ mode });

    const results = await Promise.allSettled([fake.fetchEnsemble(REQUEST), fake.fetchDeterministic(REQUEST)]);

    expect(results.map(({ status }) => status)).toEqual(expected);
  });

  it.each(['fetchEnsemble', 'fetchDeterministic'] as const)('in mode timeout, %s stays pending', async (method) => {
    const fake = createFakeForecast({ mode: 'timeout' });

    await expect(runWithTimeout(1, (signal) => fake[method]({ ...REQUEST, signal }))).rejects.toThrow(TimeoutError);
  });
});

describe('sample weather', () => {
  it.each([
    ['fetchEnsemble', 40],
    ['fetchDeterministic', 1],
  ] as const)('from %s has %i members', async (method, expectedCount) => {
    const [forecast] = await createFakeForecast()[method](REQUEST);

    expect(forecast?.members).toHaveLength(expectedCount);
  });

  it('is the same for a location and hour in any request', async () => {
    const [, wide] = await createFakeForecast().fetchEnsemble(REQUEST);

    const [narrow] = await createFakeForecast().fetchEnsemble({
      ...REQUEST,
      locations: [HILO],
      startMs: REQUEST.endMs,
    });

    expect(narrow?.members.map(({ cloudCoverPercent }) => cloudCoverPercent[0])).toEqual(
      wide?.members.map(({ cloudCoverPercent }) => cloudCoverPercent[6]),
    );
  });

  it.each([BERGEN, GALWAY, HILO])('gives $name a chance within the week', async (location) => {
    const reading = await loadReading({ source: createFakeForecast(), location, nowMs: NOW_MS });

    expect(findNextChance(reading, NOW_MS)).not.toBeNull();
  });

  it('passes unchanged through the fake server and the real adapter', async () => {
    const fake = createFakeForecast();
    const upstream = await startFakeForecastServer(fake);
    onTestFinished(upstream.close);

    const forecasts = await createAdapter({ FORECAST_BASE_URL: upstream.url }).fetchEnsemble(REQUEST);

    expect(forecasts).toEqual(await fake.fetchEnsemble(REQUEST));
  });
});
