import { expect, it } from 'vitest';
import { toRadians } from '../../../core/geo/angles';
import { getDeclination, getHeadingFromRotation, getTurnDegrees, smoothHeading } from '../../../core/heading/heading';
import { HILO, NOW_MS } from '../../support/locations';

it('is straight ahead at face bearing 70°, declination 20° east and magnetic heading 50°', () => {
  expect(getTurnDegrees(50, 20, 70)).toBe(0);
});

it.each([
  [359, 1, 2],
  [1, 359, -2],
])('turns from %i° to %i° by %i°', (heading, faceBearing, expectedTurn) => {
  expect(getTurnDegrees(heading, 0, faceBearing)).toBe(expectedTurn);
});

it('smooths across north', () => {
  expect(smoothHeading(359, 7)).toBe(1);
});

it.each([
  ['flat', -70, 0, 0],
  ['flat and rolled', -70, 0, 20],
  ['upright', -70, 90, 0],
  ['upright in gimbal lock', -100, 90, 30],
  ['aimed 30° above the horizon', 110, 60, 180],
])('reads 70° from a phone held %s', (_posture, alpha, beta, gamma) => {
  expect(
    getHeadingFromRotation({ alpha: toRadians(alpha), beta: toRadians(beta), gamma: toRadians(gamma) }),
  ).toBeCloseTo(70);
});

it('gives Hawaii an easterly declination of 9° to 10°', () => {
  expect(Math.floor(getDeclination(HILO, NOW_MS))).toBe(9);
});
