import { describe, expect, it } from 'vitest';
import { scoreConditions, scoreEstimate, type ScoreInput } from '../../../core/forecast/scoring';
import { isLowSun } from '../../../core/solar/sunPosition';
import type { MemberForecast } from '../../../core/sources/forecastSource';
import { HOUR_MS } from '../../../core/time/durations';

const DRY = { precipitationMm: [0, 0] };
const OVERCAST = { cloudCoverPercent: [100, 100] };

/** Each series holds the hour's start and end. The default is sunlit rain. */
function createMembers(memberCount: number, overrides: Partial<MemberForecast> = {}): MemberForecast[] {
  const member = { precipitationMm: [0, 1], cloudCoverPercent: [40, 40], temperatureCelsius: [12, 12], ...overrides };
  return Array(memberCount).fill(member);
}

function createInput(members: MemberForecast[], elevation = 21): ScoreInput {
  const lowSunRange = isLowSun(elevation) ? { startMs: 0, endMs: HOUR_MS } : null;
  const forecast = { startMs: 0, members };
  return { hourStartMs: 0, sun: { elevation, azimuth: 250, lowSunRange }, forecast, sunwardForecast: forecast };
}

describe('scoreEstimate', () => {
  it('is the share of members with sunlit rain', () => {
    const members = [...createMembers(10), ...createMembers(6, OVERCAST), ...createMembers(24, DRY)];

    expect(scoreEstimate(createInput(members))).toEqual({
      mode: 'estimate',
      value: 25,
      memberHits: 10,
      memberTotal: 40,
      rainMemberCount: 16,
      rain: true,
    });
  });

  it('rounds 23 of 40 up to 58, which dividing first would round down', () => {
    expect(scoreEstimate(createInput([...createMembers(23), ...createMembers(17, DRY)]))?.value).toBe(58);
  });

  it.each([
    [0, 'exactly 0.1 mm', { precipitationMm: [0, 0.1] }],
    [100, '0.11 mm', { precipitationMm: [0, 0.11] }],
    [0, 'rain stamped at the start, which fell in the previous hour', { precipitationMm: [5, 0] }],
    [0, 'snow: 1.5 °C at the end', { temperatureCelsius: [5, 1.5] }],
    [100, '1.6 °C at the end', { temperatureCelsius: [-1, 1.6] }],
    [0, 'exactly 80% cloud', { cloudCoverPercent: [80, 80] }],
    [100, '79% cloud at the start only', { cloudCoverPercent: [79, 100] }],
    [100, '79% cloud at the end only', { cloudCoverPercent: [100, 79] }],
  ])('is %i for %s', (expected, _name, weather) => {
    expect(scoreEstimate(createInput(createMembers(40, weather)))?.value).toBe(expected);
  });

  it('requires rain and clear sky in the same member', () => {
    const input = createInput([...createMembers(20), ...createMembers(20, DRY)]);
    const sunwardForecast = { startMs: 0, members: [...createMembers(20, OVERCAST), ...createMembers(20)] };

    expect(scoreEstimate({ ...input, sunwardForecast })?.value).toBe(0);
  });

  it.each([-5, 55])('is 0 with the rain flag at sun elevation %i', (elevation) => {
    expect(scoreEstimate(createInput(createMembers(40), elevation))).toMatchObject({ value: 0, rain: true });
  });

  it.each([{ precipitationMm: [0, null] }, { cloudCoverPercent: [null, 40] }, { temperatureCelsius: [12] }])(
    'omits a member with %j from hits and total',
    (weather) => {
      const members = [...createMembers(20, weather), ...createMembers(5), ...createMembers(15, DRY)];

      expect(scoreEstimate(createInput(members))).toMatchObject({ value: 25, memberHits: 5, memberTotal: 20 });
    },
  );

  it('scores ten members', () => {
    expect(scoreEstimate(createInput(createMembers(10)))?.value).toBe(100);
  });

  it('returns null for nine members', () => {
    expect(scoreEstimate(createInput(createMembers(9)))).toBeNull();
  });

  it.each([
    [true, 'one hit', [...createMembers(1), ...createMembers(39, DRY)]],
    [true, 'overcast rain in 10 of 40', [...createMembers(10, OVERCAST), ...createMembers(30, DRY)]],
    [false, 'overcast rain in 9 of 40', [...createMembers(9, OVERCAST), ...createMembers(31, DRY)]],
  ])('sets the rain flag to %s for %s', (expected, _name, members) => {
    expect(scoreEstimate(createInput(members))?.rain).toBe(expected);
  });
});

describe('scoreConditions', () => {
  it.each([
    [73, '1 mm and 40% cloud at 21°', {}, 21],
    [73, '8 mm, which counts as 1 mm', { precipitationMm: [0, 8] }, 21],
    [53, '0.5 mm', { precipitationMm: [0, 0.5] }, 21],
    [55, 'overcast rain', OVERCAST, 21],
    [60, 'a dry, clear sunset', { ...DRY, cloudCoverPercent: [0, 0] }, 0.1],
    [0, 'the sun at 0°', {}, 0],
    [0, 'the sun at 42°', {}, 42],
  ])('is %i for %s', (expected, _name, weather, elevation) => {
    expect(scoreConditions(createInput(createMembers(1, weather), elevation))?.value).toBe(expected);
  });

  it('counts snow as 0 mm', () => {
    const score = scoreConditions(createInput(createMembers(1, { temperatureCelsius: [-3, -3] })));

    expect(score).toMatchObject({ value: 33, rain: false });
  });

  it('returns null for a missing input', () => {
    expect(scoreConditions(createInput(createMembers(1, { cloudCoverPercent: [40, null] })))).toBeNull();
  });
});
