import { boundedFetch, textOf, type Fetched } from '@local-seo/audit/http/bounded-fetch';
import { FetchError } from '@local-seo/audit/http/fetch-error';
import { tidyValue } from '@local-seo/core/fixes';
import type { Dispatcher } from 'undici';
import { z } from 'zod';

import { CmsError } from './cms';

interface CmsRequest {
  /** Who is being called, as the subject of a sentence. */
  name: string;
  dispatcher: Dispatcher;
  url: string;
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

const MAX_QUOTED = 300;
const LONGEST_PAUSE_SECONDS = 3600;

const explanationSchema = z.union([
  z.object({ message: z.string() }).transform((reply) => reply.message),
  z.object({ errors: z.string() }).transform((reply) => reply.errors),
  z.object({ error: z.string() }).transform((reply) => reply.error),
]);

function jsonOf(answer: Fetched): unknown {
  try {
    return JSON.parse(textOf(answer));
  } catch {
    return undefined;
  }
}

/** A CMS's own words, cut to a length that a screen can hold. */
export const quoted = (text: string) => tidyValue(text).slice(0, MAX_QUOTED);

function refusal(name: string, answer: Fetched): CmsError {
  const { status, headers } = answer;
  if (status < 400) {
    const target = URL.parse(headers.location ?? '', answer.url);
    return new CmsError(
      `${name} redirects to ${target ? target.origin + target.pathname : 'another address'}. ` +
        'Credentials never follow a redirect, so connect with the final address.',
      { status },
    );
  }
  const explanation = explanationSchema.safeParse(jsonOf(answer)).data;
  const mayPass = status === 429 || status === 408 || status >= 500;
  return new CmsError(
    `${name} answered ${status}${explanation ? `: ${quoted(explanation)}` : '.'}`,
    {
      status,
      mayHaveActed: status >= 500,
      retryAfterMs: mayPass
        ? Math.min(Number(headers['retry-after']) || 0, LONGEST_PAUSE_SECONDS) * 1000
        : undefined,
    },
  );
}

/** Every call to a CMS. None follows a redirect, so no credential can be led elsewhere. */
export async function cmsRequest<S extends z.ZodType>(
  { name, url, headers, ...request }: CmsRequest,
  schema: S,
): Promise<z.output<S>> {
  const answer = await boundedFetch(url, {
    ...request,
    redirect: 'manual',
    headers: { accept: 'application/json', 'content-type': 'application/json', ...headers },
  }).catch((error: unknown) => {
    if (!(error instanceof FetchError)) throw error;
    const mayPass = error.reason === 'timeout' || error.reason === 'connection';
    throw new CmsError(`${name} gave no answer. ${error.message}`, {
      mayHaveActed: true,
      retryAfterMs: mayPass ? 0 : undefined,
    });
  });
  if (answer.status >= 300) throw refusal(name, answer);

  const reply = schema.safeParse(jsonOf(answer));
  if (!reply.success) {
    throw new CmsError(
      `${name} answered, but not as its API does. Check the address, and that no firewall is in the way.`,
      { mayHaveActed: true },
    );
  }
  return reply.data;
}

/** For `catch`: puts a refusal with one of these statuses into words that say what to do. */
export const explain = (wording: Record<number, string>) => (error: unknown) => {
  const message = error instanceof CmsError && wording[error.details.status ?? 0];
  throw message ? new CmsError(message, error.details) : error;
};
