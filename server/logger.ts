import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { ServerConfig } from './config';

/** The SQLSTATE class of errors whose message quotes the offending value. */
const DATA_EXCEPTION_CLASS = '22';

/** One line without query parameters, which would reveal ids, tokens and coordinates. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  // Node reports a refused connection once for each address of the host.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return `PostgreSQL data exception (code=${error.code}, routine=${error.routine})`;
  }
  return error instanceof Error ? error.message : String(error);
}

export function createLogger(
  level: ServerConfig['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}
