import fc from 'fast-check';
import { MINUTE_MS } from '../../../core/time/durations';

/** Any position at two decimals, the poles and the date line included. */
export const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lon: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
});

/** Any whole minute from 2026 to 2032. */
export const timeMsArbitrary = fc
  .noBias(fc.integer({ min: Date.UTC(2026) / MINUTE_MS, max: Date.UTC(2033) / MINUTE_MS }))
  .map((minutes) => minutes * MINUTE_MS);
