import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { NOW_MS } from '../../support/locations';
import { createUuidFixture } from '../../support/stateFixtures';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { createSubscriptionFixture, registerAlertClient, type AlertClient } from './alertClient';

const testDatabase = await createTestDatabase();
const { database } = testDatabase;

beforeEach(async () => {
  await database.deleteFrom('alertRegistrations').execute();
});

async function createContext() {
  const context = await createTestServer(testDatabase);
  return { ...context, client: await registerAlertClient(context.server) };
}

async function listStoredThresholds(): Promise<number[]> {
  const rows = await database.selectFrom('alertSubscriptions').select('threshold').orderBy('threshold').execute();
  return rows.map(({ threshold }) => threshold);
}

function putSubscriptionsConcurrently(client: AlertClient, count: number) {
  const placeIds = Array.from({ length: count }, (_, index) => createUuidFixture(index));
  return Promise.all(placeIds.map((placeId) => client.putSubscription(createSubscriptionFixture(), placeId)));
}

describe('/alerts/registration', () => {
  it('issues a token of 256 bits', async () => {
    const { server } = await createTestServer(testDatabase);

    const response = await server.inject({ method: 'POST', url: '/alerts/registration' });

    expect(response.statusCode).toBe(200);
    expect(response.json()).toEqual({ token: expect.stringMatching(/^[\w-]{43}$/) });
  });

  it('stores only the hash of the token and the time of contact', async () => {
    const { client } = await createContext();

    const rows = await database.selectFrom('alertRegistrations').selectAll().execute();

    const tokenHash = createHash('sha256').update(client.token).digest();
    expect(rows).toEqual([{ tokenHash, lastContactAt: new Date(NOW_MS) }]);
  });

  it('rejects a token after its deletion', async () => {
    const { client } = await createContext();
    await client.deleteRegistration();

    const response = await client.putSubscription();

    expect(response.statusCode).toBe(401);
  });

  it("deletes the token's subscriptions and no others", async () => {
    const { server, client } = await createContext();
    const otherClient = await registerAlertClient(server);
    await client.putSubscription();
    await otherClient.putSubscription({ ...createSubscriptionFixture(), threshold: 60 });

    const response = await client.deleteRegistration();

    expect([response.statusCode, response.json()]).toEqual([200, {}]);
    expect(await listStoredThresholds()).toEqual([60]);
  });
});

describe('PUT /alerts/subscriptions/:placeId', () => {
  it('replaces the subscription of the same place', async () => {
    const { client } = await createContext();
    await client.putSubscription();

    const response = await client.putSubscription({ ...createSubscriptionFixture(), threshold: 60 });

    expect([response.statusCode, response.json()]).toEqual([200, {}]);
    expect(await listStoredThresholds()).toEqual([60]);
  });

  it.each([
    ['lat', 60.391],
    ['lon', 181],
    ['timeZone', 'Europe/Bergen'],
    ['threshold', 4],
    ['threshold', 96],
    ['name', 'Bergen'],
  ])('returns 400 naming %s when it is %s', async (field, value) => {
    const { client } = await createContext();

    const response = await client.putSubscription({ ...createSubscriptionFixture(), [field]: value });

    expect([response.statusCode, response.json()]).toEqual([400, { message: expect.stringContaining(field) }]);
  });

  it('returns 400 for a placeId that is not a UUID', async () => {
    const { client } = await createContext();

    const response = await client.putSubscription(createSubscriptionFixture(), 'bergen');

    expect([response.statusCode, response.json()]).toEqual([400, { message: 'placeId: Invalid UUID' }]);
  });

  it('stores 20 of 30 concurrent subscriptions, and returns 409 for the rest', async () => {
    const { client } = await createContext();

    const responses = await putSubscriptionsConcurrently(client, 30);

    expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(10);
    expect(await listStoredThresholds()).toHaveLength(20);
  });

  it('replaces a subscription at the limit', async () => {
    const { client } = await createContext();
    await putSubscriptionsConcurrently(client, 20);

    const response = await client.putSubscription(createSubscriptionFixture(), createUuidFixture(19));

    expect(response.statusCode).toBe(200);
  });

  it('applies the limit per token', async () => {
    const { server, client } = await createContext();
    await putSubscriptionsConcurrently(await registerAlertClient(server), 20);

    const response = await client.putSubscription(createSubscriptionFixture(), createUuidFixture(20));

    expect(response.statusCode).toBe(200);
  });
});

describe('DELETE /alerts/subscriptions/:placeId', () => {
  it('deletes only the given place', async () => {
    const { client } = await createContext();
    await client.putSubscription(createSubscriptionFixture(), createUuidFixture(1));
    await client.putSubscription({ ...createSubscriptionFixture(), threshold: 60 }, createUuidFixture(2));

    await client.deleteSubscription(createUuidFixture(1));

    expect(await listStoredThresholds()).toEqual([60]);
  });

  it('returns 200 for a place without a subscription', async () => {
    const { client } = await createContext();

    const response = await client.deleteSubscription();

    expect([response.statusCode, response.json()]).toEqual([200, {}]);
  });
});
