import { describe, expect, it } from 'vitest';
import { getChanceLevel, getZeroReason } from '../../../core/forecast/chance';
import { createReadingFixture } from '../../support/readingFixtures';

describe('getChanceLevel', () => {
  it.each([
    [0, 0],
    [1, 1],
    [9, 1],
    [10, 2],
    [24, 2],
    [25, 3],
    [49, 3],
    [50, 4],
    [100, 4],
  ])('gives an estimate of %i level %i', (value, expectedLevel) => {
    expect(getChanceLevel({ value, mode: 'estimate', rain: true })).toBe(expectedLevel);
  });

  it.each([
    [3, true],
    [0, false],
  ])('gives a Conditions score of 60 level %i when rain is %s', (expectedLevel, rain) => {
    expect(getChanceLevel({ value: 60, mode: 'conditions', rain })).toBe(expectedLevel);
  });
});

describe('getZeroReason', () => {
  const lowSunInterval = createReadingFixture().intervals[0]!;

  it.each([
    ['sunDown', { lowSunRange: null, sunElevation: 0, rain: true }],
    ['sunTooHigh', { lowSunRange: null, sunElevation: 42, rain: true }],
    ['noRain', { sunElevation: 0, rain: false }],
    ['tooCloudy', { sunElevation: 42, rain: true }],
  ])('returns %s for %j', (expectedReason, overrides) => {
    expect(getZeroReason({ ...lowSunInterval, ...overrides })).toBe(expectedReason);
  });
});
