import type { Api, Endpoint, EndpointKey, InputOf, ResponseOf } from '@local-seo/core/api/endpoint';
import type { Context, Hono } from 'hono';

import type { Deps } from '../deps';
import type { Actor } from './actor';
import type { Event, Job, JobOptions, JobRun } from './jobs';
import type { QueueEntry } from './queue';

export interface Download {
  name: string;
  content: string | Uint8Array<ArrayBuffer> | ReadableStream | AsyncIterable<string | Uint8Array>;
}

type Call<E> = InputOf<E> & {
  deps: Deps;
  actor: E extends { access: 'public' } ? Actor | null : Actor;
  /** For cookies and headers. */
  http: Context;
};

type Reply<E> = E extends { file: string } ? Download : ResponseOf<E>;

export interface Route {
  key: EndpointKey;
  endpoint: Endpoint;
  handle: (call: object) => unknown;
}

/** Pairs every endpoint of an API with its handler; a missing one is a type error. */
export function implement<A extends Api>(
  api: A,
  handlers: { [Key in keyof A]: (call: Call<A[Key]>) => Reply<A[Key]> | Promise<Reply<A[Key]>> },
): Route[] {
  return (Object.keys(api) as EndpointKey[]).map((key) => ({
    key,
    endpoint: api[key]!,
    handle: handlers[key] as Route['handle'],
  }));
}

type Run<Data> = (deps: Deps, data: Data, run: JobRun) => Promise<unknown>;

export interface JobHandler extends QueueEntry {
  run: Run<object>;
}

export const onJob = <Data extends object>(job: Job<Data>, run: Run<Data>): JobHandler => ({
  job,
  run: run as Run<object>,
});

/** Runs as a job of its own, called `name`, whenever the event is published. */
export const onEvent = <Data extends object>(
  { event }: Event<Data>,
  name: string,
  run: Run<Data>,
  options: JobOptions<Data> = {},
): JobHandler => ({ ...onJob({ name, ...options }, run), event });

/** A sweep. It should find its work by `clock.now()`, so that a missed run costs nothing. */
export const onSchedule = (
  cron: string,
  name: string,
  run: (deps: Deps) => Promise<unknown>,
): JobHandler => ({ job: { name, key: () => name, retries: 2 }, run, cron });

export interface Feature {
  routes?: Route[];
  jobs?: JobHandler[];
  /** Adds what lies outside the API: callbacks, webhooks and pages. */
  mount?: (app: Hono, deps: Deps) => void;
}
