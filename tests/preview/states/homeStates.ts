import { DAY_MS } from '../../../core/time/durations';
import { BERGEN, HILO, NOW_MS, TROMSO, NIGHT_MS } from '../../support/locations';
import { createPlaceFixture } from '../../support/stateFixtures';
import { pressControls, type ScreenState } from '../screenState';
import { createStoredForecast, LONG_NAME, PLACES, SHOWERY_WEEK } from './sampleData';

const HILO_SHOWERS = { places: [createPlaceFixture(HILO)], readingReply: { defaultValue: 25 } };

export const HOME_STATES: ScreenState[] = [
  { name: 'home-first-launch', expectedText: 'Use my location' },
  { name: 'home-estimate', ...SHOWERY_WEEK, expectedText: 'Good chance now' },
  { name: 'home-scrolled', ...SHOWERY_WEEK, expectedText: 'Why 38%', scrollsToText: true },
  { name: 'home-end', ...SHOWERY_WEEK, expectedText: 'Sample data', scrollsToText: true },
  { name: 'home-loading', places: PLACES, readingReply: 'pending', expectedText: 'checking the sky' },
  { name: 'home-saved', ...createStoredForecast(0.2), readingReply: 'pending', expectedText: 'Saved' },
  { name: 'home-sun-down', ...SHOWERY_WEEK, nowMs: NIGHT_MS, expectedText: 'Best on Earth now' },
  { name: 'home-offline', ...createStoredForecast(0), nowMs: NIGHT_MS, isOffline: true, expectedText: 'Offline' },
  {
    name: 'home-sun-too-high',
    ...HILO_SHOWERS,
    nowMs: Date.parse('2027-04-12T22:10:00Z'),
    expectedText: 'Sun too high',
  },
  { name: 'home-sun-41', ...HILO_SHOWERS, nowMs: Date.parse('2027-04-12T19:04:00Z'), expectedText: '41° high' },
  { name: 'home-sun-1', ...SHOWERY_WEEK, nowMs: Date.parse('2027-04-12T18:37:00Z'), expectedText: '1° high' },
  { name: 'home-dry-week', places: PLACES, expectedText: 'No chance this week' },
  {
    name: 'home-polar-night',
    places: [createPlaceFixture(TROMSO)],
    nowMs: Date.parse('2027-12-15T11:00:00Z'),
    expectedText: 'The sun is back',
  },
  {
    name: 'home-conditions',
    places: [createPlaceFixture(BERGEN, { name: LONG_NAME })],
    readingReply: { mode: 'conditions', defaultValue: 100 },
    expectedText: 'not a percentage',
  },
  {
    name: 'home-stale',
    ...createStoredForecast(0.75, { mode: 'conditions', defaultValue: 43, rain: false }),
    readingReply: 'error',
    expectedText: 'Couldn’t update',
  },
  {
    name: 'home-expired',
    ...createStoredForecast(0),
    nowMs: NOW_MS + 8 * DAY_MS,
    isOffline: true,
    expectedText: 'Offline',
  },
  { name: 'home-error', places: PLACES, readingReply: 'error', expectedText: 'Couldn’t get the forecast' },
  {
    name: 'home-my-location',
    readingReply: 'sample',
    interact: pressControls('Use my location'),
    expectedText: 'Near Oslo',
  },
  { name: 'home-pinned', ...SHOWERY_WEEK, url: '/today', interact: pressControls('55%'), expectedText: 'Back to now' },
  {
    name: 'home-temporary',
    places: PLACES,
    readingReply: { defaultValue: 68 },
    url: '/world',
    interact: pressControls('No. 1 on Earth'),
    expectedText: 'Great chance now',
  },
];
