import { describe, expect, it, vi } from 'vitest';
import { BERGEN } from '../../support/locations';
import { createUuidFixture } from '../../support/stateFixtures';
import { createTestDatabase } from '../../support/testServer';
import { createSubscriptionFixture } from './alertClient';
import { createAlertJobContext } from './alertJobContext';

const testDatabase = await createTestDatabase();

describe('GET /alerts', () => {
  it('returns the windows that the job found, with their inputs', async () => {
    const { client, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription(createSubscriptionFixture(BERGEN, 60), createUuidFixture(1));
    await runAlertJob();

    const forecasts = await client.getForecasts();

    const range = { start: '2027-04-12T16:00:00Z', end: '2027-04-12T17:00:00Z' };
    expect(forecasts).toEqual([
      {
        placeId: '00000000-0000-4000-8000-000000000001',
        lat: 60.39,
        lon: 5.32,
        threshold: 60,
        fetchedAt: '2027-04-12T15:55:00Z',
        utcOffsets: [{ start: '2027-04-12T12:00:00Z', offsetMinutes: 120 }],
        windows: [{ ...range, mode: 'estimate', qualifyingRanges: [{ ...range, value: 65, faceBearing: 79 }] }],
      },
    ]);
  });

  it('omits a subscription that the job has not processed', async () => {
    const { client } = await createAlertJobContext(testDatabase);

    await client.putSubscription();

    expect(await client.getForecasts()).toEqual([]);
  });

  it('keeps the windows after a PUT that changes nothing', async () => {
    const { client, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription();
    await runAlertJob();

    await client.putSubscription();

    expect(await client.getForecasts()).toHaveLength(1);
  });

  it.each([{ lat: 60.4 }, { lon: 5.33 }, { timeZone: 'Europe/London' }, { threshold: 25 }])(
    'omits the old windows after a PUT with %o',
    async (change) => {
      const { client, runAlertJob } = await createAlertJobContext(testDatabase);
      await client.putSubscription();
      await runAlertJob();

      await client.putSubscription({ ...createSubscriptionFixture(), ...change });

      expect(await client.getForecasts()).toEqual([]);
    },
  );

  it('omits the windows of inputs that changed during the upstream request', async () => {
    const { client, forecastSource, runAlertJob } = await createAlertJobContext(testDatabase);
    await client.putSubscription(createSubscriptionFixture(BERGEN, 20));
    const { fetchEnsemble } = forecastSource;
    vi.spyOn(forecastSource, 'fetchEnsemble').mockImplementationOnce(async (request) => {
      await client.putSubscription(createSubscriptionFixture(BERGEN, 90));
      return fetchEnsemble(request);
    });

    await runAlertJob();

    expect(await client.getForecasts()).toEqual([]);
  });

  it('forbids caching', async () => {
    const { client } = await createAlertJobContext(testDatabase);

    const response = await client.sendRequest({ url: '/alerts' });

    expect(response.headers['cache-control']).toBe('no-store');
  });
});
