import { existsSync } from 'node:fs';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { assetPath } from '../assets';

/** The exported app. Every path without a file extension is one of its screens. */
export function createWebApp(publicUrl: string) {
  const root = assetPath('app/dist');
  // The API works from source without an exported app.
  if (!existsSync(root)) return new Hono();
  const index = serveStatic({ root, path: 'index.html', precompressed: true });
  const home = new URL(publicUrl);

  return new Hono()
    .get('*', async (http, next) => {
      // Sign-in returns to the public address, and its verifier must be stored under that name.
      const { hostname, pathname, search } = new URL(http.req.url);
      if (hostname === 'localhost' && home.hostname === '127.0.0.1') {
        return http.redirect(publicUrl + pathname + search);
      }
      const isHashed = pathname.startsWith('/_expo/static/');
      await next();
      const keep = isHashed && http.res.ok;
      http.header('Cache-Control', keep ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (http, next) => (/^\/api\/|\.\w+$/.test(http.req.path) ? next() : index(http, next)));
}
