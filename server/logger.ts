import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { isForecastFailure } from '../core/forecast/loadReading';

export type { Logger };

/** Omits the messages of foreign errors: those of pg, zod and fetch can quote coordinates, search text or tokens. */
function serializeError(error: unknown): Record<string, unknown> {
  if (isForecastFailure(error)) return { type: error.name, message: error.message };
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** Log an error under the `err` key and always with a message, or pino copies `err.message` into `msg`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError, req: () => undefined } }, destination);
}
