import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { readingSchema } from '../../../core/api/readingSchemas';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { BERGEN_READING_PATH, createAdapter, createShowerHandler, startUpstream } from './readingSupport';

const testDatabase = await createTestDatabase();

it('builds a reading from the upstream ensemble', async () => {
  const forecastSource = createAdapter({ FORECAST_BASE_URL: await startUpstream(createShowerHandler()) });
  const { server } = await createTestServer(testDatabase, { forecastSource });

  const reading = readingSchema.parse((await server.inject(BERGEN_READING_PATH)).json());

  expect(reading).toMatchObject({
    fetchedAt: '2027-04-12T15:55:00Z',
    validUntil: '2027-04-18T22:00:00Z',
    mode: 'estimate',
    utcOffsets: [{ start: '2027-04-12T12:00:00Z', offsetMinutes: 120 }],
  });
  expect(reading.intervals[3]).toEqual({
    start: '2027-04-12T15:00:00Z',
    end: '2027-04-12T16:00:00Z',
    lowSunRange: { start: '2027-04-12T15:00:00Z', end: '2027-04-12T16:00:00Z' },
    sunElevation: 23.2,
    sunAzimuth: 245,
    faceBearing: 65,
    mode: 'estimate',
    value: 25,
    memberHits: 10,
    memberTotal: 40,
    rainMemberCount: 10,
    rain: true,
  });
});

it.each(['gzip', 'br;q=1.0, gzip;q=0.9, deflate;q=0.8'])('sends gzip for Accept-Encoding "%s"', async (encodings) => {
  const { server } = await createTestServer(testDatabase);

  const response = await server.inject({ url: BERGEN_READING_PATH, headers: { 'accept-encoding': encodings } });

  expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  expect(JSON.parse(gunzipSync(response.rawPayload).toString()).lat).toBe(60.39);
});

it.each(['identity', 'br', 'gzip;q=0, identity'])('sends plain JSON for Accept-Encoding "%s"', async (encodings) => {
  const { server } = await createTestServer(testDatabase);

  const response = await server.inject({ url: BERGEN_READING_PATH, headers: { 'accept-encoding': encodings } });

  expect(response.json().lat).toBe(60.39);
});

it("keeps a reading out of the phone's HTTP cache", async () => {
  const { server } = await createTestServer(testDatabase);

  const response = await server.inject(BERGEN_READING_PATH);

  expect(response.headers['cache-control']).toBe('no-store');
});

it.each([
  ['lat', 'lon=5.32&timeZone=UTC'],
  ['lat', 'lat=&lon=5.32&timeZone=UTC'],
  ['lat', 'lat=90.01&lon=5.32&timeZone=UTC'],
  ['lat', 'lat=1&lat=2&lon=5.32&timeZone=UTC'],
  ['lon', 'lat=60.39&lon=NaN&timeZone=UTC'],
  ['lon', 'lat=60.39&lon=-180.01&timeZone=UTC'],
  ['timeZone', 'lat=60.39&lon=5.32'],
  ['timeZone', 'lat=60.39&lon=5.32&timeZone=Europe/Bergen'],
])('answers 400 and names %s for %s', async (field, query) => {
  const { server } = await createTestServer(testDatabase);

  const response = await server.inject(`/readings?${query}`);

  expect([response.statusCode, response.json().message]).toEqual([400, expect.stringMatching(`^${field}: `)]);
});
