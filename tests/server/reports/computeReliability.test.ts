import { describe, expect, it } from 'vitest';
import { computeReliability, type ValueCounts } from '../../../server/reports/computeReliability';

function createCountsFixture(overrides: Partial<ValueCounts>): ValueCounts {
  return { mode: 'estimate', shownValue: 40, reportCount: 20, seenCount: 0, ...overrides };
}

describe('bands', () => {
  it.each([
    ['estimate', ['0–0: 20', '1–9: 180', '10–24: 300', '25–49: 500', '50–100: 1020']],
    ['conditions', ['0–0: 20', '1–29: 580', '30–49: 400', '50–69: 400', '70–100: 620']],
  ] as const)('assigns each %s value to one band', (mode, expectedBands) => {
    const valueCounts = Array.from({ length: 101 }, (_, shownValue) => createCountsFixture({ mode, shownValue }));

    const { bands } = computeReliability(valueCounts);

    expect(bands.map((band) => `${band.minValue}–${band.maxValue}: ${band.reportCount}`)).toEqual(expectedBands);
  });

  it('withholds a band of 19 reports', () => {
    const reliability = computeReliability([createCountsFixture({ reportCount: 19 })]);

    expect(reliability).toEqual({ bands: [], brierScore: null });
  });

  it('does not merge modes to reach 20 reports', () => {
    const { bands } = computeReliability([
      createCountsFixture({ mode: 'estimate', reportCount: 10 }),
      createCountsFixture({ mode: 'conditions', reportCount: 10 }),
    ]);

    expect(bands).toEqual([]);
  });
});

describe('Wilson interval', () => {
  it.each([
    [81, 263, 0.2553, 0.3662],
    [15, 148, 0.0624, 0.1605],
    [1, 29, 0.0061, 0.1718],
    [0, 20, 0, 0.1611],
    [20, 20, 0.8389, 1],
  ])('of %i seen in %i spans %f to %f', (seenCount, reportCount, lowerBound, upperBound) => {
    const { bands } = computeReliability([createCountsFixture({ seenCount, reportCount })]);

    expect(bands).toMatchObject([
      { lowerBound: expect.closeTo(lowerBound, 4), upperBound: expect.closeTo(upperBound, 4) },
    ]);
  });

  it('ends at exactly 0 or 1 for unanimous reports', () => {
    for (let reportCount = 20; reportCount < 200; reportCount++) {
      const { bands } = computeReliability([
        createCountsFixture({ shownValue: 0, reportCount, seenCount: 0 }),
        createCountsFixture({ shownValue: 100, reportCount, seenCount: reportCount }),
      ]);

      expect(bands).toMatchObject([{ lowerBound: 0 }, { upperBound: 1 }]);
    }
  });
});

describe('Brier score', () => {
  it("uses each report's own value, not its band's", () => {
    const { brierScore } = computeReliability([
      createCountsFixture({ shownValue: 50, reportCount: 30, seenCount: 12 }),
      createCountsFixture({ shownValue: 90, reportCount: 10, seenCount: 10 }),
    ]);

    expect(brierScore).toBeCloseTo(0.19, 6);
  });

  it.each([
    ['Conditions scores', createCountsFixture({ mode: 'conditions', shownValue: 100 })],
    ['withheld bands', createCountsFixture({ shownValue: 0, reportCount: 19, seenCount: 19 })],
  ])('excludes %s', (_description, excludedCounts) => {
    const { brierScore } = computeReliability([createCountsFixture({ shownValue: 50 }), excludedCounts]);

    expect(brierScore).toBe(0.25);
  });
});
