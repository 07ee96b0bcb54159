import { modeSchema, type Mode } from '../../core/api/readingSchemas';
import { MIN_BAND_REPORT_COUNT, type Calibration, type CalibrationBand } from '../../core/api/reportSchemas';
import { LEVEL_MINIMUMS } from '../../core/forecast/chance';

const MAX_VALUE = 100;
/** The standard normal quantile of a two-sided 95% interval. */
const Z_SCORE = 1.959964;

/** The reports made while one value was shown. */
export interface ValueCounts {
  mode: Mode;
  shownValue: number;
  reportCount: number;
  seenCount: number;
}

type BandRange = Pick<CalibrationBand, 'mode' | 'minValue' | 'maxValue'>;

function sumBy<Item>(items: Item[], getAmount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getAmount(item), 0);
}

function listBandRanges(mode: Mode): BandRange[] {
  const minimums = [0, ...LEVEL_MINIMUMS[mode]];
  return minimums.map((minValue, index) => {
    const nextMinimum = minimums[index + 1];
    return { mode, minValue, maxValue: nextMinimum === undefined ? MAX_VALUE : nextMinimum - 1 };
  });
}

function isInBand({ mode, shownValue }: ValueCounts, band: BandRange): boolean {
  return mode === band.mode && shownValue >= band.minValue && shownValue <= band.maxValue;
}

function getWilsonInterval(share: number, sampleSize: number): Pick<CalibrationBand, 'lowerBound' | 'upperBound'> {
  const correction = Z_SCORE ** 2 / sampleSize;
  const center = (share + correction / 2) / (1 + correction);
  const margin = Math.sqrt(correction * share * (1 - share) + correction ** 2 / 4) / (1 + correction);
  // At a share of 0 or 1, rounding error would move the bound off its exact value, even out of [0, 1].
  return { lowerBound: share === 0 ? 0 : center - margin, upperBound: share === 1 ? 1 : center + margin };
}

/** The mean squared difference between the shown probability and the outcome, which is 1 for seen and otherwise 0. */
function getBrierScore(estimateCounts: ValueCounts[]): number | null {
  if (estimateCounts.length === 0) return null;
  const squaredErrorSum = sumBy(estimateCounts, ({ shownValue, reportCount, seenCount }) => {
    const probability = shownValue / MAX_VALUE;
    return seenCount * (1 - probability) ** 2 + (reportCount - seenCount) * probability ** 2;
  });
  return squaredErrorSum / sumBy(estimateCounts, ({ reportCount }) => reportCount);
}

/** Withholds each band under MIN_BAND_REPORT_COUNT reports, from the Brier score too. */
export function computeReliability(valueCounts: ValueCounts[]): Pick<Calibration, 'bands' | 'brierScore'> {
  const bands = modeSchema.options.flatMap(listBandRanges).flatMap((range) => {
    const bandCounts = valueCounts.filter((counts) => isInBand(counts, range));
    const reportCount = sumBy(bandCounts, (counts) => counts.reportCount);
    if (reportCount < MIN_BAND_REPORT_COUNT) return [];
    const seenShare = sumBy(bandCounts, (counts) => counts.seenCount) / reportCount;
    return { ...range, reportCount, seenShare, ...getWilsonInterval(seenShare, reportCount) };
  });

  const publishedEstimateCounts = valueCounts.filter(
    (counts) => counts.mode === 'estimate' && bands.some((band) => isInBand(counts, band)),
  );
  return { bands, brierScore: getBrierScore(publishedEstimateCounts) };
}
