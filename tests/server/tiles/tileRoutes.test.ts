import { loadImage } from '@napi-rs/canvas';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { createTestDirectory, readColors, writeTileDataFixture } from './tileFixtures';

const TILE_PATH = '/tiles/light/10/527/295.png';

const testDatabase = await createTestDatabase();
const dataDirectory = await createTestDirectory();
await writeTileDataFixture(dataDirectory);

function createTileServer(directory = dataDirectory): ReturnType<typeof createTestServer> {
  return createTestServer(testDatabase, { environment: { TILE_DATA_DIRECTORY: directory } });
}

describe('GET /tiles/:theme/:z/:x/:y.png', () => {
  it.each(['8/0/0', '8/255/255', '12/4095/4095'])('returns a 512 px PNG for %s', async (address) => {
    const { server } = await createTileServer();

    const response = await server.inject(`/tiles/light/${address}.png`);

    const { width, height } = await loadImage(response.rawPayload);
    expect([response.headers['content-type'], width, height]).toEqual(['image/png', 512, 512]);
  });

  it('draws each of several concurrent requests in its own theme', async () => {
    const { server } = await createTileServer();

    const responses = await Promise.all(
      ['light', 'dark', 'light'].map((theme, x) => server.inject(`/tiles/${theme}/8/${x}/0.png`)),
    );

    const colors = await Promise.all(responses.map(({ rawPayload }) => readColors(rawPayload)));
    expect(colors).toEqual([['#ede8d5'], ['#223e68'], ['#ede8d5']]);
  });

  it('lets clients cache a tile for 30 days', async () => {
    const { server } = await createTileServer();

    const response = await server.inject(TILE_PATH);

    expect(response.headers['cache-control']).toBe('public, max-age=2592000');
  });

  it.each([
    ['theme', 'sepia/10/0/0'],
    ['z', 'light/7/0/0'],
    ['z', 'light/13/0/0'],
    ['z', 'light/ten/0/0'],
    ['x', 'light/8/256/0'],
    ['x', 'light/8/-1/0'],
    ['x', 'light/8/1.5/0'],
    ['y', 'light/12/0/4096'],
    ['y', 'light/12/0/north'],
  ])('returns 400 naming only %s for %s', async (field, address) => {
    const { server } = await createTileServer();

    const response = await server.inject(`/tiles/${address}.png`);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toMatch(new RegExp(`^${field}: [^;]+$`));
  });

  it('is described as a PNG in the OpenAPI document', async () => {
    const { server } = await createTileServer();

    const { paths } = (await server.inject('/openapi.json')).json();

    expect(Object.keys(paths['/tiles/{theme}/{z}/{x}/{y}.png'].get.responses[200].content)).toEqual(['image/png']);
  });
});

describe('GET /tiles/:theme/:z/:x/:y.png without tile data', () => {
  it('returns a 503 without a cache lifetime', async () => {
    const { server } = await createTileServer(join(dataDirectory, 'missing'));

    const response = await server.inject(TILE_PATH);

    expect([response.statusCode, response.headers['cache-control']]).toEqual([503, 'no-store']);
  });

  it('logs the setting and the command that fix it', async () => {
    const { server, logLines } = await createTileServer(join(dataDirectory, 'missing'));

    await server.inject(TILE_PATH);

    expect(logLines.join()).toMatch(/TILE_DATA_DIRECTORY.*npm run build:tiles/);
  });

  it('recovers without a restart once the data exists', async () => {
    const directory = join(dataDirectory, 'pending');
    const { server } = await createTileServer(directory);
    await server.inject(TILE_PATH);
    await writeTileDataFixture(directory);

    const response = await server.inject(TILE_PATH);

    expect(response.statusCode).toBe(200);
  });
});
