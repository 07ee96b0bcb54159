import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { runWithTimeout, TimeoutError } from '../../../core/time/runWithTimeout';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startPendingOperation(parentSignal?: AbortSignal): { result: Promise<unknown>; signal?: AbortSignal } {
  const operation = vi.fn<(signal: AbortSignal) => Promise<never>>(() => new Promise(() => undefined));
  const result = runWithTimeout(1000, operation, parentSignal).catch((error: unknown) => error);
  return { result, signal: operation.mock.lastCall?.[0] };
}

it('returns the result of an operation that finishes in time', async () => {
  expect(await runWithTimeout(1000, async () => 7)).toBe(7);
});

it('leaves no timer after the operation rejects', async () => {
  await Promise.allSettled([runWithTimeout(1000, () => Promise.reject(new Error('Failed')))]);

  expect(vi.getTimerCount()).toBe(0);
});

it('rejects with TimeoutError even when the operation ignores its signal', async () => {
  const { result } = startPendingOperation();

  vi.advanceTimersByTime(1000);

  expect(await result).toBeInstanceOf(TimeoutError);
});

it.each([
  [999, false],
  [1000, true],
])('after %i ms of 1000, has aborted the signal: %s', (elapsedMs, expected) => {
  const { signal } = startPendingOperation();

  vi.advanceTimersByTime(elapsedMs);

  expect(signal?.aborted).toBe(expected);
});

it('aborts the signal when parentSignal aborts', () => {
  const parent = new AbortController();
  const { signal } = startPendingOperation(parent.signal);

  parent.abort();

  expect(signal?.aborted).toBe(true);
});

it('passes an aborted signal when parentSignal has already aborted', () => {
  expect(startPendingOperation(AbortSignal.abort()).signal?.aborted).toBe(true);
});
