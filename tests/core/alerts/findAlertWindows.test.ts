import { expect, it } from 'vitest';
import { findAlertWindows } from '../../../core/alerts/findAlertWindows';
import { createReadingFixture } from '../../support/readingFixtures';

it.each([
  [10, 1],
  [9, 2],
])('finds across a dip to %i between two peaks %i windows', (dipValue, expectedCount) => {
  const reading = createReadingFixture({
    values: { '2027-04-13T10': 60, '2027-04-13T11': dipValue, '2027-04-13T12': 60 },
  });

  expect(findAlertWindows(reading, 60)).toHaveLength(expectedCount);
});

it.each([
  [5, 5, 1],
  [59, 60, 0],
])('finds for value %i at threshold %i %i windows', (value, threshold, expectedCount) => {
  expect(findAlertWindows(createReadingFixture({ values: { '2027-04-13T10': value } }), threshold)).toHaveLength(
    expectedCount,
  );
});

it('ends a window at sunset', () => {
  const reading = createReadingFixture({ values: { '2027-04-12T18': 30 } });

  expect(findAlertWindows(reading, 20)[0].end).toBe('2027-04-12T18:47:00Z');
});
