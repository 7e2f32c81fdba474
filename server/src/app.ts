import { AppError } from '@local-seo/core/errors';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { requestId } from 'hono/request-id';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';

import type { Deps } from './deps';
import { features } from './features/all';
import { authenticate } from './features/auth/authenticate';
import { createApi } from './platform/http/api';
import { createAppLinks } from './platform/http/app-links';
import { answerErrors } from './platform/http/errors';
import { createHealth } from './platform/http/health';
import { createWebApp } from './platform/http/web-app';

const headers = secureHeaders({
  xFrameOptions: 'DENY',
  // Browsers send `Origin: null` with a form post under the default, `no-referrer`.
  referrerPolicy: 'same-origin',
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

export function createApp(deps: Deps) {
  const app = new Hono();
  app.use(requestId(), headers, compress(), async (http, next) => {
    const started = performance.now();
    await next();
    // The route's pattern, since paths and queries can hold tickets and passwords.
    const route = `${http.req.method} ${routePath(http)}`;
    const [{ status }, ms] = [http.res, performance.now() - started];
    deps.monitoring.observeRequest(route, status, ms);
    deps.log.info({ requestId: http.get('requestId'), route, status, ms: Math.round(ms) });
  });
  app.onError(answerErrors(deps.log));
  app.notFound(() => {
    throw new AppError('not_found', 'There is nothing at this address.');
  });

  app.route('/', createHealth(deps.db));
  app.route('/', createAppLinks(deps.config));
  const routes = features.flatMap((feature) => feature.routes ?? []);
  app.route('/', createApi(deps, routes, authenticate));
  for (const feature of features) feature.mount?.(app, deps);
  return app.route('/', createWebApp(deps.publicUrl));
}
