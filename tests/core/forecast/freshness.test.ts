import { expect, it } from 'vitest';
import { getFreshness, READING_STALE_AGE_MS } from '../../../core/forecast/freshness';

const LIVE_INPUT = {
  data: { fetchedAt: '2027-04-12T15:00:00Z' },
  staleAgeMs: READING_STALE_AGE_MS,
  nowMs: Date.parse('2027-04-12T15:10:00Z'),
  isOnline: true,
  didLastRefreshSucceed: true,
};

it.each([
  ['live', '15:29:59'],
  ['stale', '15:30:00'],
  ['live', '14:55:00'],
  ['stale', '14:54:59'],
])('returns %s at %s for data fetched at 15:00', (expected, time) => {
  expect(getFreshness({ ...LIVE_INPUT, nowMs: Date.parse(`2027-04-12T${time}Z`) })).toBe(expected);
});

it.each([
  ['saved', 'before a refresh has succeeded', { didLastRefreshSucceed: false }],
  ['stale', 'at validUntil', { data: { ...LIVE_INPUT.data, validUntil: '2027-04-12T15:10:00Z' } }],
  ['stale', 'rather than saved', { didLastRefreshSucceed: false, nowMs: Date.parse('2027-04-12T15:45:00Z') }],
  ['offline', 'rather than stale', { isOnline: false, nowMs: Date.parse('2027-04-20T15:00:00Z') }],
])('returns %s %s', (expected, _name, overrides) => {
  expect(getFreshness({ ...LIVE_INPUT, ...overrides })).toBe(expected);
});
