import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chooseAlertForecast } from '../../../core/alerts/chooseAlertForecast';
import { planAlerts } from '../../../core/alerts/planAlerts';
import { deferPastQuietHours } from '../../../core/alerts/quietHours';
import type { Place } from '../../../core/places/place';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { formatIsoTime, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { getUtcOffsetMinutes } from '../../../core/time/timeZones';
import { BERGEN, HILO, NOW_MS } from '../../support/locations';
import { createReadingFixture, type ReadingFixtureOptions } from '../../support/readingFixtures';
import { createPlaceFixture, createPlaceFixtures } from '../../support/stateFixtures';

/** A phone in London, quiet from 22:00 to 07:00, which in April is 21:00 to 06:00 UTC. */
const CONTEXT = {
  nowMs: NOW_MS,
  sentEntries: [],
  quietHours: DEFAULT_SETTINGS.quietHours,
  getUtcOffsetMinutes: (timeMs: number) => getUtcOffsetMinutes('Europe/London', timeMs),
};

function createTarget(place: Place, options: ReadingFixtureOptions) {
  return { place, forecast: chooseAlertForecast(place, createReadingFixture({ location: place, ...options }), [])! };
}

it.each([
  ['two hours ahead', BERGEN, 2, '2027-04-13T12', ['2027-04-13T10:00:00Z']],
  ['at the start without a lead time', BERGEN, 0, '2027-04-13T12', ['2027-04-13T12:00:00Z']],
  ['at once inside the lead time', BERGEN, 2, '2027-04-12T16', ['2027-04-12T15:55:00Z']],
  ['at the end of quiet hours', BERGEN, 2, '2027-04-13T06', ['2027-04-13T06:00:00Z']],
  ['never for a window that ends with quiet hours', BERGEN, 2, '2027-04-13T05', []],
  ['never for an afternoon in Hilo, which is night in London', HILO, 2, '2027-04-13T02', []],
  ['for dawn in Hilo, which is evening in London', HILO, 0, '2027-04-12T16', ['2027-04-12T16:07:00Z']],
] as const)('fires %s', (_title, location, alertLeadHours, hour, expectedTimes) => {
  const target = createTarget(createPlaceFixture(location, { alertLeadHours }), { values: { [hour]: 50 } });

  expect(planAlerts([target], CONTEXT).map(({ fireAtMs }) => formatIsoTime(fireAtMs))).toEqual(expectedTimes);
});

it('plans the earliest 60 alerts across places', () => {
  const alerts = planAlerts(
    createPlaceFixtures(20).map((place) => createTarget(place, { defaultValue: 50 })),
    CONTEXT,
  );

  expect(alerts).toHaveLength(60);
  expect(new Set(alerts.map(({ place }) => place.id)).size).toBe(20);
});

it('never fires in quiet hours, in the past or after the window', () => {
  const target = createTarget(createPlaceFixture(HILO), { defaultValue: 50 });
  fc.assert(
    fc.property(fc.nat(1439), fc.nat(1439), (startMinute, endMinute) => {
      for (const { fireAtMs, window } of planAlerts([target], {
        ...CONTEXT,
        quietHours: { isEnabled: true, startMinute, endMinute },
      })) {
        const minute = ((fireAtMs + HOUR_MS) / MINUTE_MS) % 1440;
        const isQuiet =
          startMinute <= endMinute
            ? minute >= startMinute && minute < endMinute
            : minute >= startMinute || minute < endMinute;
        expect(!isQuiet && fireAtMs >= NOW_MS && fireAtMs < Date.parse(window.end)).toBe(true);
      }
    }),
  );
});

it.each([
  ['2027-03-27T23:20:00Z', '2027-03-28T06:00:00Z'],
  ['2027-10-30T23:20:00Z', '2027-10-31T07:00:00Z'],
])('ends quiet hours from %s at 07:00 despite a daylight saving change', (time, expectedEnd) => {
  expect(formatIsoTime(deferPastQuietHours(Date.parse(time), CONTEXT))).toBe(expectedEnd);
});
