import { describe, expect, it } from 'vitest';
import { chooseAlertForecast } from '../../core/alerts/chooseAlertForecast';
import type { AlertForecast } from '../../core/api/alertSchemas';
import { HOUR_MS } from '../../core/time/durations';
import { setAlertEnabled } from '../../state/alerts/alertThunks';
import { createStore } from '../../state/createStore';
import { locateDevice } from '../../state/places/locateDevice';
import { placeChanged } from '../../state/places/placesSlice';
import { advanceTime, launchStore } from '../support/launchStore';
import { BERGEN, NOW_MS } from '../support/locations';
import { createReadingFixture } from '../support/readingFixtures';
import { createPlaceFixture } from '../support/stateFixtures';
import { createTestServices, type TestServices } from '../support/testServices';

const PLACE = createPlaceFixture(BERGEN, { alertEnabled: true });

function listCalls({ push }: TestServices, methodName: string): unknown[][] {
  return push.calls.filter(([name]) => name === methodName).map((call) => call.slice(1));
}

describe('a subscription', () => {
  it('is sent once, and again only when the threshold changes', async () => {
    const services = createTestServices({ places: [PLACE] });
    const store = await launchStore(services);

    store.dispatch(placeChanged({ id: PLACE.id, name: 'Home' }));
    await advanceTime();
    store.dispatch(placeChanged({ id: PLACE.id, alertThreshold: 40 }));
    await advanceTime();

    expect(listCalls(services, 'schedule').map(([, threshold]) => threshold)).toEqual([20, 40]);
  });

  it('is replaced when the device place moves', async () => {
    const services = createTestServices({ places: [{ ...PLACE, isDevice: true }] });
    const store = await launchStore(services);

    await store.dispatch(locateDevice());
    await advanceTime();

    expect(listCalls(services, 'cancel')).toEqual([[PLACE.id]]);
    expect(listCalls(services, 'schedule')[1][4]).toMatchObject({ lat: 59.91, lon: 10.76 });
  });
});

describe('an unreachable gateway', () => {
  it('does not stop local alerts', async () => {
    const services = createTestServices({ places: [PLACE] });
    services.push.mode = 'unreachable';

    await launchStore(services);

    expect(services.notifications.listDelivered()).toHaveLength(1);
  });

  it.each([
    ['schedule', true],
    ['cancel', false],
  ])('gets its %s call at the next launch', async (methodName, alertEnabled) => {
    const services = createTestServices({ places: [{ ...PLACE, alertEnabled: !alertEnabled }] });
    const store = await launchStore(services);
    services.push.mode = 'unreachable';
    await store.dispatch(setAlertEnabled(PLACE.id, alertEnabled));
    await advanceTime();
    store.closeApp();

    services.push.mode = 'normal';
    await launchStore(services);

    expect(listCalls(services, methodName)).toHaveLength(1);
  });
});

describe('the background task', () => {
  /** The phone's reading is an hour old and dry; the server's has a window. */
  async function countDeliveredAlerts(overrides: Partial<AlertForecast>): Promise<number> {
    const services = createTestServices({
      places: [PLACE],
      readings: [createReadingFixture({ fetchedAtMs: NOW_MS - HOUR_MS })],
    });
    const serverReading = createReadingFixture({ values: { '2027-04-12T16': 65 } });
    services.push.forecasts = [{ ...chooseAlertForecast(PLACE, serverReading, [])!, ...overrides }];
    await createStore(services).runBackgroundTask();
    return services.notifications.listDelivered().length;
  }

  it('alerts from newer server windows', async () => {
    expect(await countDeliveredAlerts({})).toBe(1);
  });

  it.each([{ fetchedAt: '2027-04-12T14:00:00Z' }, { threshold: 25 }, { lat: 61 }])(
    'ignores server windows with %o',
    async (overrides) => {
      expect(await countDeliveredAlerts(overrides)).toBe(0);
    },
  );

  it('has stored its alert log when it ends', async () => {
    const services = createTestServices({ places: [PLACE], readings: [createReadingFixture({ defaultValue: 30 })] });

    await createStore(services).runBackgroundTask();

    expect(services.storage.rows['persist:alerts']).toContain('notificationId');
  });
});
