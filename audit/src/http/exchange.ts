import { brotliDecompressSync, gunzipSync, inflateRawSync, inflateSync } from 'node:zlib';
import type { Dispatcher } from 'undici';
import { asFetchError, FetchError } from './fetch-error';

/** Names are in lower case, and repeated headers are joined with commas. */
export type ResponseHeaders = Record<string, string | undefined>;

export interface Answer {
  status: number;
  headers: ResponseHeaders;
  body: Buffer;
}

export interface Exchange {
  dispatcher: Dispatcher;
  method: string;
  headers: Record<string, string>;
  body: string | Uint8Array | undefined;
  timeoutMs: number;
  maxBytes: number;
  signal: AbortSignal | undefined;
  wantsBody: (status: number, headers: ResponseHeaders) => boolean;
}

/** Reading a short unwanted body is cheaper than opening a new connection. */
const drainBytes = 64 * 1024;

export function decompress(body: Buffer, encoding: string, maxOutputLength: number): Buffer {
  const limit = { maxOutputLength };
  try {
    if (encoding.endsWith('gzip')) return gunzipSync(body, limit);
    if (encoding === 'br') return brotliDecompressSync(body, limit);
    if (encoding === 'deflate') {
      // Servers disagree on whether "deflate" has zlib's header.
      return body.readUInt8(0) % 16 === 8 ? inflateSync(body, limit) : inflateRawSync(body, limit);
    }
  } catch (error) {
    throw new FetchError(error instanceof RangeError ? 'tooLarge' : 'unreadable', error);
  }
  if (encoding === 'zstd') throw new FetchError('unreadable');
  return body;
}

/** One request and its still compressed answer. Skips streams, which cost more than the request. */
export function exchange(url: URL, request: Exchange): Promise<Answer> {
  const { dispatcher, method, headers, body, signal } = request;
  return new Promise((resolve, reject) => {
    const answer: Answer = { status: 0, headers: {}, body: Buffer.alloc(0) };
    const chunks: Buffer[] = [];
    let size = 0;
    let wanted = true;
    let settled = false;
    let running: Dispatcher.DispatchController | undefined;

    function settle(error?: unknown) {
      if (settled) return;
      settled = true;
      clearTimeout(timer);
      signal?.removeEventListener('abort', onAbort);
      if (error) reject(error);
      else
        resolve({ ...answer, body: (chunks.length === 1 && chunks[0]) || Buffer.concat(chunks) });
      running?.abort(new Error('The rest of the answer is not needed.'));
    }
    const onAbort = () => settle(signal?.reason);
    const timer = setTimeout(
      () => settle(wanted ? new FetchError('timeout') : undefined),
      request.timeoutMs,
    );
    signal?.addEventListener('abort', onAbort);

    dispatcher.dispatch(
      // undici would otherwise close the connection after every HEAD.
      { origin: url.origin, path: url.pathname + url.search, method, headers, body, reset: false },
      {
        onRequestStart(controller) {
          running = controller;
          if (settled) controller.abort(new FetchError('timeout'));
        },
        onResponseStart(_controller, status, received) {
          if (status < 200) return;
          answer.status = status;
          for (const [name, value] of Object.entries(received)) {
            answer.headers[name] = Array.isArray(value) ? [...new Set(value)].join(', ') : value;
          }
          wanted = request.wantsBody(status, answer.headers);
        },
        onResponseData(_controller, chunk) {
          size += chunk.length;
          if (!wanted) {
            if (size > drainBytes) settle();
          } else if (size > request.maxBytes) settle(new FetchError('tooLarge'));
          else chunks.push(chunk);
        },
        onResponseEnd() {
          running = undefined;
          settle();
        },
        onResponseError(_controller, error) {
          running = undefined;
          settle(wanted ? asFetchError(error) : undefined);
        },
      },
    );
  });
}
