import { expect, it, vi } from 'vitest';
import { createBackendClients } from '../../core/api/backendClients';
import { createHttpClient } from '../../core/api/httpClient';
import type { Reading } from '../../core/api/readingSchemas';
import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { placeSelected } from '../../state/actions';
import { deletePlace, openBoardEntry } from '../../state/places/placeThunks';
import { selectFreshness, selectPinnedInterval, selectWeek } from '../../state/readings/readingSelectors';
import { pinChanged } from '../../state/session/sessionSlice';
import { advanceTime, launchStore } from '../support/launchStore';
import { GALWAY, NOW_MS, PORTREE } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';
import { createBoardEntryFixture, createPlaceFixture, createPlaceFixtures } from '../support/stateFixtures';
import { createDeferred, createTestServices } from '../support/testServices';

const PLACE = createPlaceFixture();
const OTHER_PLACE = createPlaceFixture(GALWAY);

async function launchWithPendingReading() {
  const services = createTestServices({ places: [PLACE, OTHER_PLACE] });
  const reply = createDeferred<Reading>();
  const fetchReading = vi.spyOn(services.readings, 'fetchReading').mockReturnValueOnce(reply.promise);
  async function resolveReading(): Promise<void> {
    reply.resolve(createReadingFixture());
    await advanceTime();
  }
  return { store: await launchStore(services), fetchReading, resolveReading };
}

it('refreshes the other places after the active one', async () => {
  const { fetchReading, resolveReading } = await launchWithPendingReading();
  expect(fetchReading).toHaveBeenCalledTimes(1);

  await resolveReading();

  expect(fetchReading.mock.calls.map(([{ lat }]) => lat)).toEqual([60.39, 53.27]);
});

it('discards a late reply for a deleted place', async () => {
  const { store, resolveReading } = await launchWithPendingReading();

  store.dispatch(deletePlace(PLACE));
  await resolveReading();

  expect(store.getState().readings[PLACE.id]).toBeUndefined();
});

it('discards a late reply for an earlier temporary place', async () => {
  const services = createTestServices();
  const reply = createDeferred<Reading>();
  vi.spyOn(services.readings, 'fetchReading').mockReturnValueOnce(reply.promise);
  const store = await launchStore(services);
  store.dispatch(openBoardEntry(createBoardEntryFixture(GALWAY, 50)));
  store.dispatch(openBoardEntry(createBoardEntryFixture(PORTREE, 50)));
  await advanceTime();

  reply.resolve(createReadingFixture({ location: GALWAY }));
  await advanceTime();

  expect(store.getState().readings.temporary?.lat).toBe(57.41);
});

it.each([
  ['keeps a newer stored reading', 0, '2027-04-12T15:55:00Z'],
  ['replaces a stored reading dated in the future', HOUR_MS, '2027-04-12T15:50:00Z'],
])('%s', async (_title, storedOffsetMs, expectedFetchedAt) => {
  const services = createTestServices({
    places: [PLACE],
    readings: [createReadingFixture({ fetchedAtMs: NOW_MS + storedOffsetMs })],
  });
  services.setReadingReply({ fetchedAtMs: NOW_MS - 5 * MINUTE_MS });

  const store = await launchStore(services);

  expect(store.getState().readings[PLACE.id]?.fetchedAt).toBe(expectedFetchedAt);
});

it('keeps the stored reading when a reply fails the schema', async () => {
  const reading = createReadingFixture();
  const services = createTestServices({ places: [PLACE], readings: [reading] });
  const httpClient = createHttpClient('http://localhost', async () => Response.json({ ...reading, intervals: [] }));

  const store = await launchStore({ ...services, ...createBackendClients(httpClient, services.storage) });

  expect(store.getState().requests[PLACE.id].lastResult).toBe('failed');
  expect(store.getState().readings[PLACE.id]).toEqual(reading);
});

it('refreshes the visible reading before it turns stale', async () => {
  const store = await launchStore(createTestServices({ places: [PLACE] }));
  const badges = new Set<unknown>();
  store.subscribe(() => badges.add(selectFreshness(store.getState(), PLACE.id)));

  await advanceTime(HOUR_MS);

  expect([...badges]).toEqual(['live']);
});

it('writes nothing to storage on a clock tick with 20 places', async () => {
  const services = createTestServices({ places: createPlaceFixtures(20) });
  await launchStore(services);
  const setItem = vi.spyOn(services.storage, 'setItem');

  await advanceTime(MINUTE_MS);

  expect(setItem).not.toHaveBeenCalled();
});

it('keeps the same day summaries across a clock tick', async () => {
  const store = await launchStore(createTestServices({ places: [PLACE] }));
  const week = selectWeek(store.getState(), PLACE.id);

  await advanceTime(MINUTE_MS);

  expect(selectWeek(store.getState(), PLACE.id)).toBe(week);
});

it('ends the peak of today at sunset', async () => {
  vi.setSystemTime(Date.parse('2027-04-12T18:46:00Z'));
  const store = await launchStore(createTestServices({ places: [PLACE] }));
  expect(selectWeek(store.getState(), PLACE.id)[0].peak).not.toBeNull();

  await advanceTime(MINUTE_MS);

  expect(selectWeek(store.getState(), PLACE.id)[0].peak).toBeNull();
});

async function launchWithPin() {
  const store = await launchStore(createTestServices({ places: [PLACE, OTHER_PLACE] }));
  store.dispatch(pinChanged({ placeId: PLACE.id, intervalStart: '2027-04-12T16:00:00Z' }));
  expect(selectPinnedInterval(store.getState(), PLACE.id)).not.toBeNull();
  return store;
}

it('drops a pin when its interval ends', async () => {
  const store = await launchWithPin();

  await advanceTime(65 * MINUTE_MS);

  expect(selectPinnedInterval(store.getState(), PLACE.id)).toBeNull();
});

it('drops a pin when the place changes', async () => {
  const store = await launchWithPin();

  store.dispatch(placeSelected(OTHER_PLACE.id));

  expect(selectPinnedInterval(store.getState(), PLACE.id)).toBeNull();
});
