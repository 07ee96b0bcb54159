import type { LightMyRequestResponse } from 'fastify';
import { describe, expect, it } from 'vitest';
import { BERGEN, PORTREE, TAVEUNI } from '../../support/locations';
import { createTestDatabase, createTestServer } from '../../support/testServer';

const TOWNS = [
  { ...BERGEN, lat: 60.39299, lon: 5.32415 },
  { ...BERGEN, name: 'Knarvik', lat: 60.55, lon: 5.1 },
  PORTREE,
  TAVEUNI,
  { ...TAVEUNI, name: 'Laucala', lon: -179.67 },
];

const testDatabase = await createTestDatabase();
await testDatabase.database
  .insertInto('towns')
  .values(TOWNS.map((town, id) => ({ ...town, id, population: 1000 })))
  .execute();

async function sendRequest(url: string, query: Record<string, string>): Promise<LightMyRequestResponse> {
  const { server } = await createTestServer(testDatabase);
  return server.inject({ url, query });
}

describe('GET /places', () => {
  it.each([
    ['57.51,-6.18', 57.51, -6.18],
    ['57.51234 -6.17678', 57.51, -6.18],
    ['(57.51, −6.18)', 57.51, -6.18],
    ['57,51 -6,18', 57.51, -6.18],
    ['57,51, -6,18', 57.51, -6.18],
    ['57,51; -6', 57.51, -6],
    ['57,6', 57, 6],
    ['57.51° N, 6.18° W', 57.51, -6.18],
    ['6.18w 57.51n', 57.51, -6.18],
    ['57°30\'36"N 6°10\'48"W', 57.51, -6.18],
    ['57° 30.6′ -6° 10.8′', 57.51, -6.18],
    ['N 57 30.6 W 6 10.8', 57.51, -6.18],
    ['33°52′S 151°12′E', -33.87, 151.2],
    ['-0.001, 0', 0, 0],
    ['-90, 180', -90, 180],
  ])('parses %s as %d, %d', async (query, lat, lon) => {
    const response = await sendRequest('/places', { query });

    expect(response.json()).toMatchObject([{ lat, lon }]);
  });

  it.each(['90.1, 10', '10, -181', '57.51', '57°61′N 6°W', '57N 6S', '1, 2, 3'])(
    'returns no result for the invalid coordinates %s',
    async (query) => {
      const response = await sendRequest('/places', { query });

      expect(response.json()).toEqual([]);
    },
  );

  it('describes coordinates by their nearest town and time zone', async () => {
    const response = await sendRequest('/places', { query: '57.51, -6.18' });

    expect(response.json()).toMatchObject([
      { name: '57.51°N 6.18°W', region: 'Near Portree, Scotland, United Kingdom', timeZone: 'Europe/London' },
    ]);
  });

  it('gives coordinates in the open ocean a nautical time zone', async () => {
    const response = await sendRequest('/places', { query: '30, -45' });

    expect(response.json()).toMatchObject([{ region: 'No town nearby', timeZone: 'Etc/GMT+3' }]);
  });

  it.each([
    ['one character', ' b '],
    ['101 characters', 'b'.repeat(101)],
  ])('returns 400 naming query for %s', async (_description, query) => {
    const response = await sendRequest('/places', { query });

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(/^query: /);
  });

  it('logs no search text', async () => {
    const { server, logLines } = await createTestServer(testDatabase);

    await server.inject('/places?query=portree');

    expect(logLines.join()).not.toContain('portree');
  });
});

describe('GET /places/nearest', () => {
  it('returns the nearest town with coordinates rounded to two decimals', async () => {
    const response = await sendRequest('/places/nearest', { lat: '60.4', lon: '5.3' });

    expect(response.json()).toEqual({
      name: 'Bergen',
      region: 'Vestland, Norway',
      lat: 60.39,
      lon: 5.32,
      timeZone: 'Europe/Oslo',
    });
  });

  it('compares great-circle distances instead of degrees', async () => {
    const response = await sendRequest('/places/nearest', { lat: '60.39', lon: '5.1' });

    expect(response.json().name).toBe('Bergen');
  });

  it('finds a town across the date line', async () => {
    const response = await sendRequest('/places/nearest', { lat: '-16.8', lon: '-179.95' });

    expect(response.json().name).toBe('Taveuni');
  });

  it('finds a town 49 km away', async () => {
    const response = await sendRequest('/places/nearest', { lat: '57.85', lon: '-6.2' });

    expect(response.json().name).toBe('Portree');
  });

  it.each([
    ['south', { lat: '57.87', lon: '-6.2' }],
    ['east', { lat: '57.41', lon: '-7.05' }],
  ])('returns null when the nearest town is 51 km to the %s', async (_direction, query) => {
    const response = await sendRequest('/places/nearest', query);

    expect(response.json()).toBeNull();
  });

  it.each([
    ['lat', { lat: '91', lon: '0' }],
    ['lon', { lat: '0', lon: 'west' }],
  ])('returns 400 naming an invalid %s', async (field, query) => {
    const response = await sendRequest('/places/nearest', query);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(new RegExp(`^${field}: `));
  });
});
