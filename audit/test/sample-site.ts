import { createServer } from 'node:http';
import { connect } from 'node:net';

import { Agent } from 'undici';

import { auditSite } from '../src/audit-site';

export const origin = 'https://acme.example';

export async function listen(handler) {
  const server = createServer(handler);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** A faultless page for `path`. Any part can be replaced, or left out with null. */
export function page(path, parts = {}) {
  const {
    title = `The ${path} page | Acme Plumbing`,
    description = `All that a customer needs to know about ${path} before booking a visit.`,
    canonical = origin + path,
    viewport = 'width=device-width, initial-scale=1',
    lang = 'en',
    h1 = `About ${path}`,
    text = `We explain ${path} in plain words, so that you know what to expect. Every visit starts with a written price, and ends when the work is tested and the room is clean again. Ask us anything.`,
    head = '',
    body = '',
    links = [],
  } = parts;
  const unless = (value, html) => (value === null ? '' : html);
  return `<!doctype html><html ${unless(lang, `lang="${lang}"`)}><head>
    ${unless(title, `<title>${title}</title>`)}
    ${unless(description, `<meta name="description" content="${description}">`)}
    ${unless(canonical, `<link rel="canonical" href="${canonical}">`)}
    ${unless(viewport, `<meta name="viewport" content="${viewport}">`)}
    <meta property="og:title" content="Acme">${head}</head><body>
    <nav>${['/', ...links].map((link) => `<a href="${link}">Go</a>`).join('')}</nav>
    <main>${unless(h1, `<h1>${h1}</h1>`)}${unless(text, `<p>${text}</p>`)}${body}</main></body></html>`;
}

export const sitemap = (...paths) => ({
  headers: { 'content-type': 'application/xml' },
  body: `<urlset>${paths.map((path) => `<url><loc>${origin}${path}</loc></url>`).join('')}</urlset>`,
});

export const redirect = (location, status = 301) => ({ status, headers: { location } });

export const jsonLd = (data) =>
  `<script type="application/ld+json">${JSON.stringify({ '@context': 'https://schema.org', ...data })}</script>`;

/**
 * Audits a site given as routes, keyed by path or whole address, with `*` for the rest. A route is
 * HTML, `{ status, headers, body }` or a handler. Every host name leads to servers started here.
 */
export async function audit(routes, options = {}) {
  const requests = [];
  const serve = (protocol) =>
    listen((request, response) => {
      const url = `${protocol}//${request.headers.host}${request.url}`;
      const key = url.replace(`${origin}/`, '/');
      requests.push({
        key,
        method: request.method,
        headers: request.headers,
        at: performance.now(),
      });
      const route = routes[key] ?? routes['*'];
      const answer = typeof route === 'function' ? route(request, response) : route;
      if (answer === response) return;
      const {
        status = 200,
        headers,
        body,
      } = typeof answer === 'string' ? { body: answer } : (answer ?? { status: 404 });
      response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body);
    });
  const servers = { 'http:': await serve('http:'), 'https:': await serve('https:') };
  const dispatcher = new Agent({
    connect({ protocol }, done) {
      if (protocol === options.closedProtocol) return done(new Error('Refused'), null);
      const socket = connect(servers[protocol].port, '127.0.0.1', () => done(null, socket));
    },
  });
  try {
    const result = await auditSite({ url: origin, dispatcher, ...options });
    const at = (path) => result.pages.find(({ url }) => url === origin + path);
    const found = (rule) => result.issues.filter((issue) => issue.rule === rule);
    return { ...result, requests, at, found, asked: requests.map(({ key }) => key) };
  } finally {
    await dispatcher.destroy();
    for (const server of Object.values(servers)) server.close();
  }
}

/** Audits a clean site of `/`, `/a` and `/b`, with changes to its pages' parts or to whole routes. */
export function auditChanged({ home = {}, a = {}, b = {}, routes = {}, ...options } = {}) {
  const site = {
    '/': page('/', { links: ['/a', '/b'], ...home }),
    '/a': page('/a', a),
    '/b': page('/b', b),
    '/sitemap.xml': sitemap('/', '/a', '/b'),
    '/photo.jpg': { headers: { 'content-type': 'image/jpeg' } },
  };
  return audit({ ...site, ...routes }, options);
}

export const business = {
  title: 'Acme Plumbing',
  address: {
    lines: ['214 Millrace Avenue'],
    town: 'Alder Falls',
    region: 'OR',
    postalCode: '97301',
  },
  country: 'US',
  serviceAreaOnly: false,
  phone: '(503) 555-0142',
  website: `${origin}/?utm_source=google`,
};
