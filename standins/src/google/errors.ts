import { HTTPException } from 'hono/http-exception';

const statuses = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  503: 'UNAVAILABLE',
};

function googleError(code: keyof typeof statuses, message: string, detail?: object) {
  const error = { code, message, status: statuses[code], details: detail && [detail] };
  return new HTTPException(code, { res: Response.json({ error }, { status: code }) });
}

const errorInfo = (reason: string, metadata: Record<string, string>) => ({
  '@type': 'type.googleapis.com/google.rpc.ErrorInfo',
  reason,
  domain: 'googleapis.com',
  metadata,
});

export const overQuota = (service: string, limit: number) =>
  googleError(
    429,
    `Quota exceeded for limit 'Requests per minute' of service '${service}'.`,
    errorInfo('RATE_LIMIT_EXCEEDED', { service, quota_limit_value: String(limit) }),
  );

export const invalidArgument = (field: string, description: string) =>
  googleError(400, 'Request contains an invalid argument.', {
    '@type': 'type.googleapis.com/google.rpc.BadRequest',
    fieldViolations: [{ field, description }],
  });

/** Google's refusals, each given the service's host name. */
export const errors = {
  rateLimit: (service: string) => overQuota(service, 300),
  quotaZero: (service: string) => overQuota(service, 0),
  serviceDisabled: (service: string) =>
    googleError(
      403,
      `${service} has not been used in this project before or it is disabled.`,
      errorInfo('SERVICE_DISABLED', { service }),
    ),
  scope: (service: string) =>
    googleError(
      403,
      'Request had insufficient authentication scopes.',
      errorInfo('ACCESS_TOKEN_SCOPE_INSUFFICIENT', { service }),
    ),
  invalid: () => invalidArgument('name', 'Invalid value'),
  unauthenticated: () => googleError(401, 'Request had invalid authentication credentials.'),
  forbidden: () => googleError(403, 'The caller does not have permission'),
  notFound: () => googleError(404, 'Requested entity was not found.'),
  serverError: () => googleError(500, 'Internal error encountered.'),
  unavailable: () => googleError(503, 'The service is currently unavailable.'),
};
