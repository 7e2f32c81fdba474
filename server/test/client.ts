import { createHash, randomBytes } from 'node:crypto';

import { features } from '../src/features/all';

const endpoints = new Map(
  features.flatMap(({ routes = [] }) => routes.map((route) => [route.key, route.endpoint])),
);

interface Input {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Calls the API as one caller: `api('PATCH /groups/{groupId}', { params, body })`. */
export function apiClient(url: string, identity: Record<string, string> = {}) {
  function send(key: string, { params = {}, query = {}, body, headers }: Input = {}) {
    const [method, path] = key.split(' ');
    const target = new URL(
      `/api/v1${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]))}`,
      url,
    );
    for (const [name, value] of Object.entries(query)) {
      for (const item of [value ?? []].flat())
        target.searchParams.append(name, String(item as string));
    }
    return fetch(target, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...identity,
        ...headers,
      },
      ...(body !== undefined && { body: JSON.stringify(body) }),
    });
  }

  /** The reply, checked against its schema. An error rejects with `status`, `code` and `fields`. */
  async function api(key: string, input?: Input) {
    const response = await send(key, input);
    if (!response.ok) {
      const { error } = await response.json();
      throw Object.assign(new Error(error.message), error, { status: response.status });
    }
    const endpoint = endpoints.get(key as never)!;
    if (!endpoint.response)
      return endpoint.file ? Buffer.from(await response.arrayBuffer()) : undefined;
    const reply = await response.json();
    endpoint.response.parse(reply);
    return reply;
  }

  return Object.assign(api, {
    /** The bare response. */
    send,
    headers: identity,
    inWorkspace: (id: string) => apiClient(url, { ...identity, 'x-workspace': id }),
  });
}

export type Api = ReturnType<typeof apiClient>;

/** Takes a flow from the app to the provider and back. `walk` is the user at the provider's pages. */
export async function runAuthFlow(
  api: Api,
  request: object,
  walk: (url: string) => Promise<string | Request>,
) {
  const verifier = randomBytes(32).toString('base64url');
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  const body = { provider: 'google', intent: 'signIn', platform: 'ios', challenge, ...request };
  const { url } = await api('POST /auth/start', { body });
  const callback = await fetch(await walk(url), { redirect: 'manual' });
  const back = new URL(callback.headers.get('location')!);
  return {
    back,
    finish: { ticket: back.searchParams.get('ticket'), verifier, deviceName: 'Test device' },
  };
}
