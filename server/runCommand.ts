/** A fault that the operator can fix. Its one-line message names the setting or the command involved. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Runs an entry point, and exits with status 1 when it rejects. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves on the first SIGINT or SIGTERM. Later ones are ignored, because npm forwards a second copy. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
