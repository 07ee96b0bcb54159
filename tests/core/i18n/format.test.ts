import { expect, it } from 'vitest';
import { formatAge, formatMinuteOfDay, formatTimeRange } from '../../../core/i18n/formatTime';
import { formatBearing, formatDegrees } from '../../../core/i18n/formatValue';
import { HOUR_MS } from '../../../core/time/durations';
import { createFixedUtcOffsets } from '../../../core/time/localTime';

it.each([
  [5, true, '00:05'],
  [5, false, '12:05\u00A0AM'],
  [720, false, '12:00\u00A0PM'],
])('formats minute %i with is24Hour %s as %s', (minuteOfDay, is24Hour, expected) => {
  expect(formatMinuteOfDay(minuteOfDay, is24Hour)).toBe(expected);
});

it.each([
  [17, 20.5, '5–8:30\u00A0PM'],
  [11, 13, '11\u00A0AM–1\u00A0PM'],
  [17, 41, '5\u00A0PM–5\u00A0PM'],
])('formats hours %d to %d as %s', (startHour, endHour, expected) => {
  const format = { utcOffsets: createFixedUtcOffsets(0), is24Hour: false };

  expect(formatTimeRange({ startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS }, format)).toBe(expected);
});

it.each([
  [-0.05, 'just now'],
  [0.75, '45 min ago'],
  [47, '47 h ago'],
  [48, '2 days ago'],
])('formats an age of %d hours as "%s"', (ageHours, expected) => {
  expect(formatAge('1970-01-01T00:00:00Z', ageHours * HOUR_MS)).toBe(expected);
});

it('shows a bearing of 360° as 0°', () => {
  expect(formatBearing(359.7)).toBe('0° N');
});

it('shows no negative zero', () => {
  expect(formatDegrees(-0.3)).toBe('0°');
});
