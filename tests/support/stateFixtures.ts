import type { Board, BoardEntry } from '../../core/api/boardSchemas';
import type { GeocodeResult } from '../../core/api/placeSchemas';
import type { Reading } from '../../core/api/readingSchemas';
import type { Calibration } from '../../core/api/reportSchemas';
import { createPlace, type Place } from '../../core/places/place';
import { createReport, type Report } from '../../core/reports/report';
import { DEFAULT_SETTINGS, type Settings } from '../../core/settings/settings';
import { formatIsoTime } from '../../core/time/durations';
import { BERGEN, GALWAY, NOW_MS, PORTREE, TROMSO } from './locations';
import { createReadingFixture } from './readingFixtures';

export function createUuidFixture(sequenceNumber: number): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export const INSTALL_ID = createUuidFixture(1);

/** The id is derived from the latitude, so that it is the same in every test. */
export function createPlaceFixture(result: GeocodeResult = BERGEN, overrides: Partial<Place> = {}): Place {
  return { ...createPlace(createUuidFixture(Math.round((result.lat + 100) * 1000)), result, NOW_MS), ...overrides };
}

export function createPlaceFixtures(count: number): Place[] {
  return Array.from({ length: count }, (_, index) =>
    createPlaceFixture({ ...BERGEN, name: `Place ${index + 1}`, lat: 40 + index }),
  );
}

export function createReportFixture(
  overrides: Partial<Report> = {},
  cardOverrides: Partial<Report['card']> = {},
): Report {
  const report = createReport({
    id: createUuidFixture(2),
    installId: INSTALL_ID,
    seen: true,
    observedAtMs: NOW_MS,
    hasPhoto: false,
    place: createPlaceFixture(),
    reading: createReadingFixture({ defaultValue: 38 }),
  })!;
  return { ...report, ...overrides, card: { ...report.card, ...cardOverrides } };
}

export function createBoardEntryFixture(
  { name, ...location }: GeocodeResult,
  value: number,
  overrides: Partial<BoardEntry> = {},
): BoardEntry {
  return { ...location, cellId: name, label: name, value, mode: 'estimate', localTime: '16:55', ...overrides };
}

export function createBoardFixture(overrides: Partial<Board> = {}): Board {
  return {
    fetchedAt: formatIsoTime(NOW_MS),
    cellCount: 1742,
    attribution: { text: 'Sample data, not a real forecast', url: null },
    entries: [
      createBoardEntryFixture(GALWAY, 68),
      createBoardEntryFixture(PORTREE, 45),
      createBoardEntryFixture(TROMSO, 72, { mode: 'conditions', localTime: '17:55' }),
    ],
    ...overrides,
  };
}

export const CALIBRATION: Calibration = {
  computedAt: formatIsoTime(NOW_MS),
  brierScore: 0.142,
  bands: [
    {
      mode: 'estimate',
      minValue: 0,
      maxValue: 0,
      reportCount: 412,
      seenShare: 0.02,
      lowerBound: 0.01,
      upperBound: 0.04,
    },
    {
      mode: 'estimate',
      minValue: 10,
      maxValue: 24,
      reportCount: 96,
      seenShare: 0.19,
      lowerBound: 0.12,
      upperBound: 0.28,
    },
    {
      mode: 'estimate',
      minValue: 50,
      maxValue: 100,
      reportCount: 31,
      seenShare: 0.58,
      lowerBound: 0.41,
      upperBound: 0.74,
    },
  ],
};

export interface StoredState {
  /** The first is selected. */
  places?: Place[];
  /** Parallel to `places`. */
  readings?: (Reading | undefined)[];
  settings?: Partial<Settings>;
  reports?: Report[];
  board?: Board;
}

/** Returns storage rows, by key, as the app would have written them. */
export function createStorageRows({
  places = [],
  readings = [],
  settings,
  reports = [],
  board,
}: StoredState): Record<string, string> {
  const slices = {
    places: { saved: places, selectedId: places[0]?.id ?? null },
    readings: Object.fromEntries(places.map(({ id }, index) => [id, readings[index]])),
    settings: { ...DEFAULT_SETTINGS, ...settings, installId: INSTALL_ID },
    reports: { items: reports, retryAtMs: 0 },
    board: { latest: board ?? null },
  };
  const rows = Object.entries(slices).map(([key, slice]) => {
    const fields = Object.entries({ ...slice, _persist: { version: 1, rehydrated: true } });
    return [
      `persist:${key}`,
      JSON.stringify(Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)]))),
    ];
  });
  return Object.fromEntries(rows);
}
