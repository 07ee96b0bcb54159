import type { RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import type { ForecastSource } from '../../../core/sources/forecastSource';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { createUpstreamBody, startLoopbackServer } from '../../../dev/fakeForecastServer';
import { createFixedMembers } from '../../../dev/sampleWeather';
import { createOpenMeteoSource } from '../../../server/readings/openMeteoSource';
import { forecastSettingsSchema, parseSettings } from '../../../server/settings';

export const BERGEN_READING_PATH = '/readings?lat=60.39&lon=5.32&timeZone=Europe/Oslo';

const showerForecast = createFakeForecast({ getWeather: () => createFixedMembers(10) });

/** Replies with sunlit rain in 10 of 40 members, after passing the body through `transformBody`. */
export function createShowerHandler(transformBody = (body: string) => body): RequestListener {
  return async ({ url = '' }, response) => response.end(transformBody(await createUpstreamBody(showerForecast, url)));
}

/** Starts a loopback server that is closed after the current test, and returns its URL. */
export async function startUpstream(handleRequest: RequestListener): Promise<string> {
  const upstream = await startLoopbackServer(handleRequest);
  onTestFinished(upstream.close);
  return upstream.url;
}

export function createAdapter(environment: Record<string, string>): ForecastSource {
  return createOpenMeteoSource(parseSettings(forecastSettingsSchema, environment), fetch);
}
