import { SECOND_MS } from '../time/durations';

/** Returns the delay of a Retry-After header given in seconds, or null when there is none. */
export function getRetryAfterMs(headers: Headers): number | null {
  const seconds = headers.get('retry-after') ?? '';
  return /^\d+$/.test(seconds) ? Number(seconds) * SECOND_MS : null;
}
