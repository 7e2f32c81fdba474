import { decodeBuffer } from 'encoding-sniffer';
import type { Dispatcher } from 'undici';
import { type Answer, decompress, exchange, type ResponseHeaders } from './exchange';
import { FetchError } from './fetch-error';

export const defaultUserAgent = 'LocalSeoBot/1.0 (website audit for the site owner)';

const fetchLimits = { timeoutMs: 20_000, maxBytes: 5 * 1024 * 1024, maxRedirects: 10 };

export interface FetchOptions {
  dispatcher: Dispatcher;
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** For the whole call, redirects and body included. */
  timeoutMs?: number;
  /** After decompression. */
  maxBytes?: number;
  /** With `manual`, a redirect is returned like any other answer. */
  redirect?: 'follow' | 'manual';
  /** Says whether to follow a redirect to this address. If not, the redirect is returned. */
  follows?: (url: string) => boolean;
  signal?: AbortSignal;
  /** Says from the headers whether to download the body. If not, it comes back empty. */
  wantsBody?: (status: number, headers: ResponseHeaders) => boolean;
}

export interface Fetched extends Answer {
  /** The address that answered, after any redirects. */
  url: string;
  /** The addresses that redirected, in order. */
  redirects: string[];
}

/** Any other header could hold a credential, so only these follow a redirect to another origin. */
const harmlessHeader = /^(user-agent|accept(-encoding|-language)?|cache-control|pragma)$/;

function httpUrl(address: string, base?: string): URL {
  const url = URL.parse(address, base);
  if (!url || !/^https?:$/.test(url.protocol)) throw new FetchError('invalidUrl');
  url.hash = '';
  return url;
}

const isRedirect = (status: number, { location }: ResponseHeaders) =>
  location !== undefined && [301, 302, 303, 307, 308].includes(status);

/** Where an answer redirects to, if it does. */
export function redirectTarget({ status, headers }: Answer, from: string): URL | null {
  if (!isRedirect(status, headers)) return null;
  // Headers arrive as bytes, and browsers read this one as UTF-8.
  return httpUrl(Buffer.from(headers.location ?? '', 'latin1').toString(), from);
}

/**
 * Returns the answer whatever its status. Throws `FetchError` when there is none within the
 * limits, and the signal's reason when cancelled.
 */
export async function boundedFetch(address: string, options: FetchOptions): Promise<Fetched> {
  const { dispatcher, signal, maxBytes = fetchLimits.maxBytes, wantsBody = () => true } = options;
  const deadline = performance.now() + (options.timeoutMs ?? fetchLimits.timeoutMs);
  const redirects: string[] = [];
  let url = httpUrl(address);
  let method = options.method?.toUpperCase() ?? 'GET';
  let { body } = options;
  let headers: Record<string, string> = {
    'user-agent': defaultUserAgent,
    accept: '*/*',
    'accept-encoding': 'gzip, deflate, br',
  };
  for (const [name, value] of Object.entries(options.headers ?? {})) {
    headers[name.toLowerCase()] = value;
  }
  const keepHeaders = (keep: (name: string) => boolean) => {
    headers = Object.fromEntries(Object.entries(headers).filter(([name]) => keep(name)));
  };

  for (;;) {
    signal?.throwIfAborted();
    const answer = await exchange(url, {
      dispatcher,
      method,
      headers,
      body,
      maxBytes,
      signal,
      timeoutMs: Math.max(1, Math.round(deadline - performance.now())),
      wantsBody: (status, received) => !isRedirect(status, received) && wantsBody(status, received),
    });
    const target = options.redirect === 'manual' ? null : redirectTarget(answer, url.href);
    if (!target || options.follows?.(target.href) === false) {
      const encodings = answer.body.length > 0 ? answer.headers['content-encoding'] : undefined;
      for (const encoding of encodings?.toLowerCase().split(',', 3).reverse() ?? []) {
        answer.body = decompress(answer.body, encoding.trim(), maxBytes);
      }
      return { ...answer, url: url.href, redirects };
    }

    if (redirects.push(url.href) > fetchLimits.maxRedirects) throw new FetchError('redirects');
    if (answer.status === 303 ? method !== 'HEAD' : answer.status < 303 && method === 'POST') {
      method = 'GET';
      body = undefined;
      keepHeaders((name) => !name.startsWith('content-'));
    }
    if (target.origin !== url.origin) {
      if (body !== undefined) throw new FetchError('unsafeRedirect');
      keepHeaders((name) => harmlessHeader.test(name));
    }
    url = target;
  }
}

type Body = Pick<Answer, 'headers' | 'body'>;

const byteOrderMark = 3;

export function encodingOptions({ headers, body }: Body) {
  const type = headers['content-type'] ?? '';
  // The search for a <meta charset> is slow, so it covers only the head, and only if it can matter.
  const head = () => Math.max(1024, body.subarray(0, 65_536).indexOf('</head>') + 1 || 65_536);
  return {
    maxBytes: /json|charset="?utf-8/i.test(type) ? byteOrderMark : head(),
    transportLayerEncodingLabel: /charset=["']?([^\s"';,]+)/i.exec(type)?.[1],
    defaultEncoding: 'utf-8',
  };
}

/** Decodes a body as a browser would: by its byte-order mark, its header, then its markup. */
export const textOf = (answer: Body) => decodeBuffer(answer.body, encodingOptions(answer));
