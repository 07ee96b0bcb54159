import { describe, expect, it } from 'vitest';
import { getPeakTimeMs, summarizeDay, summarizeWeek } from '../../../core/forecast/daySummaries';
import { loadReading } from '../../../core/forecast/loadReading';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { DRY_WEATHER, OVERCAST_RAIN, SUNLIT_RAIN } from '../../../dev/sampleWeather';
import { BERGEN, NOW_MS, TROMSO } from '../../support/locations';
import { createReadingFixture } from '../../support/readingFixtures';

describe('summarizeDay', () => {
  it.each([
    ['the highest value', { '2027-04-12T16': 20, '2027-04-12T17': 30 }, '2027-04-12T17:00:00Z'],
    ['the earliest of equal values', { '2027-04-12T16': 30, '2027-04-12T18': 30 }, '2027-04-12T16:00:00Z'],
    ['an unfinished interval', { '2027-04-12T14': 90, '2027-04-12T15': 5 }, '2027-04-12T15:00:00Z'],
  ])('takes %s as the peak', (_name, values, expectedStart) => {
    expect(summarizeDay(createReadingFixture({ values }), '2027-04-12', NOW_MS).peak?.start).toBe(expectedStart);
  });

  it('has no peak on an all-zero day', () => {
    expect(summarizeDay(createReadingFixture(), '2027-04-13', NOW_MS)).toMatchObject({
      peak: null,
      chance: { value: 0 },
    });
  });

  it('treats an interval as finished once its sun has set', () => {
    const reading = createReadingFixture({ values: { '2027-04-12T18': 40 } });

    const summary = summarizeDay(reading, '2027-04-12', Date.parse('2027-04-12T18:50Z'));

    expect(summary).toMatchObject({ status: 'sunDown', peak: null });
  });

  it.each([
    ['possible', 'sunlit rain', SUNLIT_RAIN, 'normal'],
    ['tooCloudy', 'overcast rain', OVERCAST_RAIN, 'normal'],
    ['noRain', 'snow', { ...SUNLIT_RAIN, temperatureCelsius: -2 }, 'normal'],
    ['noRain', 'a dry Conditions score', DRY_WEATHER, 'no-ensemble'],
  ] as const)('has status %s for %s', async (expectedStatus, _name, weather, mode) => {
    const source = createFakeForecast({ mode, getWeather: () => Array(40).fill(weather) });
    const reading = await loadReading({ source, location: BERGEN, nowMs: NOW_MS });

    expect(summarizeDay(reading, '2027-04-13', NOW_MS).status).toBe(expectedStatus);
  });

  it('has no chance, rather than 0, on a day without a forecast', () => {
    const reading = createReadingFixture({ modeByDate: { '2027-04-13': null } });

    expect(summarizeDay(reading, '2027-04-13', NOW_MS)).toMatchObject({ status: 'noForecast', chance: null });
  });
});

describe('summarizeWeek', () => {
  const reading = createReadingFixture({ defaultValue: 10 });

  it('starts at the current date two days after the fetch', () => {
    const week = summarizeWeek(reading, Date.parse('2027-04-14T15:55Z'));

    expect(week.map(({ date, status }) => `${date} ${status}`)).toEqual([
      '2027-04-14 possible',
      '2027-04-15 possible',
      '2027-04-16 possible',
      '2027-04-17 possible',
      '2027-04-18 possible',
      '2027-04-19 noForecast',
      '2027-04-20 noForecast',
    ]);
  });

  it('has no forecast eight days after the fetch', () => {
    const week = summarizeWeek(reading, Date.parse('2027-04-20T15:55Z'));

    expect(week.map(({ status }) => status)).toEqual(Array(7).fill('noForecast'));
  });

  it.each(['2027-04-12T15:55Z', '2027-04-14T15:55Z'])(
    'is approximate from the fourth day of the forecast at %s',
    (time) => {
      const week = summarizeWeek(reading, Date.parse(time));

      expect(week.find(({ isTimingApproximate }) => isTimingApproximate)?.date).toBe('2027-04-15');
    },
  );

  it('has the sun down all week in Tromsø in December', () => {
    const nowMs = Date.parse('2027-12-18T09:00Z');
    const polarReading = createReadingFixture({ location: TROMSO, fetchedAtMs: nowMs, defaultValue: 50 });

    expect(summarizeWeek(polarReading, nowMs).map(({ status }) => status)).toEqual(Array(7).fill('sunDown'));
  });
});

describe('getPeakTimeMs', () => {
  it.each([
    ['2027-04-13T04:31Z', false],
    ['2027-04-13T04:00Z', true],
  ])('returns %s for a peak at sunrise when isApproximate is %s', (expectedTime, isApproximate) => {
    const { peak } = summarizeDay(createReadingFixture({ defaultValue: 10 }), '2027-04-13', NOW_MS);

    expect(getPeakTimeMs(peak!, isApproximate)).toBe(Date.parse(expectedTime));
  });
});
