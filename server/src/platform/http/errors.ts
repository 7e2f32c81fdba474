import type { ErrorBody } from '@local-seo/core/api/common';
import { AppError, type ErrorCode } from '@local-seo/core/errors';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import pg from 'pg';
import type { z } from 'zod';

import type { Log } from '../log';

/** Constraints are the last word in a race, so their refusals are ordinary answers. */
const bySqlState: [prefix: string, code: ErrorCode, message?: string][] = [
  ['23505', 'conflict'],
  ['40', 'conflict'],
  ['23503', 'not_found'],
  ['22021', 'invalid_input', 'The text contains a character that cannot be stored.'],
  ['22P05', 'invalid_input', 'The text contains a character that cannot be stored.'],
  ['08', 'unavailable'],
  ['53', 'unavailable'],
  ['57', 'unavailable'],
];

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof HTTPException) {
    if (error.status === 413) return new AppError('too_large');
    if (error.status === 403) return new AppError('forbidden', 'That came from another site.');
    return new AppError('invalid_input', error.message);
  }
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (cause instanceof pg.DatabaseError) {
    const [, code = 'internal', message] =
      bySqlState.find(([prefix]) => cause.code?.startsWith(prefix)) ?? [];
    return new AppError(code, message);
  }
  // A query that failed without a word from the database never reached it.
  const isOutage =
    error instanceof DrizzleQueryError || (cause instanceof Error && 'syscall' in cause);
  return new AppError(isOutage ? 'unavailable' : 'internal');
}

export function invalidInput({ issues }: z.ZodError) {
  const shown = issues.slice(0, 20).map(({ path, message }) => [path.join('.'), message] as const);
  const [path, message] = shown[0]!;
  const summary = path ? `${path}: ${message}` : message;
  return new AppError('invalid_input', summary, Object.fromEntries(shown));
}

export const answerErrors =
  (log: Log): ErrorHandler =>
  (err, http) => {
    const { code, message, fields, status } = toAppError(err);
    if (status >= 500) log.error({ err, requestId: http.get('requestId') }, 'request failed');
    return http.json<ErrorBody>({ error: { code, message, fields } }, status);
  };
