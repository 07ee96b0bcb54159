import { describe, expect, it, vi } from 'vitest';
import { ForecastSourceError } from '../../../core/sources/forecastSource';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { createFixedMembers } from '../../../dev/sampleWeather';
import { BERGEN, GALWAY } from '../../support/locations';
import { createUuidFixture } from '../../support/stateFixtures';
import { createTestDatabase } from '../../support/testServer';
import { createSubscriptionFixture, registerAlertClient, type AlertClient } from './alertClient';
import { createAlertJobContext, getShowerWeather } from './alertJobContext';

const testDatabase = await createTestDatabase();

describe('refresh', () => {
  it('fetches each distinct location once', async () => {
    const { server, client, forecastSource, runAlertJob } = await createAlertJobContext(testDatabase);
    const otherClient = await registerAlertClient(server);
    await client.putSubscription(createSubscriptionFixture(BERGEN, 20), createUuidFixture(1));
    await client.putSubscription(createSubscriptionFixture(GALWAY, 20), createUuidFixture(2));
    await otherClient.putSubscription(createSubscriptionFixture(BERGEN, 20), createUuidFixture(3));
    await otherClient.putSubscription(createSubscriptionFixture(GALWAY, 60), createUuidFixture(4));
    const fetchEnsemble = vi.spyOn(forecastSource, 'fetchEnsemble');

    await runAlertJob();

    expect(fetchEnsemble).toHaveBeenCalledTimes(2);
  });

  it("applies each subscription's own threshold", async () => {
    const { client, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription(createSubscriptionFixture(BERGEN, 65), createUuidFixture(1));
    await client.putSubscription(createSubscriptionFixture(BERGEN, 70), createUuidFixture(2));

    await runAlertJob();

    const forecasts = await client.getForecasts();
    expect(forecasts.map(({ windows }) => windows.length)).toEqual([1, 0]);
  });

  it('skips a location that was fetched in the same hour', async () => {
    const { client, clock, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    await runAlertJob();
    clock.nowMs += 4 * MINUTE_MS;

    await runAlertJob();

    expect(await client.getForecasts()).toMatchObject([{ fetchedAt: '2027-04-12T15:55:00Z' }]);
  });

  it("does not reveal another token's subscription through its windows", async () => {
    const { server, client, clock, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    await runAlertJob();
    clock.nowMs += MINUTE_MS;
    const otherClient = await registerAlertClient(server);

    await otherClient.putSubscription();

    expect(await otherClient.getForecasts()).toEqual([]);
  });

  it('removes a window when the forecast drops', async () => {
    const { client, clock, forecastSource, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    await runAlertJob();
    clock.nowMs += 5 * MINUTE_MS;
    forecastSource.getWeather = () => createFixedMembers(0);

    await runAlertJob();

    expect(await client.getForecasts()).toMatchObject([{ fetchedAt: '2027-04-12T16:00:00Z', windows: [] }]);
  });

  it('uses the Conditions score when the ensemble is unavailable', async () => {
    const { client, forecastSource, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    forecastSource.mode = 'no-ensemble';

    await runAlertJob();

    expect(await client.getForecasts()).toMatchObject([{ windows: [{ mode: 'conditions' }] }]);
  });

  it.each([new ForecastSourceError('GET /v1/ensemble returned status 503'), new TypeError('Unexpected value')])(
    'keeps the windows of a location that fails with $name, and refreshes the others',
    async (error) => {
      const { client, clock, forecastSource, runAlertJob } = await createAlertJobContext(testDatabase);
      await client.putSubscription(createSubscriptionFixture(GALWAY), createUuidFixture(1));
      await client.putSubscription(createSubscriptionFixture(BERGEN), createUuidFixture(2));
      await runAlertJob();
      clock.nowMs += HOUR_MS;
      forecastSource.getWeather = (location, timeMs) => {
        if (location.lat === GALWAY.lat) throw error;
        return getShowerWeather(location, timeMs);
      };

      await runAlertJob();

      expect(await client.getForecasts()).toMatchObject([
        { lat: 53.27, fetchedAt: '2027-04-12T15:55:00Z', windows: [{ start: '2027-04-12T16:00:00Z' }] },
        { lat: 60.39, fetchedAt: '2027-04-12T16:55:00Z' },
      ]);
    },
  );
});

describe('expiry', () => {
  it.each([
    { age: 'just under 30 days', ageMs: 30 * DAY_MS - 1, statusCode: 200 },
    { age: '30 days', ageMs: 30 * DAY_MS, statusCode: 401 },
  ])('returns $statusCode to a token without contact for $age', async ({ ageMs, statusCode }) => {
    const { client, clock, runAlertJob } = await createAlertJobContext(testDatabase);
    clock.nowMs += ageMs;
    await runAlertJob();

    const response = await client.sendRequest({ url: '/alerts' });

    expect(response.statusCode).toBe(statusCode);
  });

  it.each(['alertSubscriptions', 'alertForecasts'] as const)("deletes an expired token's %s", async (table) => {
    const { client, clock, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    await runAlertJob();
    clock.nowMs += 30 * DAY_MS;

    await runAlertJob();

    expect(await testDatabase.database.selectFrom(table).selectAll().execute()).toEqual([]);
  });

  it.each([
    ['GET', (client: AlertClient) => client.getForecasts()],
    ['PUT', (client: AlertClient) => client.putSubscription()],
    ['DELETE', (client: AlertClient) => client.deleteSubscription(createUuidFixture(9))],
  ])('counts an authenticated %s as contact', async (_method, sendRequest) => {
    const { client, clock, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    clock.nowMs += 20 * DAY_MS;
    await sendRequest(client);
    clock.nowMs += 20 * DAY_MS;

    await runAlertJob();

    expect(await client.getForecasts()).toHaveLength(1);
  });
});
