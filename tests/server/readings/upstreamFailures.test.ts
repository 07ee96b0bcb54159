import { EventEmitter, once } from 'node:events';
import type { RequestListener } from 'node:http';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createTestDatabase, createTestServer } from '../../support/testServer';
import { BERGEN_READING_PATH, createAdapter, createShowerHandler, startUpstream } from './readingSupport';

const testDatabase = await createTestDatabase();

async function createServerWithUpstreams(handleEnsemble: RequestListener, handleDeterministic: RequestListener) {
  const forecastSource = createAdapter({
    FORECAST_ENSEMBLE_BASE_URL: await startUpstream(handleEnsemble),
    FORECAST_BASE_URL: await startUpstream(handleDeterministic),
  });
  const { server } = await createTestServer(testDatabase, { forecastSource });
  await server.ready();
  return { server };
}

describe.each<[string, RequestListener]>([
  ['status 503', (_request, response) => response.writeHead(503).end('{"error":true,"reason":"Overloaded"}')],
  ['a dropped connection', (request) => request.socket.destroy()],
  ['truncated JSON', createShowerHandler((body) => body.slice(0, 1000))],
  ['a wrong location count', createShowerHandler((body) => JSON.stringify(JSON.parse(body).slice(1)))],
  ['null temperatures in every member', createShowerHandler((body) => body.replace(/\b12\b/g, 'null'))],
  ['text in place of numbers', createShowerHandler((body) => body.replace(/\b12\b/g, '"12"'))],
  ['irregular timestamps', createShowerHandler((body) => body.replace('"time":[', '"time":[0,'))],
])('with %s', (_name, handleWithFailure) => {
  it('from the ensemble, falls back to Conditions', async () => {
    const { server } = await createServerWithUpstreams(handleWithFailure, createShowerHandler());

    const response = await server.inject(BERGEN_READING_PATH);

    expect(response.json().mode).toBe('conditions');
  });

  it('from both routes, answers 502', async () => {
    const { server } = await createServerWithUpstreams(handleWithFailure, handleWithFailure);

    const response = await server.inject(BERGEN_READING_PATH);

    expect([response.statusCode, response.json()]).toEqual([502, { message: 'Forecast source failed' }]);
  });
});

describe('with no response', () => {
  const upstreamEvents = new EventEmitter();
  const ignoreRequest: RequestListener = (request) => upstreamEvents.emit('request', request.socket);

  /** Resolves once the next upstream request has been aborted after `timeoutMs` of fake time. */
  async function expireNextRequest(timeoutMs: number): Promise<void> {
    const [socket] = await once(upstreamEvents, 'request');
    vi.advanceTimersByTime(timeoutMs);
    await once(socket, 'close');
  }

  afterEach(() => void vi.useRealTimers());

  it('from the ensemble, aborts the request after 6 s and falls back to Conditions', async () => {
    const { server } = await createServerWithUpstreams(ignoreRequest, createShowerHandler());
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    const [response] = await Promise.all([server.inject(BERGEN_READING_PATH), expireNextRequest(6000)]);

    expect(response.json().mode).toBe('conditions');
  });

  it('from both routes, answers 504 after 9 s', async () => {
    const { server } = await createServerWithUpstreams(
      () => vi.advanceTimersByTime(6000),
      () => vi.advanceTimersByTime(3000),
    );
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    const response = await server.inject(BERGEN_READING_PATH);

    expect([response.statusCode, response.json()]).toEqual([504, { message: 'Forecast source timed out' }]);
  });
});
