import { HOUR_MS } from '../../../core/time/durations';
import { BERGEN, GALWAY, NOW_MS, PORTREE } from '../../support/locations';
import { createReadingFixture, type ReadingFixtureOptions } from '../../support/readingFixtures';
import { createPlaceFixture } from '../../support/stateFixtures';

export const PLACES = [BERGEN, PORTREE, GALWAY].map((location) => createPlaceFixture(location));
export const LONG_NAME = 'Llanfairpwllgwyngyll, the field behind the station';

/** A week of April showers in Bergen. */
const SHOWERS: ReadingFixtureOptions = {
  values: {
    '2027-04-12T14': 5,
    '2027-04-12T15': [38, 45, 30, 20, 8, 18, 33, 48, 58],
    '2027-04-12T16': 55,
    '2027-04-12T17': 28,
    '2027-04-12T18': 13,
    '2027-04-13T05': 13,
    '2027-04-13T06': 30,
    '2027-04-13T07': 15,
    '2027-04-14T16': 5,
    '2027-04-14T17': 18,
    '2027-04-16T05': 5,
    '2027-04-16T06': 3,
    '2027-04-17T14': 10,
    '2027-04-17T15': 23,
    '2027-04-17T16': 8,
    '2027-04-18T07': 10,
  },
};

export const SHOWERY_WEEK = { places: PLACES, readingReply: SHOWERS };

/** The saved places, with Bergen's reading fetched `ageHours` before NOW_MS. */
export function createStoredForecast(ageHours: number, options = SHOWERS) {
  return { places: PLACES, readings: [createReadingFixture({ ...options, fetchedAtMs: NOW_MS - ageHours * HOUR_MS })] };
}
