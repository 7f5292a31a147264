import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/**
 * Omits `message`: Drizzle, MySQL, SMTP and model errors quote query parameters, addresses or user text in it.
 * The type, code, parameterized SQL and stack frames identify the fault.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    query: error instanceof DrizzleQueryError ? error.query.slice(0, 500) : undefined,
    stackFrames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the `error` key, which is the one that is redacted. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
