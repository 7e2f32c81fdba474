import { deflateRawSync, deflateSync, gzipSync } from 'node:zlib';

import { afterAll, describe, expect, test } from 'vitest';

import { listen } from '../../test/sample-site';
import { reachSite } from '../reach-site';
import { boundedFetch, textOf } from './bounded-fetch';
import { guardedDispatcher } from './guarded-dispatcher';

const packers = { gzip: gzipSync, deflate: deflateSync, raw: deflateRawSync };
let forbiddenRequests = 0;

function handle(request, response) {
  const { pathname, searchParams } = new URL(request.url, 'http://test');
  const to = searchParams.get('to');
  const packer = packers[pathname.slice(1)];
  if (to !== null)
    response.writeHead(Number(pathname.slice(1)), { location: to || request.url }).end();
  else if (packer)
    response
      .writeHead(200, { 'content-encoding': pathname === '/gzip' ? 'gzip' : 'deflate' })
      .end(packer('a'.repeat(1000)));
  else if (pathname === '/drip') response.write('a');
  else if (pathname === '/gone') response.writeHead(404).end();
  else response.end(JSON.stringify({ method: request.method, ...request.headers }));
}

const [site, other, forbidden] = await Promise.all([
  listen(handle),
  listen(handle),
  listen((_request, response) => response.end(`${++forbiddenRequests}`)),
]);
const dispatcher = guardedDispatcher({ allowedOrigins: [site.url, other.url] });
const get = (path, options = {}) => boundedFetch(site.url + path, { dispatcher, ...options });
const failure = (promise) =>
  promise.then(
    () => 'none',
    ({ reason }) => reason,
  );

afterAll(async () => {
  await dispatcher.destroy();
  for (const server of [site, other, forbidden]) server.close();
});

describe('the guard', () => {
  /** The connector opens no socket: it only notes where one would have gone. */
  async function connectionsFor(url, addresses = []) {
    const connections = [];
    const guarded = guardedDispatcher({
      resolver: async () =>
        addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })),
      connector(_options, checked, done) {
        connections.push(...checked.map(({ address }) => address));
        done(new Error('No network in this test'), null);
      },
    });
    return { reason: await failure(boundedFetch(url, { dispatcher: guarded })), connections };
  }
  const refused = { reason: 'privateAddress', connections: [] };

  test.each(
    '127.0.0.2 0.0.0.0 10.1.2.3 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1 224.0.0.1 :: ::1 fe80::1 fd00::1 ::ffff:10.0.0.1 ::10.0.0.1 64:ff9b::a00:1 2002:a00:1::'.split(
      ' ',
    ),
  )('refuses %s, as a literal and behind a name', async (address) => {
    expect(
      await connectionsFor(`http://${address.includes(':') ? `[${address}]` : address}/`),
    ).toEqual(refused);
    expect(await connectionsFor('https://site.example/', ['93.184.216.34', address])).toEqual(
      refused,
    );
  });

  test.each(['2130706433', '0x7f.1', '017700000001'])('refuses the spelling %s', async (host) => {
    expect(await connectionsFor(`http://${host}/`)).toEqual(refused);
  });

  test('connects to the very addresses that it checked', async () => {
    const addresses = ['93.184.216.34', '2606:2800:220:1::1'];
    expect((await connectionsFor('https://site.example/', addresses)).connections).toEqual(
      addresses,
    );
  });

  test('allows exact origins only, also after a redirect', async () => {
    expect(await failure(get(`/302?to=${forbidden.url}`))).toBe('privateAddress');
    expect(await failure(boundedFetch(forbidden.url, { dispatcher }))).toBe('privateAddress');
    expect(forbiddenRequests).toBe(0);
  });

  test('reaches an allowed name at its resolved address', async () => {
    const named = `http://site.example:${site.port}`;
    const resolver = async () => [{ address: '127.0.0.1', family: 4 }];
    const guarded = guardedDispatcher({ allowedOrigins: [named], resolver });
    expect((await boundedFetch(named, { dispatcher: guarded })).status).toBe(200);
    await guarded.destroy();
  });
});

test.each(Object.keys(packers))('%s is unpacked, within the limit', async (name) => {
  expect(textOf(await get(`/${name}`))).toHaveLength(1000);
  expect(await failure(get(`/${name}`, { maxBytes: 999 }))).toBe('tooLarge');
});

test('the deadline covers the body, and redirects are bounded and stay on the web', async () => {
  expect(await failure(get('/drip', { timeoutMs: 100 }))).toBe('timeout');
  expect(await failure(get('/302?to='))).toBe('redirects');
  expect(await failure(get('/302?to=ftp://site.example/'))).toBe('invalidUrl');
});

test('credentials and bodies follow a redirect only within the origin', async () => {
  const secret = { headers: { Authorization: 'secret', 'X-Token': 'secret' } };
  const post = { ...secret, method: 'POST', body: 'secret' };
  expect(JSON.parse(textOf(await get('/307?to=/', post)))).toMatchObject({
    method: 'POST',
    'x-token': 'secret',
  });
  expect(JSON.parse(textOf(await get('/303?to=/', post))).method).toBe('GET');
  expect(textOf(await get(`/302?to=${other.url}`, secret))).not.toContain('secret');
  expect(await failure(get(`/307?to=${other.url}`, post))).toBe('unsafeRedirect');
});

test('reaching a site follows it, or names the cause', async () => {
  expect(await reachSite(`${site.url}/301?to=/new`, { dispatcher })).toEqual({
    ok: true,
    url: `${site.url}/new`,
    cms: null,
  });
  expect((await reachSite(`${site.url}/gone`, { dispatcher })).message).toMatch(
    /^Site unreachable.*404/,
  );
});
