import { expect, test } from 'vitest';

import { readConfig } from '../config';
import { createAppLinks } from './app-links';

const fingerprint = Array(32).fill('ab').join(':');

async function filesFor(env) {
  const app = createAppLinks(readConfig(env));
  const read = async (name) => (await app.request(`/.well-known/${name}`)).json();
  return { ios: await read('apple-app-site-association'), android: await read('assetlinks.json') };
}

test('names the operator’s app to both systems', async () => {
  const env = {
    APP_ID: 'com.example.seo',
    APPLE_TEAM_ID: 'TEAM',
    ANDROID_CERT_SHA256: fingerprint,
  };
  const { ios, android } = await filesFor(env);
  expect(ios.applinks.details).toEqual([
    { appIDs: ['TEAM.com.example.seo'], components: [{ '/': '/invite/*' }] },
  ]);
  expect(android[0].target).toMatchObject({
    package_name: 'com.example.seo',
    sha256_cert_fingerprints: [fingerprint.toUpperCase()],
  });
});

test('names no app until one is set', async () => {
  expect(await filesFor({})).toEqual({ ios: { applinks: { details: [] } }, android: [] });
});
