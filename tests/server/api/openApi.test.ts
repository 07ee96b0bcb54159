import { expect, it } from 'vitest';
import { createTestDatabase, createTestServer } from '../../support/testServer';

const testDatabase = await createTestDatabase();

async function fetchDocumentedPaths(): Promise<Record<string, unknown>> {
  const { server } = await createTestServer(testDatabase);
  return (await server.inject('/openapi.json')).json().paths;
}

it('documents every route', async () => {
  expect(Object.keys(await fetchDocumentedPaths()).sort()).toEqual([
    '/alerts',
    '/alerts/registration',
    '/alerts/subscriptions/{placeId}',
    '/board',
    '/calibration',
    '/health',
    '/places',
    '/places/nearest',
    '/readings',
    '/reports',
    '/tiles/{theme}/{z}/{x}/{y}.png',
  ]);
});

it("derives a route's parameters and replies from its schemas", async () => {
  const paths = await fetchDocumentedPaths();

  expect(paths['/readings']).toMatchObject({
    get: {
      parameters: ['lat', 'lon', 'timeZone'].map((name) => ({ name, in: 'query', required: true })),
      responses: {
        200: { content: { 'application/json': { schema: { properties: { intervals: { type: 'array' } } } } } },
      },
    },
  });
});
