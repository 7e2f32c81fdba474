import { brotliCompressSync, gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { audit, auditChanged, origin, page, redirect, sitemap } from '../test/sample-site';
import { issueFates } from './issue-fate';

const withRobots = (body, options = {}) =>
  auditChanged({ routes: { '/robots.txt': { body } }, ...options });
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

describe('the start address', () => {
  test('may redirect to https and www, and stays the same site', async () => {
    const www = 'https://www.acme.example';
    const result = await audit(
      {
        'http://acme.example/': redirect(`${www}/`),
        [`${www}/`]: page('/', { canonical: `${www}/`, links: ['/a', `${origin}/b`] }),
        [`${www}/a`]: page('/a', { canonical: `${www}/a` }),
        '/b': page('/b'),
        '/': redirect(`${www}/`),
      },
      { url: 'http://acme.example' },
    );
    expect(result).toMatchObject({ siteUrl: `${www}/`, pagesCrawled: 3, healthScore: 100 });
  });

  test('is tried over http only if no scheme was typed', async () => {
    const routes = { 'http://acme.example/': page('/') };
    const outcome = async (url) => (await audit(routes, { url, closedProtocol: 'https:' })).outcome;
    expect([await outcome('acme.example'), await outcome(origin)]).toEqual([
      'complete',
      'unreachable',
    ]);
  });

  const challenge = '<title>Just a moment...</title><script src=/c.js></script>';
  test.each([
    ['blocked', 'check for bots', { '/': challenge }],
    ['blocked', 'check for bots', { '*': { status: 503, body: challenge } }],
    [
      'blocked',
      'check for bots',
      { '/': page('/', { links: ['/a', '/b'] }), '*': { status: 403, body: challenge } },
    ],
    [
      'blocked',
      'asks for a password',
      {
        '/': redirect('/password'),
        '/password': `<title>Acme</title><h1>Opening soon</h1><form method="post" action="/password">
          <input type="hidden" name="form_type" value="storefront_password" /></form>`,
      },
    ],
    ['blocked', '403', { '/': { status: 403 } }],
    ['blocked', 'robots.txt', { '/robots.txt': 'User-agent: *\nDisallow: /', '/': page('/') }],
    [
      'needsRendering',
      'JavaScript',
      { '/': '<div id=root></div><noscript>Turn it on</noscript><script src=/a.js></script>' },
    ],
    ['unreachable', '404', {}],
    ['unreachable', 'robots.txt answers 500', { '/robots.txt': { status: 500 }, '/': page('/') }],
    ['unreachable', 'redirects', { '/': redirect('/') }],
    ['unreachable', 'not a web page', { '/': { headers: { 'content-type': 'application/pdf' } } }],
  ])('gives %s (%s), with no score or issues', async (outcome, cause, routes) => {
    const result = await audit(routes);
    expect(result).toMatchObject({ outcome, healthScore: null, issues: [], pagesCrawled: 0 });
    expect(result.message).toContain(cause);
  });

  test.each([
    ['wordpress', '<link rel="https://api.w.org/" href=/wp-json/>'],
    ['shopify', '<script>Shopify.theme = {}</script>'],
    ['webflow', '<meta content=Webflow name=generator>'],
    [null, '<meta name=keywords content="WordPress, Shopify">'],
  ])('shows the CMS to be %s', async (cms, head) => {
    expect((await auditChanged({ home: { head } })).cms).toBe(cms);
  });
});

describe('robots.txt', () => {
  test.each([
    ['User-agent: OtherBot\nDisallow: /', true],
    ['User-agent: *\nDisallow: /\n\nUser-agent: localseobot\nAllow: /', true],
    ['User-agent: *\nDisallow: /\nAllow: /$\nAllow: /a', true],
    ['\ufeffUser-agent: *\r\nDisallow: /a', false],
    ['User-agent: *\nAllow: /\n\nUser-agent: LocalSeoBot\nDisallow: /*a$', false],
  ])('%j lets us read /a: %s', async (body, allowed) => {
    const { asked, found } = await withRobots(body);
    expect(asked.includes('/a')).toBe(allowed);
    expect(found('link-broken')).toEqual([]);
  });

  test('knows us by the name that we give', async () => {
    const { asked, requests } = await withRobots('User-agent: Mine\nDisallow: /a', {
      userAgent: 'Mine/2',
    });
    expect(asked).not.toContain('/a');
    expect(new Set(requests.map(({ headers }) => headers['user-agent']))).toEqual(
      new Set(['Mine/2']),
    );
  });
});

test('sitemap indexes are followed, gzipped or not, and images in them are no pages', async () => {
  const image = `<image:image><image:loc>${origin}/not-a-page</image:loc></image:image></url>`;
  const { asked } = await audit({
    '/': page('/'),
    '/robots.txt': 'sitemap: /index.xml',
    '/index.xml': `<sitemapindex>${['/1.xml.gz', '/2.txt', '/index.xml', 'https://other.example/3.xml'].map((loc) => `<sitemap><loc>\n<![CDATA[${loc}]]></loc></sitemap>`).join('')}</sitemapindex>`,
    '/1.xml.gz': { body: gzipSync(sitemap('/a?x=1&amp;y=2').body.replace('</url>', image)) },
    '/2.txt': `${origin}/b\r\n`,
  });
  expect(new Set(asked.slice(2))).toEqual(
    new Set(['/1.xml.gz', '/2.txt', '/a?x=1&y=2', '/b', '/index.xml']),
  );
});

test('other hosts are contacted only on request, and each address once', async () => {
  const parts = {
    body: '<img src=https://cdn.example/x.jpg alt=X><img src=/photo.jpg alt=Y>',
    links: ['https://other.example/gone', '/b?utm_source=x#top', '/out'],
  };
  const site = { a: parts, b: parts, routes: { '/out': redirect('https://other.example/', 302) } };
  const { asked } = await auditChanged(site);
  expect(asked.toSorted((a, b) => a.localeCompare(b))).toEqual([
    '/',
    '/a',
    '/b',
    '/out',
    '/photo.jpg',
    '/robots.txt',
    '/sitemap.xml',
  ]);
  const { found } = await auditChanged({ ...site, external: true });
  expect(found('link-broken').map(({ element }) => element)).toContain(
    'https://other.example/gone',
  );
});

test('redirects, 404s, soft 404s and shells have no issues of their own', async () => {
  const routes = {
    '/moved': { ...redirect('/b'), body: '<p>Moved' },
    '/refresh': '<meta http-equiv=refresh content="0;url=/b">',
    '/gone': { status: 404, body: '<img src=/x.jpg>' },
    '/soft': '<title>404 Not Found</title>',
    '/app': '<div id=app>Loading…</div><script></script>',
  };
  const result = await auditChanged({ a: { links: Object.keys(routes) }, routes });
  expect(Object.keys(routes).map((path) => result.at(path).state)).toEqual([
    'redirected',
    'redirected',
    'gone',
    'gone',
    'needsRendering',
  ]);
  expect(result.issues.map(({ rule, pageUrl }) => `${rule} ${pageUrl}`)).toEqual(
    ['link-broken', 'link-redirected', 'link-soft-404'].map((rule) => `${rule} ${origin}/a`),
  );
  expect(result.pagesCrawled).toBe(3);
});

describe('throttling', () => {
  test.each([429, 430, 503])('%s is waited out and is no broken link', async (status) => {
    let openAt;
    const limited = () => {
      openAt ??= performance.now() + 900;
      return performance.now() < openAt ? { status, headers: { 'retry-after': '1' } } : page('/a');
    };
    const result = await auditChanged({ routes: { '/a': limited } });
    expect(result).toMatchObject({ issues: [], pagesCrawled: 3 });
    expect(result.asked.filter((path) => path === '/a')).toHaveLength(2);
  });

  test('a wait of an hour ends the crawl, which says so', async () => {
    const routes = { '/a': { status: 429, headers: { 'retry-after': '3600' } } };
    const result = await auditChanged({ routes, concurrency: 1 });
    expect(result).toMatchObject({ outcome: 'capped', issues: [], pagesCrawled: 1 });
  });
});

describe('limits', () => {
  test('an endless, huge or broken answer costs one page', async () => {
    const packed = (encoding, body) => ({ headers: { 'content-encoding': encoding }, body });
    const routes = {
      '/a': packed(
        'br',
        brotliCompressSync(page('/a', { links: ['/bomb', '/endless', '/cut', '/r/0'] })),
      ),
      '/bomb': packed('gzip', gzipSync(Buffer.alloc(20e6))),
      '/endless': (_request, response) => {
        const more = () => response.write(Buffer.alloc(1e6), (error) => error || more());
        more();
        return response;
      },
      '/cut': (_request, response) => {
        response.writeHead(200, { 'content-length': 999 }).write('<p>', () => response.destroy());
        return response;
      },
      '*': ({ url }) =>
        url.startsWith('/r/') ? redirect(`/r/${Number(url.slice(3)) + 1}`) : undefined,
    };
    const result = await auditChanged({ routes });
    expect(['/bomb', '/endless', '/cut'].map((path) => result.at(path).state)).toEqual([
      'failed',
      'failed',
      'failed',
    ]);
    expect(result.pagesCrawled).toBe(3);
    expect(result.issues.map(({ rule }) => rule)).toEqual(['link-redirect-loop']);
  });

  const withCalendar = {
    '/': page('/', { links: ['/events?month=1', '/story/0'] }),
    '*': ({ url }) => {
      const number = Number(/\d+$/.exec(url)?.[0]);
      if (url.startsWith('/events'))
        return page(url, { links: times(3, (n) => `/events?month=${number * 3 + n}`) });
      return number < 20
        ? page(url, { links: number < 19 ? [`/story/${number + 1}`] : [] })
        : undefined;
    },
  };

  test('an endless calendar is bounded', async () => {
    const result = await audit(withCalendar);
    expect(result).toMatchObject({ outcome: 'capped', pagesCrawled: 321 });
    expect(result.message).toContain('/events?month=');
  });

  test('and does not starve the rest of a capped crawl', async () => {
    const result = await audit(withCalendar, { maxPages: 30, concurrency: 8 });
    expect(result).toMatchObject({ outcome: 'capped', pagesCrawled: 30 });
    expect(result.at('/story/19').state).toBe('fetched');
  });

  test('a site of exactly the limit is complete', async () => {
    expect((await auditChanged({ maxPages: 3 })).outcome).toBe('complete');
  });

  test('cancelling rejects, even while a page hangs', async () => {
    const controller = new AbortController();
    const hang = (_request, response) => (controller.abort(new Error('Cancelled')), response);
    await expect(
      auditChanged({ routes: { '/a': hang }, signal: controller.signal }),
    ).rejects.toThrow('Cancelled');
  });
});

test.each([
  ['fixed', 'title-missing', null, {}],
  ['retired', 'title-missing', null, { routes: { '/a': redirect('/b') } }],
  ['retired', 'title-missing', null, { routes: { '/a': { status: 410 } } }],
  [
    'retired',
    'title-missing',
    null,
    { home: { links: [] }, routes: { '/sitemap.xml': sitemap('/') } },
  ],
  [
    'unchanged',
    'title-missing',
    null,
    { home: { links: [] }, routes: { '/sitemap.xml': { status: 502 } } },
  ],
  ['unchanged', 'title-missing', null, { routes: { '/a': { status: 502 } } }],
  ['unchanged', 'title-missing', null, { maxPages: 1 }],
  ['unchanged', 'title-missing', null, { routes: { '/': { status: 403 } } }],
  ['unchanged', 'link-broken', `${origin}/b`, { routes: { '/b': { status: 502 } } }],
  ['unchanged', 'orphan-page', null, { maxPages: 2 }],
])('an earlier issue is %s (%s, case %#)', async (fate, rule, relatedUrl, site) => {
  expect(issueFates(await auditChanged(site))({ pageUrl: `${origin}/a`, rule, relatedUrl })).toBe(
    fate,
  );
});
