import type { IncomingMessage, RequestListener } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BERGEN, HILO } from '../../support/locations';
import { createAdapter, createShowerHandler, startUpstream } from './readingSupport';

const REQUEST = {
  locations: [BERGEN, HILO],
  startMs: Date.parse('2027-04-12T12:00Z'),
  endMs: Date.parse('2027-04-12T13:00Z'),
  signal: new AbortController().signal,
};

async function captureUpstreamRequest(
  method: 'fetchEnsemble' | 'fetchDeterministic',
  environment = {},
): Promise<IncomingMessage> {
  const handleRequest = vi.fn(createShowerHandler());
  await createAdapter({ FORECAST_BASE_URL: `${await startUpstream(handleRequest)}/`, ...environment })[method](REQUEST);
  return handleRequest.mock.lastCall![0];
}

it.each([
  ['fetchEnsemble', '/v1/ensemble', 'icon_seamless_eps'],
  ['fetchDeterministic', '/v1/forecast', 'icon_global'],
] as const)('%s requests %s with model %s', async (method, expectedPath, expectedModel) => {
  const { url = '' } = await captureUpstreamRequest(method);

  const [path, query] = url.split('?');
  expect(path).toBe(expectedPath);
  expect(Object.fromEntries(new URLSearchParams(query))).toEqual({
    latitude: '60.39,19.73',
    longitude: '5.32,-155.09',
    models: expectedModel,
    hourly: 'precipitation,cloud_cover,temperature_2m',
    timeformat: 'unixtime',
    timezone: 'GMT',
    cell_selection: 'nearest',
    start_hour: '2027-04-12T12:00',
    end_hour: '2027-04-12T13:00',
  });
});

it('sends FORECAST_API_KEY as a header', async () => {
  const { headers } = await captureUpstreamRequest('fetchEnsemble', { FORECAST_API_KEY: 'test-key' });

  expect(headers['x-api-key']).toBe('test-key');
});

it('parses the object of a single location, matching series by member suffix', async () => {
  const hourly = {
    time: [1807531200, 1807534800],
    precipitation: [0, 0.4],
    precipitation_member01: [0.2, null],
    precipitation_probability: [50, 50],
    cloud_cover_member01: [90, 95],
    cloud_cover: [10, 20],
    temperature_2m: [8.5, 9],
  };
  const upstreamUrl = await startUpstream((_request, response) => response.end(JSON.stringify({ hourly })));

  const forecasts = await createAdapter({ FORECAST_BASE_URL: upstreamUrl }).fetchEnsemble({
    ...REQUEST,
    locations: [BERGEN],
  });

  expect(forecasts).toEqual([
    {
      startMs: Date.parse('2027-04-12T12:00Z'),
      members: [
        { precipitationMm: [0, 0.4], cloudCoverPercent: [10, 20], temperatureCelsius: [8.5, 9] },
        { precipitationMm: [0.2, null], cloudCoverPercent: [90, 95], temperatureCelsius: [] },
      ],
    },
  ]);
});

it('still reads a reply after aborting more stalled bodies than it reads at a time', async () => {
  const handleRequest = vi.fn<RequestListener>((_request, response) => response.write('[{"hourly":'));
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const source = createAdapter({ FORECAST_BASE_URL: await startUpstream(handleRequest) });
  const controllers = Array.from({ length: 40 }, () => new AbortController());
  const stalled = Promise.allSettled(controllers.map(({ signal }) => source.fetchEnsemble({ ...REQUEST, signal })));
  await vi.waitFor(() => expect(fetchSpy).toHaveResolvedTimes(40), 20_000);
  for (const controller of controllers) controller.abort();
  await stalled;
  handleRequest.mockImplementation(createShowerHandler());

  const forecasts = await source.fetchEnsemble(REQUEST);

  expect(forecasts).toHaveLength(2);
});

it('rejects with the Retry-After of a quota error', async () => {
  const upstreamUrl = await startUpstream((_request, response) => response.writeHead(429, { 'retry-after': 60 }).end());

  const forecasts = createAdapter({ FORECAST_BASE_URL: upstreamUrl }).fetchEnsemble(REQUEST);

  await expect(forecasts).rejects.toMatchObject({
    message: 'GET /v1/ensemble returned status 429',
    retryAfterMs: 60_000,
  });
});

it.each([
  ['icon_seamless_eps', 'DWD ICON'],
  ['ecmwf_ifs025', 'ECMWF, DWD ICON'],
  ['gfs025', 'NOAA, DWD ICON'],
  ['custom_model', 'custom_model, DWD ICON'],
])('credits the ensemble model %s and the fallback as "%s"', (model, expectedProviders) => {
  const { attribution } = createAdapter({ FORECAST_BASE_URL: 'http://127.0.0.1', FORECAST_ENSEMBLE_MODEL: model });

  expect(attribution.text).toBe(`Weather data by Open-Meteo.com · ${expectedProviders}`);
});
