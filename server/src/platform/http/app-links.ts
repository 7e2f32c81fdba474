import { Hono } from 'hono';

import type { Config } from '../config';

/** Tells iOS and Android that the operator's phone app may open this server's invitations. */
export function createAppLinks({ APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 }: Config) {
  const details =
    APP_ID && APPLE_TEAM_ID
      ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/invite/*' }] }]
      : [];
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_SHA256,
  };
  const statements =
    APP_ID && ANDROID_CERT_SHA256.length > 0
      ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
      : [];

  return new Hono()
    .get('/.well-known/apple-app-site-association', (http) => http.json({ applinks: { details } }))
    .get('/.well-known/assetlinks.json', (http) => http.json(statements));
}
