import { pino, type DestinationStream, type LevelWithSilent, type LogFn, type Logger } from 'pino';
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

/** Without a message pino copies `err.message` into `msg`, and Fastify logs errors that quote the URL that way. */
function addDefaultMessage(this: Logger, logArguments: Parameters<LogFn>, writeLog: LogFn): void {
  const [fields, message] = logArguments;
  writeLog.apply(
    this,
    typeof fields === 'object' && message === undefined ? [fields, 'Unexpected error'] : logArguments,
  );
}

/** Log an error under the `err` key, whose serializer removes private values. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = { err: serializeError, req: () => undefined };
  return pino({ level, base: null, serializers, hooks: { logMethod: addDefaultMessage } }, destination);
}
