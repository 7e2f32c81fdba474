/** Every error that a user can meet: its HTTP status and its usual wording. */
const errors = {
  invalid_input: [400, 'Something in the request is not valid.'],
  sign_in_failed: [400, 'Sign-in did not finish. Please try again.'],
  unauthenticated: [401, 'Please sign in.'],
  payment_required: [402, 'This needs a paid order.'],
  forbidden: [403, 'Your role does not allow this.'],
  not_a_member: [403, 'You are no longer a member of this workspace.'],
  reply_consent_required: [403, 'Allow replies before sending one.'],
  not_found: [404, 'That no longer exists, or you do not have access to it.'],
  conflict: [409, 'That has changed in the meantime. Reload and try again.'],
  reconnect_required: [409, 'Google needs you to reconnect this account.'],
  reply_would_overwrite: [409, 'This review already has a reply that you have not seen.'],
  crawl_in_progress: [409, 'An audit of this site is already running.'],
  live_value_changed: [409, 'The live page has changed since the audit.'],
  handover_required: [409, 'Hand over your shared workspace first, or delete it too.'],
  too_large: [413, 'That is too large.'],
  site_unreachable: [422, 'Site unreachable.'],
  not_set_up: [422, 'The operator of this server has not set that up.'],
  provider_failed: [424, 'The other service did not answer properly. Please try again.'],
  rate_limited: [429, 'Too many requests. Please wait a moment.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'The server cannot be reached right now.'],
} as const;

export type ErrorCode = keyof typeof errors;

export const errorCodes = Object.keys(errors) as ErrorCode[];

/** Messages for single inputs, keyed by the input's dotted path. */
export type FieldErrors = Record<string, string>;

export class AppError extends Error {
  readonly code: ErrorCode;
  readonly fields: FieldErrors | undefined;

  /** Users see `message`, so give one only to name the cause more exactly. */
  constructor(code: ErrorCode, message: string = errors[code][1], fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.fields = fields;
  }

  get status() {
    return errors[this.code][0];
  }
}

/** Unwraps a lookup. Rows hidden by row-level security look exactly like missing ones. */
export function found<T>(value: T | null | undefined, what: string): T {
  if (value === undefined || value === null) {
    throw new AppError('not_found', `That ${what} no longer exists, or you cannot access it.`);
  }
  return value;
}
