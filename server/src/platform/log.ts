import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

export type Log = Logger;

/** Keeps only an error's own account of itself: queries and replies hang on errors too. */
export function describeError(error: unknown): unknown {
  // Drizzle's message holds the query's parameters.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (!(error instanceof Error)) return typeof error === 'string' ? error : undefined;
  return { message: error.message, stack: error.stack, cause: describeError(error.cause) };
}

export const createLog = (level: string): Log =>
  pino({ level, serializers: { err: describeError } });
