import { useEffect, useState } from 'react';

type AsyncState<Result> = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; result: Result };

/**
 * Calls `loadResult` after `delayMs`, and again whenever it changes; the earlier call is then aborted. The previous
 * outcome stays until the next arrives, so that a list does not flicker as the user types.
 */
export function useAsyncResult<Result>(
  loadResult: (signal: AbortSignal) => Promise<Result>,
  delayMs = 0,
): AsyncState<Result> & { retryLoad: () => void } {
  const [state, setState] = useState<AsyncState<Result>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    function settleState(settledState: AsyncState<Result>): void {
      if (!controller.signal.aborted) setState(settledState);
    }
    const timer = setTimeout(() => {
      loadResult(controller.signal).then(
        (result) => settleState({ status: 'loaded', result }),
        () => settleState({ status: 'failed' }),
      );
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [loadResult, delayMs, attemptCount]);

  function retryLoad(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retryLoad };
}
