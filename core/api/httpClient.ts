import type { z } from 'zod';
import { SECOND_MS } from '../time/durations';
import { runWithTimeout } from '../time/runWithTimeout';
import { getRetryAfterMs } from './retryAfter';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export class HttpStatusError extends Error {
  override name = 'HttpStatusError';

  constructor(
    readonly status: number,
    readonly retryAfterMs: number | null = null,
  ) {
    super(`Backend returned status ${status}`);
  }
}

export function hasStatus(error: unknown, status: number): error is HttpStatusError {
  return error instanceof HttpStatusError && error.status === status;
}

export interface ApiRequest<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: unknown;
  bearerToken?: string;
  replySchema: z.ZodType<Reply>;
  signal?: AbortSignal;
}

export interface HttpClient {
  baseUrl: string;
  /** Rejects with HttpStatusError, TimeoutError, ZodError or the transport's own error. */
  sendRequest: <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export function createHttpClient(apiUrl: string, fetch: Fetch): HttpClient {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  async function fetchReply<Reply>(request: ApiRequest<Reply>, signal: AbortSignal): Promise<Reply> {
    const { method = 'GET', path, query, body, bearerToken, replySchema } = request;
    const queryString = query ? `?${new URLSearchParams(query).toString()}` : '';
    const headers: Record<string, string> = {};
    if (body !== undefined) headers['content-type'] = 'application/json';
    if (bearerToken) headers.authorization = `Bearer ${bearerToken}`;

    const response = await fetch(baseUrl + path + queryString, { method, headers, body: JSON.stringify(body), signal });
    if (!response.ok) throw new HttpStatusError(response.status, getRetryAfterMs(response.headers));
    return replySchema.parse(await response.json());
  }

  return {
    baseUrl,
    sendRequest: (request) =>
      runWithTimeout(REQUEST_TIMEOUT_MS, (signal) => fetchReply(request, signal), request.signal),
  };
}
