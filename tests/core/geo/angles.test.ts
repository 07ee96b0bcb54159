import { expect, it } from 'vitest';
import { getCompassWord, roundBearing } from '../../../core/geo/angles';

it.each([
  [70.4, 70],
  [359.6, 0],
  [-0.2, 0],
  [-90, 270],
  [430, 70],
])('rounds the bearing %d to %i', (degrees, expected) => {
  expect(roundBearing(degrees)).toBe(expected);
});

it.each([
  [0, 'N'],
  [11, 'N'],
  [12, 'NNE'],
  [70, 'ENE'],
  [315, 'NW'],
  [348, 'NNW'],
  [349, 'N'],
  [360, 'N'],
])('names the bearing %i %s', (bearing, expected) => {
  expect(getCompassWord(bearing)).toBe(expected);
});
