export class TimeoutError extends Error {
  override name = 'TimeoutError';

  constructor(timeoutMs: number) {
    super(`Operation exceeded its timeout of ${timeoutMs} ms`);
  }
}

/** Aborts the operation's signal and rejects with TimeoutError after `timeoutMs`. `parentSignal` aborts it too. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  if (parentSignal?.aborted) abortOperation();
  parentSignal?.addEventListener('abort', abortOperation);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      abortOperation();
    }, timeoutMs);
  });

  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortOperation);
  }
}
