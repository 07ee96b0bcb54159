// The phone's HTTP clients against the real server.
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createBackendClients } from '../../core/api/backendClients';
import { createHttpClient } from '../../core/api/httpClient';
import { toReportPayload } from '../../core/reports/report';
import { DEFAULT_SETTINGS } from '../../core/settings/settings';
import { BERGEN, GALWAY } from '../support/locations';
import { createPlaceFixture, createReportFixture, createUuidFixture, INSTALL_ID } from '../support/stateFixtures';
import { createTestDatabase, createTestServer } from '../support/testServer';
import { createMemoryStorage } from '../support/testServices';

const testDatabase = await createTestDatabase();
const { database } = testDatabase;

async function connectClients() {
  const { server } = await createTestServer(testDatabase);
  const fetchSpy = vi.fn(fetch);
  const storage = createMemoryStorage();
  const httpClient = createHttpClient(await server.listen({ host: '127.0.0.1', port: 0 }), fetchSpy);
  return { ...createBackendClients(httpClient, storage), fetchSpy, storage };
}

it('rounds coordinates before requesting a reading', async () => {
  const { readings, fetchSpy } = await connectClients();

  await readings.fetchReading({ lat: 59.91234, lon: 10.75678, timeZone: 'Europe/Oslo' });

  expect(fetchSpy.mock.calls[0][0]).toMatch(/\?lat=59\.91&lon=10\.76&timeZone=Europe%2FOslo$/);
});

it('receives the Retry-After delay of the eleventh report', async () => {
  const { reports } = await connectClients();
  const sendReport = (index: number) =>
    reports.sendReport(toReportPayload(createReportFixture({ id: createUuidFixture(index) })));
  for (let index = 0; index < 10; index++) await sendReport(index);

  await expect(sendReport(10)).rejects.toMatchObject({ status: 429, retryAfterMs: 3_600_000 });
});

describe('the push client', () => {
  const deleteRegistrations = () => database.deleteFrom('alertRegistrations').execute();
  const listLatitudes = async () =>
    (await database.selectFrom('alertSubscriptions').select('lat').orderBy('lat').execute()).map(({ lat }) => lat);
  beforeEach(async () => void (await deleteRegistrations()));

  async function subscribeToBergen() {
    const clients = await connectClients();
    const subscribePlace = (location: typeof BERGEN) =>
      clients.push.schedule(createPlaceFixture(location).id, 20, 2, DEFAULT_SETTINGS.quietHours, location);
    await clients.push.register(INSTALL_ID);
    await subscribePlace(BERGEN);
    return { ...clients, subscribePlace };
  }

  it('sends neither the installId nor the place name', async () => {
    const { fetchSpy } = await subscribeToBergen();

    expect(JSON.stringify(fetchSpy.mock.calls)).not.toMatch(new RegExp(`${INSTALL_ID}|Bergen`));
  });

  it('reuses its stored token', async () => {
    const { push, fetchSpy } = await subscribeToBergen();

    await push.register(INSTALL_ID);

    expect(fetchSpy).toHaveBeenCalledTimes(2);
  });

  it('registers again and restores its subscriptions after a 401', async () => {
    const { push } = await subscribeToBergen();
    await deleteRegistrations();

    await push.fetchAlertForecasts();

    expect(await listLatitudes()).toEqual([60.39]);
  });

  it('cancels one subscription', async () => {
    const { push, subscribePlace } = await subscribeToBergen();
    await subscribePlace(GALWAY);

    await push.cancel(createPlaceFixture().id);

    expect(await listLatitudes()).toEqual([53.27]);
  });

  it('deletes its subscriptions and its token on unregistering', async () => {
    const { push, storage } = await subscribeToBergen();

    await push.unregister(INSTALL_ID);

    expect(await listLatitudes()).toEqual([]);
    expect(storage.rows).toEqual({});
  });

  it('keeps its token when unregistering fails', async () => {
    const { push, storage, fetchSpy } = await subscribeToBergen();
    fetchSpy.mockRejectedValueOnce(new TypeError('Network request failed'));

    await expect(push.unregister(INSTALL_ID)).rejects.toThrow('Network request failed');

    expect(Object.keys(storage.rows)).toEqual([`push:${INSTALL_ID}`]);
  });

  it('reports status 403 as a refusal', async () => {
    const { push, fetchSpy } = await connectClients();
    fetchSpy.mockResolvedValueOnce(new Response(null, { status: 403 }));

    expect(await push.register(INSTALL_ID)).toBeNull();
  });
});
