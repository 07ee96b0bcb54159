import { describe, expect, it, vi } from 'vitest';
import type { Place } from '../../core/places/place';
import { HOUR_MS } from '../../core/time/durations';
import { setAlertEnabled } from '../../state/alerts/alertThunks';
import { createStore } from '../../state/createStore';
import { locateDevice } from '../../state/places/locateDevice';
import { deletePlace } from '../../state/places/placeThunks';
import { advanceTime, launchStore } from '../support/launchStore';
import { BERGEN, NOW_MS } from '../support/locations';
import { createReadingFixture, type ReadingFixtureOptions } from '../support/readingFixtures';
import { createPlaceFixture } from '../support/stateFixtures';
import { createTestServices, type TestServices } from '../support/testServices';

const PLACE = createPlaceFixture(BERGEN, { alertEnabled: true, alertThreshold: 50 });
const NEXT_HOUR = { values: { '2027-04-12T16': 65 } };
const TOMORROW = { values: { '2027-04-13T15': 65 } };

function createServices(reply: ReadingFixtureOptions, places: Place[] = [PLACE]): TestServices {
  const services = createTestServices({ places });
  services.setReadingReply(reply);
  return services;
}

async function refreshWith(services: TestServices, reply: ReadingFixtureOptions): Promise<void> {
  services.setReadingReply(reply);
  services.enterForeground();
  await advanceTime();
}

describe('the message', () => {
  it('gives the place, value, window, direction and forecast time', async () => {
    const services = createServices(NEXT_HOUR);

    await launchStore(services);

    expect(services.notifications.listDelivered()).toMatchObject([
      { title: 'Rainbow watch: Bergen', body: '65% estimate. Watch 18:00–19:00 and face E. Forecast from 17:55.' },
    ]);
  });

  it('follows the 12-hour setting, and dates an older forecast', async () => {
    const services = createServices(TOMORROW);
    services.locale.is24Hour = false;

    await launchStore(services);

    const [{ body }] = await services.notifications.listScheduled();
    expect(body).toBe('65% estimate. Watch 5–6\u00A0PM and face ENE. Forecast from yesterday at 5:55\u00A0PM.');
  });

  it('says "score" for a rainy Conditions score of 65', async () => {
    const services = createServices({ ...NEXT_HOUR, mode: 'conditions' });

    await launchStore(services);

    expect(services.notifications.listDelivered()[0].body).toMatch(/^Conditions score 65\/100\./);
  });
});

describe('a window alerts once', () => {
  it('when it shifts an hour between refreshes', async () => {
    const services = createServices(NEXT_HOUR);
    await launchStore(services);

    await refreshWith(services, { values: { '2027-04-12T17': 65 } });
    await refreshWith(services, { values: { '2027-04-12T18': 65 } });
    await advanceTime(4 * HOUR_MS);

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });

  it('across a relaunch', async () => {
    const services = createServices(NEXT_HOUR);
    (await launchStore(services)).closeApp();

    await launchStore(services);

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });

  it('when the system delivered it while the app was closed', async () => {
    const services = createServices(TOMORROW);
    (await launchStore(services)).closeApp();
    await advanceTime(22 * HOUR_MS);

    await launchStore(services);

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });

  it('with a background run beside a foreground one', async () => {
    const services = createServices(NEXT_HOUR, [{ ...PLACE, alertEnabled: false }]);
    const store = await launchStore(services);

    await Promise.all([
      store.dispatch(setAlertEnabled(PLACE.id, true)),
      store.runBackgroundTask(),
      store.runBackgroundTask(),
    ]);
    await advanceTime();

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });

  it('when "Use my location" is tapped again', async () => {
    const services = createServices(NEXT_HOUR, []);
    const store = await launchStore(services);
    await store.dispatch(locateDevice());
    await store.dispatch(setAlertEnabled(store.getState().places.saved[0].id, true));
    await advanceTime();

    await store.dispatch(locateDevice());
    await advanceTime();

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });

  it('after the system rejected the first attempt', async () => {
    const services = createServices(NEXT_HOUR);
    vi.spyOn(services.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Scheduling failed'));
    await launchStore(services);

    await refreshWith(services, NEXT_HOUR);

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });
});

describe('a pending alert is withdrawn', () => {
  async function launchWithPendingAlert() {
    const services = createServices(TOMORROW);
    const store = await launchStore(services);
    expect(await services.notifications.listScheduled()).toHaveLength(1);
    return { services, store };
  }

  it('when the forecast drops', async () => {
    const { services } = await launchWithPendingAlert();

    await refreshWith(services, { values: { '2027-04-13T15': 45 } });

    expect(await services.notifications.listScheduled()).toEqual([]);
  });

  it('when its place is deleted', async () => {
    const { services, store } = await launchWithPendingAlert();

    store.dispatch(deletePlace(PLACE));
    await advanceTime();

    expect(await services.notifications.listScheduled()).toEqual([]);
  });
});

describe('nothing is sent', () => {
  it('for a dry Conditions score of 55', async () => {
    const services = createServices({ mode: 'conditions', defaultValue: 55, rain: false });

    await launchStore(services);

    expect([...services.notifications.listDelivered(), ...(await services.notifications.listScheduled())]).toEqual([]);
  });

  it('by a run after the window', async () => {
    const services = createTestServices({ places: [PLACE], readings: [createReadingFixture(NEXT_HOUR)] });
    vi.setSystemTime(NOW_MS + 2 * HOUR_MS);

    await createStore(services).runBackgroundTask();

    expect(services.notifications.listDelivered()).toEqual([]);
  });
});
