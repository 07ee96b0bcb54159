import type { FastifyInstance, InjectOptions, RouteHandlerMethod } from 'fastify';
import { expect, it } from 'vitest';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { createAdapter, startUpstream } from '../readings/readingSupport';

const testDatabase = await createTestDatabase();

const CLIENT_ADDRESS = '203.0.113.77';
const INSTALL_ID = '0b0e7c52-6c1f-4d0a-9a57-3f5d1f6f2a11';
const PLACE_ID = '7d9f3c1e-52ab-4c8d-8e21-aa61b0c4d9f3';
const PRIVATE_VALUES = ['60.39', '5.32', 'Europe/Oslo', '2108/1179', 'Bergen', CLIENT_ADDRESS, INSTALL_ID, PLACE_ID];

const SUBSCRIPTION = { lat: 60.39, lon: 5.32, timeZone: 'Europe/Oslo', threshold: 20 };
const REPORT = {
  id: PLACE_ID,
  installId: INSTALL_ID,
  seen: true,
  observedAt: '2027-04-12T15:50:00Z',
  latR: 60.39,
  lonR: 5.32,
  shownValue: 25,
  mode: 'estimate',
};

const REQUESTS: InjectOptions[] = [
  { url: '/health' },
  { url: '/board' },
  { url: '/calibration' },
  { url: '/readings?lat=60.39&lon=5.32&timeZone=Europe/Oslo' },
  { url: '/readings?lat=60.39&lon=5.32&timeZone=Bergen' },
  { url: '/places?query=Bergen' },
  { url: '/places/nearest?lat=60.39&lon=5.32' },
  { url: '/tiles/light/12/2108/1179.png' },
  { url: '/tiles/light/8/2108/1179.png' },
  { url: '/tiles/light/12/2108/1179%E0.png' },
  { url: '/unknown/Bergen?lat=60.39' },
  { method: 'POST', url: '/reports', payload: REPORT },
  { method: 'POST', url: '/reports', payload: { ...REPORT, Bergen: true } },
  {
    method: 'POST',
    url: '/reports',
    payload: `{"installId":"${INSTALL_ID}"`,
    headers: { 'content-type': 'application/json' },
  },
  { method: 'POST', url: '/alerts/registration' },
  { method: 'PUT', url: `/alerts/subscriptions/${PLACE_ID}`, payload: SUBSCRIPTION },
  { url: '/alerts' },
  { method: 'DELETE', url: `/alerts/subscriptions/${PLACE_ID}` },
  { method: 'DELETE', url: '/alerts/registration' },
];

/** Sends REQUESTS with a valid bearer token, and returns that token. */
async function sendRequests(server: FastifyInstance): Promise<string> {
  const issuer = await createTestServer(testDatabase);
  const { token } = (await issuer.server.inject({ method: 'POST', url: '/alerts/registration' })).json();
  for (const request of REQUESTS) {
    const headers = { ...request.headers, authorization: `Bearer ${token}` };
    await server.inject({ ...request, headers, remoteAddress: CLIENT_ADDRESS });
  }
  return token;
}

function findLinesWith(logLines: string[], values: string[]): string[] {
  return logLines.filter((line) => values.some((value) => line.toLowerCase().includes(value.toLowerCase())));
}

/** Creates a server whose database and upstream fail with errors that quote their input. */
async function createFailingServer(): ReturnType<typeof createTestServer> {
  const upstreamUrl = await startUpstream(({ url }, response) =>
    response.writeHead(400).end(JSON.stringify({ error: true, reason: url })),
  );
  const database = testDatabase.database.withPlugin({
    transformQuery({ node }) {
      throw Object.assign(new Error(JSON.stringify(node, null, 4)), { detail: JSON.stringify(node) });
    },
    transformResult: async ({ result }) => result,
  });
  return createTestServer(
    { ...testDatabase, database },
    { forecastSource: createAdapter({ FORECAST_BASE_URL: upstreamUrl }) },
  );
}

it.each([
  ['work', () => createTestServer(testDatabase)],
  ['fail', createFailingServer],
])('logs no private value on any route when its dependencies %s', async (_name, createLoggedServer) => {
  const { server, logLines } = await createLoggedServer();

  const token = await sendRequests(server);

  expect(findLinesWith(logLines, [...PRIVATE_VALUES, token])).toEqual([]);
});

// Fails for a new route until it is added to REQUESTS.
it('logs every documented route by its template', async () => {
  const { server, logLines } = await createTestServer(testDatabase);
  const { paths } = (await server.inject('/openapi.json')).json();

  await sendRequests(server);

  const expectedRoutes = Object.keys(paths).map((path) => path.replace(/\{(\w+)\}/g, ':$1'));
  expect(logLines.map((line) => JSON.parse(line).route)).toEqual(expect.arrayContaining(expectedRoutes));
});

it.each<[string, RouteHandlerMethod]>([
  ['logs an error without a message', async ({ log, url }) => log.error({ err: new Error(url) })],
  ['logs a bare error', async ({ log, url }) => log.error(new Error(url))],
  ['replies after the response has ended', (_request, reply) => void reply.send(reply.raw.end().statusCode)],
])('logs no URL when a defective handler %s', async (_name, handleRequest) => {
  const { server, logLines } = await createTestServer(testDatabase);
  server.get('/defective', handleRequest);

  await server.inject('/defective?query=Bergen');

  expect(findLinesWith(logLines, PRIVATE_VALUES)).toEqual([]);
});
