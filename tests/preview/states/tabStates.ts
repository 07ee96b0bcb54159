import { DAY_MS, HOUR_MS } from '../../../core/time/durations';
import { BERGEN, GALWAY, HILO, KATHMANDU, NOW_MS, TAVEUNI, TROMSO, NIGHT_MS } from '../../support/locations';
import {
  createBoardEntryFixture,
  createBoardFixture,
  createPlaceFixture,
  createPlaceFixtures,
} from '../../support/stateFixtures';
import type { ScreenState } from '../screenState';
import { createStoredForecast, LONG_NAME, PLACES, SHOWERY_WEEK } from './sampleData';

const TOP_SCORES = {
  places: [createPlaceFixture(BERGEN, { name: LONG_NAME })],
  readingReply: { mode: 'conditions' as const, defaultValue: 100 },
};

const MAP_LOCATIONS = [
  { ...HILO, name: 'Honolulu', lat: 21.31, lon: -157.86 },
  { name: 'Denver', region: 'United States', lat: 39.74, lon: -104.98, timeZone: 'America/Denver' },
  { name: 'Singapore', region: 'Singapore', lat: 1.29, lon: 103.85, timeZone: 'Asia/Singapore' },
  { ...TROMSO, name: 'Tromso' },
  TAVEUNI,
];

const [leader, runnerUp, score] = createBoardFixture().entries;
const BOARD = createBoardFixture({
  entries: [
    leader,
    createBoardEntryFixture({ ...GALWAY, name: 'Libreville', region: 'Estuaire, Gabon' }, 60),
    runnerUp,
    createBoardEntryFixture({ ...GALWAY, name: 'Tórshavn', region: 'Streymoy, Faroe Islands' }, 23),
    createBoardEntryFixture({ ...GALWAY, name: 'Funchal', region: 'Madeira, Portugal' }, 8),
    score,
  ],
});
const WORLD = { url: '/world', places: PLACES };
const ALL_PLACES_URL = '/week?view=all';

export const TAB_STATES: ScreenState[] = [
  { name: 'today-estimate', url: '/today', ...SHOWERY_WEEK, expectedText: 'Face ENE' },
  { name: 'today-morning', url: '/today', ...SHOWERY_WEEK, nowMs: NOW_MS - 11 * HOUR_MS, expectedText: 'Face W' },
  { name: 'today-night', url: '/today', ...SHOWERY_WEEK, nowMs: NIGHT_MS, expectedText: 'Tomorrow' },
  { name: 'today-conditions', url: '/today', ...TOP_SCORES, expectedText: '100/100' },
  {
    name: 'today-kathmandu',
    url: '/today',
    places: [createPlaceFixture(KATHMANDU)],
    nowMs: NOW_MS - 9 * HOUR_MS,
    readingReply: 'sample',
    expectedText: 'Sun too high',
  },
  { name: 'today-loading', url: '/today', places: PLACES, readingReply: 'pending', expectedText: 'checking the sky' },
  { name: 'today-error', url: '/today', places: PLACES, readingReply: 'error', expectedText: 'Retry' },
  { name: 'week-estimate', url: '/week', ...SHOWERY_WEEK, expectedText: 'Face W' },
  { name: 'week-conditions', url: '/week', ...TOP_SCORES, expectedText: '100/100' },
  {
    name: 'week-offline',
    url: '/week',
    ...createStoredForecast(0),
    nowMs: NOW_MS + 2 * DAY_MS,
    isOffline: true,
    expectedText: 'Offline',
  },
  {
    name: 'week-polar-night',
    url: '/week',
    places: [createPlaceFixture(TROMSO)],
    nowMs: Date.parse('2027-12-15T11:00:00Z'),
    expectedText: 'Sun down',
  },
  { name: 'day-estimate', url: '/day/2027-04-13', ...SHOWERY_WEEK, expectedText: '30%' },
  {
    name: 'day-no-forecast',
    url: '/day/2027-04-18',
    places: PLACES,
    readingReply: { modeByDate: { '2027-04-18': null } },
    expectedText: 'No forecast',
  },
  { name: 'point-estimate', url: '/day/2027-04-12?point=8', ...SHOWERY_WEEK, expectedText: '58%' },
  {
    name: 'all-places-estimate',
    url: ALL_PLACES_URL,
    places: [...PLACES, createPlaceFixture(TAVEUNI)],
    readingReply: 'sample',
    expectedText: 'Best this week',
  },
  { name: 'all-places-one', url: ALL_PLACES_URL, ...TOP_SCORES, expectedText: 'No standout this week' },
  {
    name: 'all-places-twenty',
    url: ALL_PLACES_URL,
    places: createPlaceFixtures(20),
    readingReply: 'sample',
    expectedText: 'Best this week',
  },
  {
    name: 'all-places-stale',
    url: ALL_PLACES_URL,
    ...createStoredForecast(2),
    readingReply: 'error',
    expectedText: 'Stale',
  },
  { name: 'area-estimate', url: '/area', ...SHOWERY_WEEK, expectedText: 'Better chance to the NW' },
  {
    name: 'area-conditions',
    url: '/area',
    ...TOP_SCORES,
    settings: { distanceUnit: 'mi' },
    expectedText: 'Here is as good',
  },
  { name: 'area-offline', url: '/area', ...createStoredForecast(2), isOffline: true, expectedText: 'Offline' },
  ...MAP_LOCATIONS.map((location): ScreenState => ({
    name: `area-${location.name.toLowerCase()}`,
    url: '/area',
    places: [createPlaceFixture(location)],
    readingReply: 'sample',
    expectedText: 'OpenStreetMap',
  })),
  { name: 'world-ranked', ...WORLD, boardReply: BOARD, expectedText: 'Libreville' },
  {
    name: 'world-conditions',
    ...WORLD,
    boardReply: createBoardFixture({ entries: [{ ...score, value: 100 }] }),
    expectedText: 'not a percentage',
  },
  {
    name: 'world-offline',
    ...WORLD,
    board: BOARD,
    nowMs: NOW_MS + 2 * HOUR_MS,
    isOffline: true,
    expectedText: 'Offline',
  },
  { name: 'world-loading', ...WORLD, boardReply: 'pending', expectedText: 'Best chances right now' },
  { name: 'world-empty', ...WORLD, boardReply: createBoardFixture({ entries: [] }), expectedText: 'A quiet sky' },
  { name: 'world-error', ...WORLD, boardReply: 'error', expectedText: 'Couldn’t load the board' },
];
