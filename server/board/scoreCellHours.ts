import { isRainbowPossible } from '../../core/forecast/chance';
import { getRainMm, RAIN_THRESHOLD_MM, type Score, type ScoreInput } from '../../core/forecast/scoring';
import { CENTER_POINT_INDEX, findSunwardPointIndex, getAreaLocations } from '../../core/geo/areaPoints';
import type { Coordinates } from '../../core/geo/coordinates';
import type { LocationForecast } from '../../core/sources/forecastSource';
import type { FetchBatch } from './batchFetcher';
import type { CellHour } from './boardCells';
import type { BoardValue } from './boardStore';
import { fetchItemForecasts } from './requestBatches';

function hasRainInAnyMember(forecast: LocationForecast, hourStartMs: number): boolean {
  return forecast.members.some((_, index) => (getRainMm(forecast, index, hourStartMs) ?? 0) > RAIN_THRESHOLD_MM);
}

function getSunwardCoordinates({ coordinates, sun }: CellHour): Coordinates {
  return getAreaLocations(coordinates)[findSunwardPointIndex(CENTER_POINT_INDEX, sun.azimuth)] ?? coordinates;
}

/** Scores each cell hour as a reading scores its centre point. Omits those for which the forecast has no data. */
export async function scoreCellHours(
  cellHours: CellHour[],
  fetchBatch: FetchBatch,
  scorePoint: (input: ScoreInput) => Score | null,
): Promise<BoardValue[]> {
  const centers = await fetchItemForecasts(cellHours, fetchBatch);

  // Without rain no rainbow is possible under any cloud, so the centre stands in for the sunward point.
  const sunwardPoints = centers
    .filter(([{ hourStartMs }, forecast]) => hasRainInAnyMember(forecast, hourStartMs))
    .map(([cellHour]) => ({
      cellHour,
      coordinates: getSunwardCoordinates(cellHour),
      hourStartMs: cellHour.hourStartMs,
    }));
  const sunwardPairs = await fetchItemForecasts(sunwardPoints, fetchBatch);
  const sunwardForecasts = new Map(sunwardPairs.map(([{ cellHour }, forecast]) => [cellHour, forecast]));

  return centers.flatMap(([cellHour, forecast]) => {
    const { townId, hourStartMs, sun } = cellHour;
    const score = scorePoint({
      hourStartMs,
      sun,
      forecast,
      sunwardForecast: sunwardForecasts.get(cellHour) ?? forecast,
    });
    if (!score?.mode || score.value === null) return [];
    return {
      townId,
      hourStart: new Date(hourStartMs),
      mode: score.mode,
      value: isRainbowPossible(score) ? score.value : 0,
    };
  });
}
