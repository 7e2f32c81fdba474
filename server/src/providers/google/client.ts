import { AppError } from '@local-seo/core/errors';
import type { z } from 'zod';

import type { Pacer } from '../../platform/pacer';
import { allowedCalls, isWrite, type CallName } from './calls';
import { errorFromReply, GoogleError } from './errors';

/** One connection's standing with Google. */
export interface GoogleAccess {
  /** Pass a token that Google has refused to get a new one. */
  accessToken: (refused?: string) => Promise<string>;
  mayReply: () => Promise<boolean>;
  /** Google no longer accepts this connection. */
  onRevoked: () => Promise<void>;
}

interface CallInput {
  /** The resource, such as `accounts/1/locations/2`. */
  name?: string;
  query?: Record<string, string | number | readonly string[] | undefined>;
  body?: unknown;
}

export interface ClientOptions {
  baseUrl: string | undefined;
  quotaPerMinute: number;
  timeoutMs: number;
}

/** Keeps uneven network delays from bunching requests past the quota. */
const QUOTA_MARGIN = 1.04;
const PAUSE_SLOTS = 10;

function urlOf(call: CallName, { name = '', query = {} }: CallInput, baseUrl?: string) {
  const [api, , path] = allowedCalls[call];
  if (!/^[\w/=~-]*$/.test(name)) throw new GoogleError('noAccess', 'Unexpected resource name.');
  const url = new URL(path.replace('*', name), baseUrl ?? `https://${api}.googleapis.com`);
  for (const [key, value] of Object.entries(query)) {
    for (const item of [value ?? []].flat()) url.searchParams.append(key, String(item));
  }
  return url;
}

/** Makes allowed calls within the quota. Every failure is a `GoogleError`. */
export function createClient(options: ClientOptions, pacer: Pacer, access: GoogleAccess) {
  const slotMs = (60_000 / options.quotaPerMinute) * QUOTA_MARGIN;

  async function send(call: CallName, input: CallInput, token: string) {
    const [api, method] = allowedCalls[call];
    const url = urlOf(call, input, options.baseUrl);
    await pacer.take(api, slotMs);
    // Asked last, so that consent withdrawn during the wait still counts.
    if (isWrite(call) && !(await access.mayReply())) throw new AppError('reply_consent_required');
    let response: Response;
    try {
      response = await fetch(url, {
        method,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        ...(input.body !== undefined && { body: JSON.stringify(input.body) }),
        // With `error`, Node can lose the deadline while it reads the body.
        redirect: 'manual',
        signal: AbortSignal.timeout(options.timeoutMs),
      });
    } catch {
      throw new GoogleError('delayed', 'Google did not answer.');
    }
    if (response.status === 429) await pacer.pause(api, PAUSE_SLOTS * slotMs);
    const body: unknown = await response.json().catch(() => undefined);
    return { status: response.status, ok: response.ok, body };
  }

  return async <Reply>(call: CallName, input: CallInput, schema: z.ZodType<Reply>) => {
    const token = await access.accessToken();
    let reply = await send(call, input, token);
    if (reply.status === 401) reply = await send(call, input, await access.accessToken(token));
    if (!reply.ok) {
      const error = errorFromReply(reply.status, reply.body);
      if (error.problem === 'reconnect') await access.onRevoked();
      throw error;
    }
    const parsed = schema.safeParse(reply.body);
    if (!parsed.success)
      throw new GoogleError('delayed', `Google's answer to ${call} made no sense.`);
    return parsed.data;
  };
}

export type GoogleClient = ReturnType<typeof createClient>;

/** Each page of a list in turn. */
export async function* pages<Page extends { nextPageToken?: string }>(
  fetchPage: (pageToken?: string) => Promise<Page>,
) {
  const seen = new Set<string>();
  let token: string | undefined;
  do {
    const page = await fetchPage(token);
    yield page;
    token = page.nextPageToken;
    if (token && seen.has(token)) throw new GoogleError('delayed', "Google's pages repeat.");
    if (token) seen.add(token);
  } while (token);
}
