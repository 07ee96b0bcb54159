import { expect, it } from 'vitest';
import { createReadingTimeline } from '../../../core/forecast/readingTimeline';
import { formatIsoTime } from '../../../core/time/durations';
import { BERGEN, HILO, KATHMANDU, NOW_MS, TAVEUNI, TROMSO } from '../../support/locations';

it.each([
  { location: BERGEN, lastDate: '2027-04-18', end: '2027-04-18T22:00:00Z' },
  { location: HILO, lastDate: '2027-04-18', end: '2027-04-19T10:00:00Z' },
  { location: KATHMANDU, lastDate: '2027-04-18', end: '2027-04-18T19:00:00Z' },
  { location: TAVEUNI, lastDate: '2027-04-19', end: '2027-04-19T12:00:00Z' },
])('runs from three hours ago to the end of the seventh day in $location.name', ({ location, lastDate, end }) => {
  const { startMs, endMs, days } = createReadingTimeline(location, NOW_MS);

  expect([startMs, endMs].map(formatIsoTime)).toEqual(['2027-04-12T12:00:00Z', end]);
  expect(days.at(-1)?.date).toBe(lastDate);
});

it.each([
  ['ends', '2027-10-28T10:00Z', [15, 24, 24, 25, 24, 24, 24]],
  ['starts', '2027-03-25T11:00Z', [15, 24, 24, 23, 24, 24, 24]],
])('counts the hours of each day in the week when daylight saving %s', (_name, time, expectedHourCounts) => {
  const { days } = createReadingTimeline(BERGEN, Date.parse(time));

  expect(days.map(({ hours }) => hours.length)).toEqual(expectedHourCounts);
});

it('assigns the hour that spans midnight in Kathmandu to the date of its start', () => {
  const [yesterday, today] = createReadingTimeline(KATHMANDU, Date.parse('2027-04-12T18:30Z')).days;

  expect(yesterday?.hours.at(-1)?.startMs).toBe(Date.parse('2027-04-12T23:45+05:45'));
  expect(today?.hours[0]?.startMs).toBe(Date.parse('2027-04-13T00:45+05:45'));
});

it.each([
  ['Tromsø in June, where the noon sun is too high', 22, TROMSO, '2027-06-20'],
  ['Tromsø in December', 0, TROMSO, '2027-12-20'],
  ['the North Pole in June', 24, { lat: 90, lon: 0, timeZone: 'UTC' }, '2027-06-20'],
  ['the South Pole in June', 0, { lat: -90, lon: 0, timeZone: 'UTC' }, '2027-06-20'],
])('gives a day at %s %i low-sun hours', (_name, expectedHourCount, location, date) => {
  const [, tomorrow] = createReadingTimeline(location, Date.parse(`${date}T12:00Z`)).days;

  expect(tomorrow?.hours.filter(({ sun }) => sun.lowSunRange)).toHaveLength(expectedHourCount);
});
