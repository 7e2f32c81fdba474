import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { errorSchema } from '@local-seo/core/api/common';
import type { Endpoint } from '@local-seo/core/api/endpoint';
import { AppError } from '@local-seo/core/errors';
import { hasRole } from '@local-seo/core/roles';
import contentDisposition from 'content-disposition';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import type { Deps } from '../../deps';
import type { Actor } from '../actor';
import type { Download, Route } from '../feature';
import { invalidInput } from './errors';
import { rateLimit } from './rate-limit';

const API_PREFIX = '/api/v1';
const MAX_BODY_BYTES = 1024 * 1024;
const CALLS_PER_MINUTE = { read: 3000, write: 600 };

export type Authenticate = (deps: Deps, http: Context) => Promise<Actor | null>;

type ApiEnv = { Variables: { actor: Actor | null } };

function authorize({ access, wholeWorkspace }: Endpoint, isRead: boolean, actor: Actor | null) {
  if (access === 'public') return;
  if (!actor) throw new AppError('unauthenticated');
  if (!actor.sessionId && !(isRead && access === 'viewer')) {
    throw new AppError('forbidden', 'API tokens can only read figures.');
  }
  if (access !== 'self' && !hasRole(actor.role, access)) throw new AppError('forbidden');
  if (wholeWorkspace && actor.limits) {
    throw new AppError('forbidden', 'This needs access to all locations.');
  }
}

function describe({ key, endpoint }: Route): RouteConfig {
  const [method, path] = key.split(' ') as [string, string];
  const { summary, access, wholeWorkspace, params, query, body, response, file } = endpoint;
  const json = <Schema>(schema: Schema) => ({ 'application/json': { schema } });
  const content = file ? { [file]: { schema: {} } } : response && json(response);
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path: API_PREFIX + path,
    summary,
    tags: [path.split('/')[1]!],
    security: access === 'public' ? [] : [{ bearer: [] }, { cookie: [] }],
    'x-access': access,
    'x-whole-workspace': wholeWorkspace,
    request: { params, query, body: body && { required: true, content: json(body) } },
    responses: {
      [content ? 200 : 204]: { description: summary, content },
      default: { description: 'A coded error', content: json(errorSchema) },
    },
  };
}

/** A field's length limit can cut an emoji in half, and the database refuses that in JSON. */
function mendText(input: unknown): unknown {
  if (typeof input === 'string') return input.replace(/\p{Surrogate}/gu, '\uFFFD');
  if (Array.isArray(input)) return input.map(mendText);
  if (typeof input !== 'object' || input?.constructor !== Object) return input;
  return Object.fromEntries(Object.entries(input).map(([key, value]) => [key, mendText(value)]));
}

const COMPRESS_FROM_BYTES = 1024;

/** The general `compress()` streams at a level that costs more than most answers take to make. */
function replyJson(http: Context, value: unknown) {
  let bytes = Buffer.from(JSON.stringify(value));
  if (
    bytes.length >= COMPRESS_FROM_BYTES &&
    /\bgzip\b/.test(http.req.header('accept-encoding') ?? '')
  ) {
    bytes = gzipSync(bytes, { level: 1 });
    http.header('Content-Encoding', 'gzip');
  }
  return http.body(bytes, 200, {
    'Content-Type': 'application/json',
    'Content-Length': String(bytes.length),
  });
}

function reply(http: Context, { response, file }: Endpoint, result: unknown) {
  http.header('Cache-Control', 'no-store');
  if (response) return replyJson(http, result);
  if (!file) return http.body(null, 204);
  const { name, content } = result as Download;
  const headers = { 'Content-Type': file, 'Content-Disposition': contentDisposition(name) };
  const isPieces = typeof content === 'object' && Symbol.asyncIterator in content;
  if (!isPieces) return http.body(content, 200, headers);
  const bytes = Readable.toWeb(Readable.from(content, { objectMode: false }));
  return http.body(bytes as ReadableStream, 200, headers);
}

/** Serves routes in a fixed order: who is calling, may they, how often, and then the input. */
export function createApi(deps: Deps, routes: Route[], authenticate: Authenticate) {
  const api = new OpenAPIHono<ApiEnv>({
    defaultHook(result) {
      if (!result.success) throw invalidInput(result.error);
    },
  });

  for (const route of routes) {
    const { key, endpoint, handle } = route;
    const isRead = key.startsWith('GET');
    const perMinute = endpoint.perMinute ?? CALLS_PER_MINUTE[isRead ? 'read' : 'write'];
    const limit = rateLimit(deps, key, perMinute);
    const admit: MiddlewareHandler<ApiEnv> = async (http, next) => {
      const actor = await authenticate(deps, http);
      authorize(endpoint, isRead, actor);
      await limit(http, actor?.userId);
      http.set('actor', actor);
      await next();
    };
    const middleware = [admit, bodyLimit({ maxSize: endpoint.maxBodyBytes ?? MAX_BODY_BYTES })];

    api.openapi({ ...describe(route), middleware }, async (http) => {
      const [params, query, body] = ['param', 'query', 'json'].map((part) =>
        mendText(http.req.valid(part as never)),
      );
      const result = await handle({ deps, http, actor: http.get('actor'), params, query, body });
      return reply(http, endpoint, result) as never;
    });
  }

  const { openAPIRegistry: registry } = api;
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'cookie', {
    type: 'apiKey',
    in: 'cookie',
    name: 'session',
  });
  let document: object | undefined;
  api.get('/api/openapi.json', (http) => {
    const info = { title: 'Local SEO Dashboard', version: '1' };
    document ??= api.getOpenAPI31Document({ openapi: '3.1.0', info });
    return http.json(document);
  });
  return api;
}
