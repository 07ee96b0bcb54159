import { expect, it, vi } from 'vitest';
import type { Reading } from '../../core/api/readingSchemas';
import { refreshReading } from '../../state/readings/refreshReadings';
import { clearAllData } from '../../state/settings/clearAllData';
import { advanceTime, launchStore } from '../support/launchStore';
import { BERGEN } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';
import {
  createBoardFixture,
  createPlaceFixture,
  createReportFixture,
  createUuidFixture,
  INSTALL_ID,
} from '../support/stateFixtures';
import { createDeferred, createTestServices } from '../support/testServices';

const PLACE = createPlaceFixture(BERGEN, { alertEnabled: true });

/** Clears a well-used phone while a refresh is in flight and the gateway is unreachable. */
async function clearPhone() {
  const services = createTestServices({
    places: [PLACE],
    reports: [createReportFixture()],
    board: createBoardFixture(),
  });
  const store = await launchStore(services);
  const reply = createDeferred<Reading>();
  const fetchReading = vi.spyOn(services.readings, 'fetchReading').mockReturnValue(reply.promise);
  const deleteAllPhotos = vi.spyOn(services.photos, 'deleteAllPhotos');
  void store.dispatch(refreshReading(PLACE.id));
  services.push.mode = 'unreachable';

  await store.dispatch(clearAllData());
  reply.resolve(createReadingFixture());
  await advanceTime();
  return { services, store, fetchReading, deleteAllPhotos };
}

it('leaves no place, reading, report or board in storage', async () => {
  const { services } = await clearPhone();

  expect(Object.values(services.storage.rows).join()).not.toMatch(new RegExp(`Bergen|60\\.39|Galway|${PLACE.id}`));
});

it('creates a new installId', async () => {
  const { store } = await clearPhone();

  expect(store.getState().settings.installId).toBe(createUuidFixture(100));
});

it('aborts the request in flight', async () => {
  const { fetchReading } = await clearPhone();

  expect(fetchReading).toHaveBeenCalledWith(PLACE, expect.objectContaining({ aborted: true }));
});

it('removes scheduled and delivered notifications', async () => {
  const { notifications } = (await clearPhone()).services;

  expect([...notifications.listDelivered(), ...(await notifications.listScheduled())]).toEqual([]);
});

it('deletes the photos', async () => {
  expect((await clearPhone()).deleteAllPhotos).toHaveBeenCalledOnce();
});

it('unregisters the old install once the gateway is reachable', async () => {
  const { services, store } = await clearPhone();
  store.closeApp();

  services.push.mode = 'normal';
  await launchStore(services);

  expect(services.push.calls.at(-1)).toEqual(['unregister', INSTALL_ID]);
  expect(Object.values(services.storage.rows).join()).not.toContain(INSTALL_ID);
});
