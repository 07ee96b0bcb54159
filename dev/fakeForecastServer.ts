import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ForecastSource, HourlySeries } from '../core/sources/forecastSource';
import { HOUR_MS, SECOND_MS } from '../core/time/durations';

/** Answers a request of the real forecast adapter from `source`, in the upstream wire format. */
export async function createUpstreamBody(source: ForecastSource, requestUrl: string): Promise<string> {
  const { pathname, searchParams } = new URL(requestUrl, 'http://localhost');
  const getNumbers = (name: string): number[] => (searchParams.get(name) ?? '').split(',').map(Number);
  const longitudes = getNumbers('longitude');
  const startMs = Date.parse(`${searchParams.get('start_hour')}Z`);
  const endMs = Date.parse(`${searchParams.get('end_hour')}Z`);
  const fetchForecasts = pathname === '/v1/ensemble' ? source.fetchEnsemble : source.fetchDeterministic;
  const forecasts = await fetchForecasts({
    locations: getNumbers('latitude').map((lat, index) => ({ lat, lon: longitudes[index] ?? NaN })),
    startMs,
    endMs,
    signal: new AbortController().signal,
  });

  const time = Array.from(
    { length: (endMs - startMs) / HOUR_MS + 1 },
    (_, index) => (startMs + index * HOUR_MS) / SECOND_MS,
  );
  const replies = forecasts.map(({ members }) => {
    const hourly: Record<string, HourlySeries> = { time };
    members.forEach((member, memberIndex) => {
      const suffix = memberIndex === 0 ? '' : `_member${String(memberIndex).padStart(2, '0')}`;
      hourly[`precipitation${suffix}`] = member.precipitationMm;
      hourly[`cloud_cover${suffix}`] = member.cloudCoverPercent;
      hourly[`temperature_2m${suffix}`] = member.temperatureCelsius;
    });
    return { hourly };
  });
  return JSON.stringify(replies.length === 1 ? replies[0] : replies);
}

export interface LoopbackServer {
  url: string;
  close: () => Promise<void>;
}

/** Listens on a free loopback port. */
export async function startLoopbackServer(handleRequest: RequestListener): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves `source` over the upstream protocol; a rejection becomes status 503. */
export function startFakeForecastServer(source: ForecastSource): Promise<LoopbackServer> {
  return startLoopbackServer((request, response) => {
    createUpstreamBody(source, request.url ?? '').then(
      (body) => response.writeHead(200, { 'content-type': 'application/json' }).end(body),
      () => response.writeHead(503).end('{"error":true,"reason":"Unavailable"}'),
    );
  });
}
