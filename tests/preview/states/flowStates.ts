import type { Page } from '@playwright/test';
import { BERGEN, HILO, NIGHT_MS } from '../../support/locations';
import { CALIBRATION, createPlaceFixture, createReportFixture, createUuidFixture } from '../../support/stateFixtures';
import { pressControls, swipeRowLeft, type ScreenState } from '../screenState';
import { createStoredForecast, LONG_NAME, PLACES, SHOWERY_WEEK } from './sampleData';

const ALERTS = { url: '/alerts', ...SHOWERY_WEEK };
const REPORT = { url: '/report', ...SHOWERY_WEEK };
const SEARCH = { url: '/places', ...SHOWERY_WEEK };
const SHARE_URL = `/share/${createReportFixture().id}`;
const METHOD = { url: '/settings/method', scrollsToText: true };
const REPORTS = [
  createReportFixture(),
  createReportFixture({ id: createUuidFixture(3), seen: false, syncState: 'sent' }, { placeName: LONG_NAME }),
  createReportFixture({ id: createUuidFixture(4), syncState: 'failed', mode: 'conditions', shownValue: 100 }),
];

function typeSearch(text: string): (page: Page) => Promise<void> {
  return (page) => page.getByLabel('Search places').fill(text);
}

function pressSwipeAction(label: string): (page: Page) => Promise<void> {
  return async (page) => {
    await swipeRowLeft(page, 'Portree');
    await page.getByText(label, { exact: true }).nth(1).click();
  };
}

async function openPinnedCompass(page: Page): Promise<void> {
  await pressControls('55%')(page);
  await page.getByRole('button', { name: 'Where to look' }).click();
}

/** Makes the next render of the board throw. */
async function crashApp(page: Page): Promise<void> {
  await page.evaluate('Number.prototype.toLocaleString = null');
  await page.getByRole('tab', { name: 'World' }).click();
}

export const FLOW_STATES: ScreenState[] = [
  { name: 'places-empty', url: '/places', expectedText: 'Anywhere on Earth' },
  { name: 'places-results', ...SEARCH, interact: typeSearch('Bergen'), expectedText: 'Vestland' },
  { name: 'places-no-results', ...SEARCH, interact: typeSearch('zzqqxx'), expectedText: 'No places found' },
  {
    name: 'places-unavailable',
    ...SEARCH,
    isOffline: true,
    interact: typeSearch('Oslo'),
    expectedText: 'Search unavailable',
  },
  { name: 'places-swiped', ...SEARCH, interact: (page) => swipeRowLeft(page, 'Portree'), expectedText: 'Saved places' },
  { name: 'places-rename', ...SEARCH, interact: pressSwipeAction('Rename'), expectedText: 'Rename place' },
  { name: 'places-deleted', ...SEARCH, interact: pressSwipeAction('Delete'), expectedText: 'Undo' },
  {
    name: 'places-location-denied',
    url: '/?location=denied',
    interact: pressControls('Use my location'),
    expectedText: 'Location off',
  },
  { name: 'alerts-on', ...ALERTS, interact: pressControls('Bergen'), expectedText: 'Next alert' },
  {
    name: 'alerts-denied',
    url: '/alerts?notifications=denied',
    places: [createPlaceFixture(BERGEN, { name: LONG_NAME })],
    interact: pressControls(LONG_NAME),
    expectedText: 'Notifications are off',
  },
  { name: 'alerts-empty', url: '/alerts', expectedText: 'No places to watch yet' },
  { name: 'report-blank', ...REPORT, expectedText: 'Did you see a rainbow?' },
  { name: 'report-seen', ...REPORT, interact: pressControls('Seen', 'Add a photo'), expectedText: 'Photo added' },
  { name: 'report-sent', ...REPORT, interact: pressControls('Seen', 'Send report'), expectedText: 'Received' },
  {
    name: 'report-pending',
    url: '/report',
    ...createStoredForecast(1),
    isOffline: true,
    interact: pressControls('Not seen', 'Send report'),
    expectedText: 'Pending',
  },
  { name: 'share-sky', url: `${SHARE_URL}?instagram=installed`, reports: REPORTS, expectedText: 'Instagram Stories' },
  {
    name: 'share-photo',
    url: SHARE_URL,
    reports: [createReportFixture({ mode: 'conditions', shownValue: 100 }, { hasPhoto: true, placeName: LONG_NAME })],
    expectedText: 'Share…',
  },
  { name: 'compass-turn', url: '/compass?heading=50', ...SHOWERY_WEEK, expectedText: 'Turn right' },
  { name: 'compass-aligned', url: '/compass?heading=68', ...SHOWERY_WEEK, expectedText: 'Straight ahead' },
  { name: 'compass-no-sensor', url: '/compass?heading=none', places: PLACES, expectedText: 'no compass' },
  {
    name: 'compass-sun-down',
    url: '/compass?heading=265',
    ...SHOWERY_WEEK,
    nowMs: NIGHT_MS,
    expectedText: 'Turn left',
  },
  {
    name: 'compass-sun-too-high',
    url: '/compass?heading=60',
    places: [createPlaceFixture(HILO)],
    nowMs: Date.parse('2027-04-12T22:10:00Z'),
    expectedText: 'Turn right',
  },
  {
    name: 'compass-pinned',
    url: '/today?heading=50',
    ...SHOWERY_WEEK,
    interact: openPinnedCompass,
    expectedText: 'Turn right',
  },
  { name: 'settings-default', url: '/settings', reports: REPORTS, isOffline: true, expectedText: '1 pending' },
  {
    name: 'settings-clear',
    url: '/settings',
    interact: pressControls('Clear all data'),
    expectedText: 'Clear everything',
  },
  { name: 'my-reports-list', url: '/settings/reports', reports: REPORTS, isOffline: true, expectedText: 'Failed' },
  { name: 'my-reports-empty', url: '/settings/reports', expectedText: 'No reports yet' },
  { name: 'method-top', url: METHOD.url, expectedText: 'Falling rain' },
  { name: 'method-reliability', ...METHOD, calibrationReply: CALIBRATION, expectedText: 'Brier score' },
  {
    name: 'method-few-reports',
    ...METHOD,
    calibrationReply: { ...CALIBRATION, bands: [] },
    expectedText: 'Not enough reports yet',
  },
  { name: 'privacy-default', url: '/settings/privacy', expectedText: 'Server logs' },
  { name: 'sources-default', url: '/settings/sources', expectedText: 'GeoNames' },
  { name: 'failure-not-found', url: '/missing', expectedText: 'Go to Home' },
  {
    name: 'failure-storage',
    storageOverrides: { 'persist:places': '{' },
    expectedText: 'Couldn’t open your saved data',
  },
  { name: 'failure-crash', ...SHOWERY_WEEK, interact: crashApp, expectedText: 'Something went wrong' },
];
