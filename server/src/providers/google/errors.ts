import type { GoogleProblem } from '@local-seo/core/google-problems';
import { z } from 'zod';

export class GoogleError extends Error {
  readonly problem: GoogleProblem;
  /** Google's HTTP status, when it answered. */
  readonly status: number | undefined;

  constructor(problem: GoogleProblem, message: string, status?: number) {
    super(message);
    this.problem = problem;
    this.status = status;
  }
}

const errorSchema = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z
      .array(
        z.object({
          reason: z.string().optional(),
          metadata: z.object({ quota_limit_value: z.string().optional() }).optional(),
        }),
      )
      .default([]),
  }),
});

export function errorFromReply(status: number, body: unknown) {
  const error = errorSchema.safeParse(body).data?.error;
  const details = error?.details ?? [];
  const has = (reason: string) => details.some((detail) => detail.reason === reason);

  function problem(): GoogleProblem {
    if (details.some((detail) => detail.metadata?.quota_limit_value === '0')) return 'quotaZero';
    if (has('SERVICE_DISABLED')) return 'apiDisabled';
    if (status === 401 || has('ACCESS_TOKEN_SCOPE_INSUFFICIENT')) return 'reconnect';
    // A refusal that is not in Google's own format came from something in between.
    return error && [400, 403, 404].includes(status) ? 'noAccess' : 'delayed';
  }
  return new GoogleError(problem(), error?.message || `Google answered ${status}.`, status);
}
