import type { Board } from '../../core/api/boardSchemas';
import type { Reading, ReadingLocation } from '../../core/api/readingSchemas';
import { loadReading } from '../../core/forecast/loadReading';
import type { Locale } from '../../core/sources/deviceSources';
import type { StoreServices } from '../../core/sources/services';
import { getUtcOffsetMinutes } from '../../core/time/timeZones';
import { createEmitter } from '../../dev/createEmitter';
import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeForecast } from '../../dev/fakeForecast';
import { createFakeGeocode } from '../../dev/fakeGeocode';
import { createFakeNotifications } from '../../dev/fakeNotifications';
import { createFakePush } from '../../dev/fakePush';
import { createFakeReports } from '../../dev/fakeReports';
import { createFixedMembers } from '../../dev/sampleWeather';
import { createReadingFixture, type ReadingFixtureOptions } from './readingFixtures';
import { createBoardFixture, createStorageRows, createUuidFixture, type StoredState } from './stateFixtures';

export function createMemoryStorage(rows: Record<string, string> = {}) {
  return {
    rows,
    getItem: async (key: string): Promise<string | null> => rows[key] ?? null,
    setItem: async (key: string, value: string) => void (rows[key] = value),
    removeItem: async (key: string) => void delete rows[key],
  };
}

export function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/**
 * Stand-ins for a phone in London with a 24-hour clock, on the test runner's fake time. Without `storedState` it is a
 * fresh install. Forecasts have 15 of 40 members with sunlit rain, which is 38% in low sun.
 */
export function createTestServices(storedState?: StoredState) {
  const getNowMs = () => Date.now();
  const members = createFixedMembers(15, 14);
  const forecast = createFakeForecast({ getWeather: () => members });
  const locale: Locale = { timeZone: 'Europe/London', is24Hour: true, distanceUnit: 'km' };
  const networkChanges = createEmitter<boolean>();
  const foreground = createEmitter();
  let isOnline = true;
  let uuidCount = 100;

  async function requireNetwork<Reply>(createReply: () => Reply | Promise<Reply>): Promise<Reply> {
    if (!isOnline) throw new TypeError('Network request failed');
    return createReply();
  }

  const services = {
    ...createFakeDevice(),
    readings: {
      fetchReading: (location: ReadingLocation): Promise<Reading> =>
        requireNetwork(() => loadReading({ source: forecast, location, nowMs: getNowMs() })),
    },
    board: { fetchBoard: (): Promise<Board> => requireNetwork(createBoardFixture) },
    geocode: createFakeGeocode(),
    reports: createFakeReports(getNowMs),
    push: createFakePush(),
    tileBaseUrl: 'http://localhost/tiles',
    notifications: createFakeNotifications(getNowMs),
    storage: createMemoryStorage(storedState && createStorageRows(storedState)),
    clock: { getNowMs, getUtcOffsetMinutes: (timeMs: number) => getUtcOffsetMinutes(locale.timeZone, timeMs) },
    network: { isOnline: async () => isOnline, addChangeListener: networkChanges.addListener },
    lifecycle: { addForegroundListener: foreground.addListener },
    getLocale: () => ({ ...locale }),
    createUuid: () => createUuidFixture(uuidCount++),
  } satisfies StoreServices;

  return {
    ...services,
    forecast,
    locale,
    enterForeground: () => foreground.emit(),
    setOnline(value: boolean) {
      isOnline = value;
      networkChanges.emit(value);
    },
    /** Replies to later reading requests with exactly these values. */
    setReadingReply(options: ReadingFixtureOptions) {
      services.readings.fetchReading = (location) =>
        requireNetwork(() => createReadingFixture({ location, fetchedAtMs: getNowMs(), ...options }));
    },
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
