import { describe, expect, it } from 'vitest';
import { BERGEN, GALWAY } from '../../support/locations';
import { createUuidFixture } from '../../support/stateFixtures';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { createSubscriptionFixture, registerAlertClient } from './alertClient';
import { createAlertJobContext } from './alertJobContext';

const testDatabase = await createTestDatabase();

describe.each([
  ['GET', '/alerts'],
  ['DELETE', '/alerts/registration'],
  ['PUT', '/alerts/subscriptions/{placeId}'],
  ['DELETE', '/alerts/subscriptions/{placeId}'],
] as const)('%s %s', (method, path) => {
  it.each([
    ['a missing token', {}],
    ['an unknown token', { authorization: 'Bearer unknown' }],
  ])('returns 401 for %s', async (_description, headers) => {
    const { server } = await createTestServer(testDatabase);

    const response = await server.inject({ method, url: path.replace('{placeId}', createUuidFixture(0)), headers });

    expect([response.statusCode, response.headers['www-authenticate']]).toEqual([401, 'Bearer']);
  });

  it('requires the bearer scheme in the OpenAPI document', async () => {
    const { server } = await createTestServer(testDatabase);

    const { components, paths } = (await server.inject('/openapi.json')).json();

    expect(components.securitySchemes).toEqual({ alertToken: { type: 'http', scheme: 'bearer' } });
    expect(paths[path][method.toLowerCase()].security).toEqual([{ alertToken: [] }]);
  });
});

it('applies the rate limit to requests with an unknown token', async () => {
  const { server } = await createTestServer(testDatabase, { environment: { RATE_LIMIT_PER_MINUTE: '1' } });
  const request = { url: '/alerts', headers: { authorization: 'Bearer unknown' } };
  await server.inject(request);

  const response = await server.inject(request);

  expect(response.statusCode).toBe(429);
});

it('logs the route template without the token, the placeId or the coordinates', async () => {
  const { server, logLines } = await createTestServer(testDatabase);
  const client = await registerAlertClient(server);

  await client.putSubscription(createSubscriptionFixture(BERGEN), createUuidFixture(7));

  const log = logLines.join('');
  expect(log).toContain('/alerts/subscriptions/:placeId');
  for (const privateValue of [client.token, createUuidFixture(7), '60.39']) expect(log).not.toContain(privateValue);
});

describe('another token', () => {
  async function createTwoClients() {
    const { server, client, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription(createSubscriptionFixture(BERGEN), createUuidFixture(1));
    await runAlertJob();
    return { owner: client, otherClient: await registerAlertClient(server) };
  }

  it('cannot read a subscription', async () => {
    const { otherClient } = await createTwoClients();

    expect(await otherClient.getForecasts()).toEqual([]);
  });

  it('cannot replace a subscription', async () => {
    const { owner, otherClient } = await createTwoClients();

    await otherClient.putSubscription(createSubscriptionFixture(GALWAY, 60), createUuidFixture(1));

    expect(await owner.getForecasts()).toMatchObject([{ lat: 60.39, lon: 5.32, threshold: 20 }]);
  });

  it('cannot delete a subscription', async () => {
    const { owner, otherClient } = await createTwoClients();

    await otherClient.deleteSubscription(createUuidFixture(1));

    expect(await owner.getForecasts()).toHaveLength(1);
  });
});
