import { createNoise3D } from 'simplex-noise';
import { toRadians } from '../core/geo/angles';
import type { Coordinates } from '../core/geo/coordinates';
import { DAY_MS, HOUR_MS } from '../core/time/durations';

export interface Weather {
  precipitationMm: number | null;
  cloudCoverPercent: number | null;
  temperatureCelsius: number | null;
}

/** Returns every ensemble member's weather at one location and timestamp. */
export type WeatherModel = (location: Coordinates, timeMs: number) => Weather[];

const MEMBER_COUNT = 40;

export const SUNLIT_RAIN: Weather = { precipitationMm: 1, cloudCoverPercent: 40, temperatureCelsius: 12 };
export const OVERCAST_RAIN: Weather = { precipitationMm: 1, cloudCoverPercent: 100, temperatureCelsius: 12 };
export const DRY_WEATHER: Weather = { precipitationMm: 0, cloudCoverPercent: 10, temperatureCelsius: 12 };

/** Returns 40 fixed members: sunlit rain first, then overcast rain, then dry weather. */
export function createFixedMembers(sunlitRainCount: number, overcastRainCount = 0): Weather[] {
  return Array.from({ length: MEMBER_COUNT }, (_, memberIndex) => {
    if (memberIndex < sunlitRainCount) return SUNLIT_RAIN;
    return memberIndex < sunlitRainCount + overcastRainCount ? OVERCAST_RAIN : DRY_WEATHER;
  });
}

/** Maps an integer to a repeatable pseudo-random number in [0, 1). */
function hashToUnitRange(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return (Math.imul(mixed ^ (mixed >>> 12), 0x297a2d39) >>> 0) / 2 ** 32;
}

let noiseSeed = 1;
const getNoise = createNoise3D(() => hashToUnitRange(noiseSeed++));

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Deterministic showers for any location and date: fronts that drift east, with local cells inside them. */
export const getSampleWeather: WeatherModel = ({ lat, lon }, timeMs) => {
  const hour = timeMs / HOUR_MS;
  const front = getNoise(lat / 14, (lon - hour / 4) / 20, hour / 60);
  const showerCell = getNoise(lat * 1.6, lon * 1.2, hour / 9);
  const rainProbability = Math.min(0.9, 0.16 + 0.4 * front + 0.42 * showerCell);
  const meanCloudPercent = 76 + 22 * getNoise(lat / 2, lon / 2, hour / 20);
  const winterFactor = Math.sin(toRadians(lat)) * Math.cos((2 * Math.PI * timeMs) / (365.25 * DAY_MS));
  const meanCelsius = 36 * Math.cos(toRadians(lat)) - 8 - 6 * winterFactor;

  return Array.from({ length: MEMBER_COUNT }, (_, memberIndex) => {
    // Member 0 is also the deterministic forecast, so it takes the median outcome.
    const rainExcess = rainProbability - (memberIndex === 0 ? 0.5 : hashToUnitRange(hour * MEMBER_COUNT + memberIndex));
    const spread = hashToUnitRange(-Math.floor(hour / 6) * MEMBER_COUNT - memberIndex) - 0.5;
    return {
      precipitationMm: rainExcess > 0 ? roundToTenth(0.2 + 2 * rainExcess) : 0,
      cloudCoverPercent: Math.min(100, Math.round(meanCloudPercent + 80 * spread)),
      temperatureCelsius: roundToTenth(meanCelsius + 2 * spread + showerCell),
    };
  });
};
