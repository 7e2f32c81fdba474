import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import {
  auditChanged,
  business,
  jsonLd,
  origin,
  page,
  redirect,
  sitemap,
} from '../test/sample-site';
import { ruleCatalogue } from './rule-catalogue';

const onA = (body) => ({ a: { body } });
const inHead = (head) => ({ a: { head } });
const robots = (content) => `<meta name=robots content="${content}">`;
const robotsTxt = (body) => ({ '/robots.txt': { body } });
const linkTo = (path, routes = {}) => ({ a: { links: [path] }, routes });
const hreflang = (lang, path) => `<link rel=alternate hreflang=${lang} href=${origin}${path}>`;
const ogImage = (url) => inHead(`<meta property=og:image content=${url}>`);
const long = 'Emergency plumbing and heating repairs for homes. ';
const same = { h1: 'Drains', text: long.repeat(5) };
const local = (body, more = {}) => ({ home: { body }, businesses: [business], ...more });
const plumber = { '@type': 'Plumber', name: 'Acme', address: '214 Millrace Ave, Alder Falls' };
function withoutSitemap(status, length) {
  const links = Array.from({ length }, (_, index) => `/p${index}`);
  const pages = Object.fromEntries(links.map((path) => [path, page(path)]));
  return { a: { links }, routes: { ...pages, '/sitemap.xml': { status } } };
}
const script = (json) => inHead(`<script type=application/ld+json>${json}</script>`);

/** For each rule, a site that breaks it, then near misses that must not. */
const cases = {
  'address-mismatch': [
    local('<p>90 Oak Street, Alder Falls, OR 97301</p>'),
    local('<p>214 Millrace Ave.<br>Alder Falls, Oregon 97301-1234</p>'),
    local('<p>We built 90 Oak Street, Portland, OR 97201</p>'),
    local(
      '<p>90 Oak Street, Alder Falls</p>',
      onA('<p>214 Millrace Ave</p><p>Alder Falls, OR</p>'),
    ),
    local('<p>90 Oak Street, Alder Falls</p>', {
      businesses: [{ ...business, serviceAreaOnly: true }],
    }),
  ],
  'alt-filename': [
    onA('<img src=/photo.jpg alt=IMG_2041.JPG>'),
    onA('<img src=/photo.jpg alt="Node.js">'),
  ],
  'alt-missing': [
    onA('<img src=/photo.jpg>'),
    onA('<img src=/photo.jpg alt=""><noscript><img src=/photo.jpg></noscript>'),
  ],
  'alt-placeholder': [
    onA('<img src=/photo.jpg alt="Image 2">'),
    onA('<img src=/photo.jpg alt="Photo of a van">'),
  ],
  'alt-too-long': [
    onA(`<img src=/photo.jpg alt="${long.repeat(6)}">`),
    onA(`<img src=/photo.jpg alt="${long}">`),
  ],
  'canonical-broken': [
    { a: { canonical: '/gone' } },
    { a: { canonical: '/busy' }, routes: { '/busy': { status: 403 } } },
  ],
  'canonical-chain': [
    { a: { canonical: '/b' }, b: { canonical: '/a' } },
    { a: { canonical: '/b' } },
  ],
  'canonical-conflict': [
    inHead('<link rel=canonical href=/b>'),
    inHead('<link rel=canonical href=/a>'),
  ],
  'canonical-in-body': [
    { a: { canonical: null, head: '<img alt=""><link rel=canonical href=/a>' } },
    onA('<link rel=canonical href=/b>'),
  ],
  'canonical-insecure': [
    { a: { canonical: 'http://acme.example/a' }, routes: { 'http://acme.example/a': page('/a') } },
  ],
  'canonical-invalid': [{ a: { canonical: 'file:///site/a.html' } }, { a: { canonical: 'a' } }],
  'canonical-missing': [
    { a: { canonical: null } },
    { a: { canonical: null, head: robots('noindex') } },
    {
      routes: {
        '/a': { body: page('/a', { canonical: null }), headers: { link: '</a>; rel=canonical' } },
      },
    },
  ],
  'canonical-noindex': [
    { a: { canonical: '/b' }, b: { head: robots('noindex') } },
    { a: { ...same, canonical: '/b' }, b: { ...same, head: robots('noindex') } },
  ],
  'canonical-other-site': [
    { a: { canonical: 'https://old.example/a' } },
    { a: { canonical: 'https://www.acme.example/a' } },
  ],
  'canonical-redirected': [{ a: { canonical: '/a/' }, routes: { '/a/': redirect('/a') } }],
  'canonical-to-home': [
    { a: { canonical: '/' } },
    linkTo('/?s=x', { '/?s=x': page('/search', { canonical: '/' }) }),
  ],
  'compression-missing': [{ home: { body: long.repeat(500) } }],
  'content-duplicate': [
    { a: same, b: same },
    { a: same, b: { ...same, canonical: '/a' } },
    { a: same, b: { ...same, head: robots('noindex') } },
  ],
  'content-placeholder': [
    onA('<p>Lorem ipsum dolor sit amet.</p>'),
    onA('<p>Designers write “lorem ipsum dolor”.</p>'),
  ],
  'content-thin': [
    { a: { text: 'Soon.' } },
    { a: { text: 'Soon.', head: robots('noindex') } },
    { a: { text: null, body: '<form><textarea></textarea></form>' } },
  ],
  'description-duplicate': [
    { a: { description: long }, b: { description: long } },
    { a: { description: long }, b: { description: long, canonical: '/a' } },
  ],
  'description-missing': [
    { a: { description: ' ' } },
    { a: { description: null, head: `<meta name="Description" content="${long}">` } },
  ],
  'description-multiple': [
    inHead('<meta name=description content=Other>'),
    inHead('<meta name=description content="">'),
  ],
  'description-placeholder': [{ a: { description: 'Just another WordPress site' } }],
  'description-too-long': [
    { a: { description: long.repeat(4) } },
    { a: { description: 'little '.repeat(26) } },
  ],
  'description-too-short': [{ a: { description: 'Plumbers.' } }],
  'form-insecure': [
    onA('<form action=http://acme.example/send></form>'),
    onA('<form action=/send></form>'),
  ],
  'h1-empty': [{ a: { h1: ' ' } }, { a: { h1: '<img src=/photo.jpg alt=Acme>' } }],
  'h1-missing': [
    { a: { h1: null, body: '<template><h1>Later</h1></template>' } },
    { a: { h1: null, head: robots('noindex') } },
  ],
  'h1-multiple': [onA('<h1>Another</h1>'), onA('<h1>About /a</h1><h1 hidden>Menu</h1>')],
  'heading-skipped': [onA('<h3>Deep</h3>'), onA('<h2>Next</h2><footer><h4>Hours</h4></footer>')],
  'home-noindex': [{ home: { head: robots('NONE') } }, inHead(robots('noindex'))],
  'hreflang-broken': [inHead(hreflang('de', '/de')), inHead(hreflang('de', '/b'))],
  'hreflang-conflict': [
    inHead(hreflang('de', '/a') + hreflang('DE', '/b')),
    inHead(hreflang('de', '/a') + hreflang('de-AT', '/a')),
  ],
  'hreflang-invalid': [
    inHead(hreflang('en-UK', '/a')),
    inHead(['x-default', 'zh-Hant-TW', 'en-gb'].map((lang) => hreflang(lang, '/a')).join('')),
  ],
  'hreflang-no-return': [
    inHead(hreflang('de', '/b')),
    { a: { head: hreflang('de', '/b') }, b: { head: hreflang('en', '/a') } },
  ],
  'https-missing': [
    linkTo('http://acme.example/a', { 'http://acme.example/a': page('/a') }),
    linkTo('http://acme.example/a', { 'http://acme.example/a': redirect(`${origin}/a`) }),
  ],
  'image-broken': [
    onA('<img src=/gone.jpg alt=Van>'),
    onA('<img src=/blank.gif data-src=/photo.jpg alt=Van>'),
    {
      ...onA('<img src=/x.jpg alt=Van>'),
      routes: { '/x.jpg': ({ method }) => ({ status: method === 'HEAD' ? 404 : 200 }) },
    },
  ],
  'image-heavy': [
    {
      ...onA('<img src=/big.jpg alt=Van>'),
      routes: { '/big.jpg': { headers: { 'content-length': 3e6 } } },
    },
    onA('<img src=/photo.jpg alt=Van>'),
  ],
  'lang-invalid': [{ a: { lang: 'en_US' } }, { a: { lang: 'pt-BR' } }],
  'lang-missing': [{ a: { lang: null } }],
  'link-broken': [
    linkTo('/old', { '/old': redirect('/gone') }),
    linkTo('/cdn-cgi/l/email-protection#a1'),
    linkTo('/{{ item.url }}'),
    linkTo('/members', { '/members': { status: 403 } }),
    linkTo('https://other.example/gone'),
  ],
  'link-empty': [onA('<a href=/b></a>'), onA('<a href=/b class=icon></a><a href=/b><i></i></a>')],
  'link-malformed': [linkTo('http://https://other.example'), linkTo('mailto:a@acme.example')],
  'link-nofollow': [
    onA('<a href=/b rel=nofollow>B</a>'),
    onA('<a href=https://other.example rel=nofollow>B</a>'),
  ],
  'link-redirect-chain': [
    linkTo('/1', { '/1': redirect('/2'), '/2': redirect('/b') }),
    linkTo('/1', { '/1': redirect('/b') }),
  ],
  'link-redirect-loop': [
    linkTo('/1', { '/1': redirect('/2'), '/2': redirect('/1') }),
    linkTo('/1', { '/1': { status: 302, headers: { location: '/1', 'set-cookie': 'a=1' } } }),
  ],
  'link-redirected': [
    linkTo('/1', { '/1': redirect('/b') }),
    linkTo('/1', { '/1': redirect('/b', 302) }),
  ],
  'link-soft-404': [
    linkTo('/x', { '/x': page('/x', { h1: 'Oops! That page can’t be found.' }) }),
    linkTo('/x', {
      '/x': page('/x', { h1: 'Fixing “page not found” errors', title: '404 Main Street | Acme' }),
    }),
  ],
  'link-to-own-computer': [
    linkTo('http://localhost:8888/a'),
    onA('<a href=http://localhost:8888>localhost:8888</a>'),
  ],
  'local-business-invalid': [
    inHead(jsonLd({ '@type': 'Plumber', name: 'Acme' })),
    inHead(jsonLd({ '@type': 'Service', provider: { '@type': 'Plumber', name: 'Acme' } })),
    inHead(jsonLd({ '@type': 'Plumber', '@id': '#us' }) + jsonLd({ ...plumber, '@id': '#us' })),
  ],
  'local-business-missing': [
    local(''),
    local(jsonLd({ '@graph': [plumber] })),
    local('<div itemscope itemtype=https://schema.org/HardwareStore></div>'),
  ],
  'meta-refresh': [
    inHead('<meta http-equiv=refresh content="5; URL=/b">'),
    inHead('<meta http-equiv=refresh content=300>'),
  ],
  'mixed-content': [
    onA('<script src=http://cdn.example/a.js></script>'),
    linkTo('http://other.example/'),
  ],
  'orphan-page': [
    { home: { links: ['/a'] } },
    { home: { links: ['/a', '/1'] }, routes: { '/1': redirect('/b') } },
    { home: { links: ['/a', '/1'] }, routes: { '/1': { status: 502 } } },
  ],
  'page-heavy': [onA(`<!--${'x'.repeat(2.1e6)}-->`)],
  'page-nofollow': [inHead(robots('index,nofollow')), inHead(robots('noindex, nofollow'))],
  'phone-mismatch': [
    local('<p>Call (503) 555-0199</p>'),
    local('<p>Call +1 503.555.0142</p><p>Night line (503) 555-0199</p>'),
    local('<p>214 Millrace Ave, Alder Falls. Fax: (503) 555-0199</p>'),
    local('<p>Call (503) 555-0199</p>', onA('<a href="tel:%2B15035550142">Call</a>')),
    local('<p>Head office (503) 555-0199</p>', {
      businesses: [business, { ...business, phone: '(503) 555-0143' }],
    }),
  ],
  'profile-link-broken': [
    { businesses: [{ ...business, website: `${origin}/old?utm_source=google` }] },
    local(''),
  ],
  'resource-broken': [
    inHead('<link rel=stylesheet href=/gone.css>'),
    inHead('<link rel=preconnect href=/gone>'),
  ],
  'robots-blocks-google': [
    { routes: robotsTxt('User-agent: Googlebot\nDisallow: /a') },
    { routes: robotsTxt('User-agent: *\nDisallow: /private') },
  ],
  'robots-blocks-styles': [
    {
      home: { head: '<link rel=stylesheet href=/css/a.css>' },
      routes: robotsTxt('User-agent: *\nDisallow: /css'),
    },
  ],
  'sitemap-invalid': [
    { routes: robotsTxt(`Sitemap: ${origin}/a`) },
    { routes: { '/sitemap.xml': page('/') } },
  ],
  'sitemap-lists-copy': [{ a: { canonical: '/b' } }],
  'sitemap-lists-missing-page': [{ routes: { '/b': { status: 410 } } }],
  'sitemap-lists-noindex': [
    inHead(robots('noindex')),
    linkTo('/x', { '/x': page('/x', { head: robots('noindex') }) }),
  ],
  'sitemap-lists-redirect': [{ routes: { '/b': redirect('/a') } }],
  'sitemap-missing': [withoutSitemap(404, 30), withoutSitemap(403, 30), withoutSitemap(404, 3)],
  'sitemap-omits-page': [
    { routes: { '/sitemap.xml': sitemap('/', '/a') } },
    linkTo('/tag/x', { '/tag/x': page('/tag/x') }),
  ],
  'snippet-forbidden': [inHead(robots('max-snippet: 0')), inHead(robots('max-snippet:-1'))],
  'social-image-broken': [ogImage(`${origin}/gone.jpg`), ogImage(`${origin}/photo.jpg`)],
  'social-image-relative': [ogImage('/photo.jpg'), ogImage(`${origin}/photo.jpg`)],
  'social-tags-missing': [
    { routes: { '/': page('/', { description: null }).replace('og:title', 'other') } },
    { routes: { '/': page('/').replace('og:title', 'other') } },
  ],
  'structured-data-invalid': [
    script('{"a": 1,}'),
    script('/*<![CDATA[*/ [{"a": "two\nlines"}]; /*]]>*/'),
    script(' '),
  ],
  'structured-data-no-context': [
    script('{"@type": "Thing"}'),
    inHead(jsonLd({ '@type': 'Thing' })),
  ],
  'tap-to-call-missing': [local('<p>(503) 555-0142</p>'), local('<a href=tel:5035550142>Call</a>')],
  'tap-to-call-wrong': [
    onA('<a href=tel:1234567890>(503) 555-0142</a>'),
    onA(
      '<a href="tel:+44%2020%207946%200018">020 7946 0018</a><a href="tel:5035550142,12">503-555-0142 ext. 12</a>',
    ),
  ],
  'text-garbled': [{ a: { h1: 'CafÃ© menu' } }, { a: { h1: 'SÃO PAULO, não' } }],
  'title-duplicate': [
    { a: { title: 'Our services' }, b: { title: 'OUR  services' } },
    { a: { title: 'Our services' }, b: { title: 'Our services', head: robots('noindex') } },
    linkTo('/a/', { '/a/': page('/a', { canonical: null }) }),
    linkTo('/a/page/2', { '/a/page/2': page('/a', { canonical: '/a/page/2', text: long }) }),
    linkTo('/a?orderby=price', { '/a?orderby=price': page('/a', { canonical: null, text: long }) }),
  ],
  'title-missing': [
    { a: { title: null, body: '<svg><title>Icon</title></svg>' } },
    linkTo('/1', { '/1': redirect('/b') }),
  ],
  'title-multiple': [inHead('<title>Another</title>'), onA('<svg><title>Icon</title></svg>')],
  'title-placeholder': [
    { a: { title: 'Untitled Document' } },
    { a: { title: 'Document shredding' } },
  ],
  'title-too-long': [{ a: { title: 'W'.repeat(35) } }, { a: { title: 'little '.repeat(10) } }],
  'title-too-short': [{ a: { title: 'Home' } }, { a: { title: '東京の配管工事' } }],
  'viewport-fixed-width': [{ a: { viewport: 'width=1024' } }, { a: { viewport: 'width=320' } }],
  'viewport-missing': [{ a: { viewport: null } }],
  'viewport-no-zoom': [
    { a: { viewport: 'width=device-width,maximum-scale=1.0' } },
    { a: { viewport: 'width=device-width,maximum-scale=10' } },
  ],
};

test('a clean, ordinary site has no issues and scores 100', async () => {
  const contact = '<p>214 Millrace Ave, Alder Falls <a href=tel:+15035550142>503-555-0142</a></p>';
  const result = await auditChanged(local(contact + jsonLd(plumber)));
  expect(result).toMatchObject({
    issues: [],
    healthScore: 100,
    pagesCrawled: 3,
    outcome: 'complete',
  });
});

test.each(['Sorry, we couldn’t find that', '404 – Nothing found', 'This page isn’t available'])(
  'a page headed %j is a soft 404',
  async (h1) => {
    const { found } = await auditChanged(linkTo('/x', { '/x': page('/x', { h1 }) }));
    expect(found('link-soft-404')).toHaveLength(1);
  },
);

test.each(ruleCatalogue.map(({ id }) => id))('%s', async (id) => {
  const [faulty, ...nearMisses] = cases[id];
  expect((await auditChanged(faulty)).found(id)).not.toEqual([]);
  for (const site of nearMisses) expect((await auditChanged(site)).found(id)).toEqual([]);
});

test('every rule’s file is listed, and documented with its type and severity', () => {
  const files = readdirSync(new URL('rules', import.meta.url)).map((file) =>
    file.replace('.ts', ''),
  );
  expect(ruleCatalogue.map(({ id }) => id).sort()).toEqual(files.sort());
  const manual = readFileSync(new URL('../../docs/audit.md', import.meta.url), 'utf8');
  const rows = [...manual.matchAll(/^\| `([\w-]+)` +\| (\w+) +\| (\w+) +\| (.+?) +\|$/gm)];
  expect(rows.map((row) => row.slice(1))).toEqual(
    ruleCatalogue.map(({ id, type, severity, title }) => [id, type, severity, title]),
  );
});

test('fixable types weigh what their type does, unless they are advice', () => {
  const weights = { metaTitle: 4, canonical: 3, metaDescription: 2, altText: 1 };
  for (const { type, severity, weight } of ruleCatalogue) {
    if (type !== 'other') expect(weight).toBe(severity === 'advisory' ? 0 : weights[type]);
  }
});
