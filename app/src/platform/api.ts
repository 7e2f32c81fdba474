import type { ErrorBody } from '@local-seo/core/api/common';
import type { RequestOf, ResponseOf } from '@local-seo/core/api/endpoint';
import { AppError } from '@local-seo/core/errors';
import { queryOptions } from '@tanstack/react-query';
import { FetchError, ofetch, type FetchOptions } from 'ofetch';

import { saveFile } from './files';
import { currentMe, dropIdentity, scopeOf } from './identity';
import { probeServer } from './online';
import { serverAddress } from './server-address';
import { sessionToken } from './session-token';

interface Request {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: FetchOptions['body'];
  /** Asks as a member of another workspace than the current one; null for the user's first. */
  workspace?: string | null;
}

const TIMEOUT_MS = { json: 45_000, arrayBuffer: 180_000 };

let onLostWorkspace: (() => void) | undefined;

export const whenWorkspaceIsLost = (listener: () => void) => void (onLostWorkspace = listener);

function toAppError(error: unknown): unknown {
  if (!(error instanceof FetchError)) return error;
  const data: unknown = error.data;
  const refusal = (data as Partial<ErrorBody> | undefined)?.error;
  if (refusal?.code) return new AppError(refusal.code, refusal.message, refusal.fields);
  // No answer, or a proxy's.
  void probeServer();
  return new AppError(error.status === 413 ? 'too_large' : 'unavailable');
}

async function send<T extends keyof typeof TIMEOUT_MS>(key: string, request: Request, type: T) {
  const [method, template = ''] = key.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(request.params?.[name])),
  );
  const token = sessionToken();
  const me = currentMe();
  const { workspace = me?.workspace.id } = request;
  try {
    return await ofetch.raw<unknown, T>(`${serverAddress()}/api/v1${path}`, {
      method,
      query: request.query,
      body: request.body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(workspace && { 'X-Workspace': workspace }),
      },
      responseType: type,
      timeout: TIMEOUT_MS[type],
      retry: method === 'GET' ? 1 : 0,
      retryDelay: 300,
      retryStatusCodes: [500, 502, 503, 504],
      onResponseError({ response }) {
        if (type === 'arrayBuffer' && response.headers.get('Content-Type')?.includes('json')) {
          response._data = JSON.parse(new TextDecoder().decode(response._data as ArrayBuffer));
        }
      },
    });
  } catch (cause) {
    const error = toAppError(cause);
    // A refusal that was on its way during a sign-in says nothing of the new session.
    const sameSession = scopeOf(me) === scopeOf(currentMe()) && token === sessionToken();
    if (hasCode(error, 'unauthenticated') && sameSession) await dropIdentity();
    if (hasCode(error, 'not_a_member') && key !== 'GET /me') onLostWorkspace?.();
    throw error;
  }
}

export const hasCode = (error: unknown, code: AppError['code']) =>
  error instanceof AppError && error.code === code;

/** What to tell the user. Only our own errors are worded for them. */
export const messageOf = (error: unknown) =>
  (error instanceof AppError ? error : new AppError('internal')).message;

type Sent<E> = RequestOf<E> & Pick<Request, 'workspace'>;
type Args<E> = keyof RequestOf<E> extends never ? [request?: Sent<E>] : [request: Sent<E>];

/** A typed caller for one of core's APIs: `client<typeof locationsApi>()`. */
export function client<A>() {
  type Key = keyof A & string;

  const call = async <K extends Key>(key: K, ...[request]: Args<A[K]>) =>
    (await send(key, (request ?? {}) as Request, 'json'))._data as ResponseOf<A[K]>;

  return Object.assign(call, {
    /** Options for `useQuery`, keyed by `[key, request]`. */
    query: <K extends Key>(key: K, ...args: Args<A[K]>) =>
      queryOptions({ queryKey: [key, ...args] as unknown[], queryFn: () => call(key, ...args) }),

    /** Saves a file in a browser, and offers to share it on a phone. */
    async download<K extends Key>(key: K, ...[request]: Args<A[K]>) {
      const { headers, _data } = await send(key, (request ?? {}) as Request, 'arrayBuffer');
      await saveFile({
        name: fileNameOf(headers.get('Content-Disposition') ?? ''),
        type: headers.get('Content-Type')?.split(';')[0] ?? 'application/octet-stream',
        bytes: new Uint8Array(_data as ArrayBuffer),
      });
    },
  });
}

function fileNameOf(disposition: string) {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const name = encoded ? decodeURIComponent(encoded) : /filename="?([^";]+)/.exec(disposition)?.[1];
  return name?.replace(/[/\\]/g, '-') ?? 'download';
}
