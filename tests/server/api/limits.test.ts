import { describe, expect, it } from 'vitest';
import { createTestDatabase, createTestServer } from '../../support/testServer';

const testDatabase = await createTestDatabase();

// These addresses only label injected requests; no connection is opened.
const CLIENT = '203.0.113.1';
const OTHER_CLIENT = '203.0.113.2';
const PRIVATE_PROXY = '10.0.0.1';
const PUBLIC_PROXY = '198.51.100.1';

type RequestOrigin = [remoteAddress: string, forwardedFor?: string];

/** Returns the status of the second of two requests, under a limit of one a minute. */
async function getSecondStatus(first: RequestOrigin, second: RequestOrigin, environment = {}): Promise<number> {
  const { server } = await createTestServer(testDatabase, {
    environment: { RATE_LIMIT_PER_MINUTE: '1', ...environment },
  });
  const sendRequest = ([remoteAddress, forwardedFor = '']: RequestOrigin) =>
    server.inject({ url: '/health', remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });
  await sendRequest(first);
  return (await sendRequest(second)).statusCode;
}

describe('the rate limit', () => {
  it.each(['/health', '/unknown'])('refuses a request for %s with a message and Retry-After', async (path) => {
    const { server } = await createTestServer(testDatabase, { environment: { RATE_LIMIT_PER_MINUTE: '1' } });
    await server.inject(path);

    const response = await server.inject(path);

    expect(response).toMatchObject({ statusCode: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } });
    expect(response.json()).toEqual({ message: expect.stringContaining('Rate limit exceeded') });
  });

  it.each<[string, RequestOrigin, RequestOrigin, number]>([
    ['counts direct clients apart', [CLIENT], [OTHER_CLIENT], 200],
    ['counts clients behind one proxy apart', [PRIVATE_PROXY, CLIENT], [PRIVATE_PROXY, OTHER_CLIENT], 200],
    ['counts a client across proxies', [PRIVATE_PROXY, CLIENT], ['127.0.0.1', CLIENT], 429],
    ['counts an IPv6 /64 as one client', ['2001:db8::1'], ['2001:db8::2'], 429],
    ['ignores X-Forwarded-For from a direct client', [CLIENT], [CLIENT, OTHER_CLIENT], 429],
    [
      'ignores an address that a client prepends',
      [PRIVATE_PROXY, CLIENT],
      [PRIVATE_PROXY, `${OTHER_CLIENT}, ${CLIENT}`],
      429,
    ],
  ])('%s', async (_name, first, second, expectedStatus) => {
    expect(await getSecondStatus(first, second)).toBe(expectedStatus);
  });

  it.each([
    ['trusts a public proxy that TRUSTED_PROXIES lists', PUBLIC_PROXY, 200],
    ['distrusts a private address that TRUSTED_PROXIES omits', PRIVATE_PROXY, 429],
  ])('%s', async (_name, proxy, expectedStatus) => {
    const environment = { TRUSTED_PROXIES: 'loopback, 198.51.100.0/24' };

    expect(await getSecondStatus([proxy, CLIENT], [proxy, OTHER_CLIENT], environment)).toBe(expectedStatus);
  });
});

describe('a request body', () => {
  it.each([
    ['above 4096 bytes', 413, 'application/json', JSON.stringify('x'.repeat(4095)), 'too large'],
    ['of malformed JSON', 400, 'application/json', '{"id":', 'not valid JSON'],
    ['of another media type', 415, 'application/xml', '<report/>', 'Unsupported Media Type'],
  ])('%s is refused with %i', async (_name, expectedStatus, contentType, payload, expectedText) => {
    const { server } = await createTestServer(testDatabase);

    const response = await server.inject({
      method: 'POST',
      url: '/reports',
      headers: { 'content-type': contentType },
      payload,
    });

    expect([response.statusCode, response.json()]).toEqual([
      expectedStatus,
      { message: expect.stringContaining(expectedText) },
    ]);
  });
});
