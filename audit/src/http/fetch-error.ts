const wording = {
  invalidUrl: 'The address is not an http or https address.',
  privateAddress: 'The address is not on the public internet.',
  unknownHost: 'No server has that name.',
  certificate: 'The site’s security certificate is not valid.',
  connection: 'The server could not be reached, or closed the connection.',
  timeout: 'The server took too long to answer.',
  tooLarge: 'The answer is too large.',
  unreadable: 'The answer’s compression is damaged or unknown.',
  redirects: 'The address redirects too many times.',
  unsafeRedirect: 'The request was redirected to another site, so it was not sent again.',
};

export type FetchFailure = keyof typeof wording;

/** No usable answer arrived. The message is fit to show to a user. */
export class FetchError extends Error {
  readonly reason: FetchFailure;

  constructor(reason: FetchFailure, cause?: unknown) {
    super(wording[reason], { cause });
    this.reason = reason;
  }
}

export function asFetchError(error: Error): FetchError {
  if (error instanceof FetchError) return error;
  const code = 'code' in error ? String(error.code) : '';
  if (code === 'ENOTFOUND') return new FetchError('unknownHost', error);
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) return new FetchError('certificate', error);
  return new FetchError(/TIME_?D?OUT/.test(code) ? 'timeout' : 'connection', error);
}
