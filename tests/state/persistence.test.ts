import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStore } from '../../state/createStore';
import { savePlace } from '../../state/places/placeThunks';
import { selectCurrentInterval } from '../../state/readings/readingSelectors';
import { advanceTime, launchStore } from '../support/launchStore';
import { GALWAY, HILO } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';
import { createPlaceFixture, createPlaceFixtures, createReportFixture } from '../support/stateFixtures';
import { createMemoryStorage, createTestServices, type TestServices } from '../support/testServices';
import versionOneRows from './storedState.v1.json';

const PLACES = [createPlaceFixture(), createPlaceFixture(GALWAY)];
const REPORTS = [createReportFixture()];

function createServices(): TestServices {
  const readings = PLACES.map((location) => createReadingFixture({ location, defaultValue: 25 }));
  return createTestServices({ places: PLACES, readings, reports: REPORTS });
}

async function openStore(services: TestServices, discardUnreadable = false) {
  const store = createStore(services);
  await store.openStorage({ discardUnreadable });
  await advanceTime();
  return store.getState();
}

it.each(Object.entries(versionOneRows))('opens the version 1 row %s whole', async (storageKey, row) => {
  const fields = Object.entries<string>(JSON.parse(row)).map(([name, json]) => [name, JSON.parse(json)]);

  const state = await openStore({ ...createTestServices(), storage: createMemoryStorage({ ...versionOneRows }) });

  expect(state).toHaveProperty(storageKey.replace('persist:', ''), Object.fromEntries(fields));
});

it('has the stored reading before any request', async () => {
  const services = createServices();
  const fetchReading = vi.spyOn(services.readings, 'fetchReading');

  const state = await openStore(services);

  expect(selectCurrentInterval(state, PLACES[0].id)?.value).toBe(25);
  expect(fetchReading).not.toHaveBeenCalled();
});

describe('places and reports stay intact', () => {
  it('when the readings are corrupt', async () => {
    const services = createServices();
    services.storage.rows['persist:readings'] = '{"trunc';

    expect(await openStore(services)).toMatchObject({ places: { saved: PLACES }, reports: { items: REPORTS } });
  });

  it('when the readings are unreadable', async () => {
    const services = createServices();
    const { getItem } = services.storage;
    services.storage.getItem = (key) =>
      key === 'persist:readings' ? Promise.reject(new Error('Row too big')) : getItem(key);

    expect(await openStore(services)).toMatchObject({ places: { saved: PLACES }, reports: { items: REPORTS } });
  });
});

it('drops only the reading that fails its schema', async () => {
  const services = createServices();
  services.storage.rows['persist:readings'] = services.storage.rows['persist:readings'].replace('intervals', 'invalid');

  const { readings } = await openStore(services);

  expect(PLACES.map(({ id }) => readings[id]?.lat)).toEqual([undefined, 53.27]);
});

it('writes nothing after a failed read of the places', async () => {
  const services = createServices();
  const expectedRows = { ...services.storage.rows };
  vi.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Database is locked'));

  await createStore(services).runBackgroundTask();
  await advanceTime();

  expect(services.storage.rows).toEqual(expectedRows);
});

it('discards only the corrupt row when asked to', async () => {
  const services = createServices();
  services.storage.rows['persist:places'] = '{';

  expect(await openStore(services, true)).toMatchObject({ places: { saved: [] }, reports: { items: REPORTS } });
});

it('shows a failed write', async () => {
  const services = createServices();
  const store = await launchStore(services);
  services.storage.setItem = () => Promise.reject(new Error('Disk is full'));
  onTestFinished(vi.spyOn(console, 'error').mockReturnValue().mockRestore);

  store.dispatch(savePlace(HILO));
  await advanceTime();

  expect(store.getState().session.toast?.message).toMatch(/^Couldn’t save/);
});

it('stores 20 places with alerts in less than the 2 MB that Android allows one row', async () => {
  const services = createTestServices({
    places: createPlaceFixtures(20).map((place) => ({ ...place, alertEnabled: true })),
  });

  await launchStore(services);

  expect(services.storage.rows['persist:readings'].match(/validUntil/g)).toHaveLength(20);
  expect(Buffer.byteLength(Object.values(services.storage.rows).join())).toBeLessThan(1_500_000);
});
