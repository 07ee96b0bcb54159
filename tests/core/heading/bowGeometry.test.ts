import { expect, it } from 'vitest';
import { getBowGeometry } from '../../../core/solar/bowGeometry';

const BOWS = [
  { sunElevation: 0, halfWidth: 42.4, lensMm: 19 },
  { sunElevation: 10, halfWidth: 41.4, lensMm: 20 },
  { sunElevation: 20, halfWidth: 38.2, lensMm: 22 },
  { sunElevation: 30, halfWidth: 31.5, lensMm: 29 },
  { sunElevation: 40, halfWidth: 15.4, lensMm: 65 },
];

it.each(BOWS)('spans ±$halfWidth° with the sun at $sunElevation°', ({ sunElevation, halfWidth }) => {
  expect(getBowGeometry(sunElevation, 70).halfWidth).toBeCloseTo(halfWidth, 1);
});

it.each(BOWS)('fits a $lensMm mm lens with the sun at $sunElevation°', ({ sunElevation, lensMm }) => {
  expect(getBowGeometry(sunElevation, 70).focalLengthMm).toBe(lensMm);
});

it('lowers both bows by the elevation of the sun', () => {
  expect(getBowGeometry(20, 70)).toMatchObject({
    topElevation: 22.4,
    secondaryInnerElevation: 30.4,
    secondaryOuterElevation: 33.6,
  });
});

it('wraps the ends across north', () => {
  expect(getBowGeometry(20, 10)).toMatchObject({ leftBearing: 332, rightBearing: 48 });
});
