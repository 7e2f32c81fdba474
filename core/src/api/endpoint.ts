import type { z } from 'zod';

import type { Role } from '../roles';

export interface Endpoint {
  summary: string;
  /**
   * The least role that may call it. `self` is for a person's own account: any signed-in member,
   * but never an API token.
   */
  access: 'public' | 'self' | Role;
  /** Refused to members who are limited to some groups. */
  wholeWorkspace?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Raises the usual limit on the size of the body. */
  maxBodyBytes?: number;
  /** Lowers the usual limit on calls a minute, for work that is costly or reaches other servers. */
  perMinute?: number;
  /** The JSON reply. With neither this nor `file`, the reply is 204. */
  response?: z.ZodType;
  /** The media type of a download. */
  file?: string;
}

/** A method and a path under `/api/v1`, such as `GET /groups/{groupId}`. */
export type EndpointKey = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type Api = Record<EndpointKey, Endpoint>;

/**
 * Declares a feature's endpoints once. The server validates and documents requests with the
 * schemas; the app imports only their types.
 */
export const defineApi = <const A extends Api>(api: A) => api;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives. */
export type InputOf<E> = { [P in Part & keyof E]: z.output<E[P]> };

export type ResponseOf<E> = E extends { response: infer R } ? z.output<R> : void;
