import type { Coordinates } from '../../core/geo/coordinates';
import type { LocationForecast } from '../../core/sources/forecastSource';
import { HOUR_MS } from '../../core/time/durations';
import type { FetchBatch } from './batchFetcher';

const MAX_LOCATIONS_PER_REQUEST = 100;

/** A location for which one hour of forecast is needed. */
interface LocationHour {
  coordinates: Coordinates;
  hourStartMs: number;
}

/** Equivalent to the values of `Map.groupBy`, which Node 20 lacks. */
function groupItems<Item>(items: Item[], getKey: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

function getLocationKey({ coordinates }: LocationHour): string {
  return `${coordinates.lat},${coordinates.lon}`;
}

/** Splits items into batches of at most MAX_LOCATIONS_PER_REQUEST locations that need the same hours. */
export function splitIntoBatches<Item extends LocationHour>(items: Item[]): Item[][] {
  const locations = groupItems(items, getLocationKey);
  const batches: Item[][] = [];
  for (const group of groupItems(locations, (hours) => hours.map(({ hourStartMs }) => hourStartMs).join())) {
    while (group.length > 0) batches.push(group.splice(0, MAX_LOCATIONS_PER_REQUEST).flatMap((hours) => hours));
  }
  return batches;
}

/** Pairs each item with the forecast at its coordinates, with one request per batch. */
export async function fetchItemForecasts<Item extends LocationHour>(
  items: Item[],
  fetchBatch: FetchBatch,
): Promise<[Item, LocationForecast][]> {
  const pairs: [Item, LocationForecast][] = [];
  for (const batch of splitIntoBatches(items)) {
    const itemsByLocation = groupItems(batch, getLocationKey);
    const hourStartsMs = batch.map(({ hourStartMs }) => hourStartMs);
    const forecasts = await fetchBatch({
      locations: itemsByLocation.map(([{ coordinates }]) => coordinates),
      startMs: Math.min(...hourStartsMs),
      endMs: Math.max(...hourStartsMs) + HOUR_MS,
    });
    forecasts.forEach((forecast, index) => itemsByLocation[index]?.forEach((item) => pairs.push([item, forecast])));
  }
  return pairs;
}
