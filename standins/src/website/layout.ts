import { html, raw } from 'hono/html';

import { ownerBusiness } from '../sample/owner-business';
import type { Figure, Page } from './pages';
import { picturePath } from './pictures';
import { WEBHOOK_PATH, WEBHOOK_SECRET, type Shown } from './webhook';

const { name, branches } = ownerBusiness;

/** The site's local flaw: Heron Bay's number changed, and only its Google profile was told. */
const offices = branches.map((branch) => ({
  ...branch,
  phone: branch.address.town === 'Heron Bay' ? '(541) 555-0119' : branch.phone,
}));

const menu = [
  ['/services/', 'Services'],
  ['/new-patients/', 'New patients'],
  ['/about/', 'About'],
  ['/alder-falls/', 'Alder Falls'],
  ['/heron-bay/', 'Heron Bay'],
  ['/contact/', 'Contact'],
];

const styles = `
*{box-sizing:border-box}
body{margin:0;background:#fbfaf6;color:#22302d;font:18px/1.6 system-ui,sans-serif}
a{color:#1f6b5c}h1,.brand{font-family:Georgia,serif}h1{margin:0 0 16px;font-size:40px;line-height:1.15}
header,main,footer{display:flex;flex-wrap:wrap;gap:16px 48px;max-width:1040px;margin:auto;padding:24px}
header{justify-content:space-between;align-items:center}.brand{font-size:24px;text-decoration:none}
nav{display:flex;flex-wrap:wrap;gap:0 20px}nav a{padding:10px 0;text-decoration:none;font-size:16px}
main{padding-block:40px 64px}article,figure{flex:1 1 360px;max-width:640px;margin:0}
img{width:100%;height:auto;border-radius:16px}figcaption,footer{font-size:15px;color:#4c5d59}
.links{display:flex;flex-wrap:wrap;gap:12px;padding:0;list-style:none}
.links a{display:block;padding:10px 20px;border-radius:24px;background:#1f6b5c;color:#fff;text-decoration:none}
footer{border-top:1px solid #d7e2de}address{font-style:normal}
aside{padding:10px 24px;background:#22302d;color:#fff;font-size:14px;text-align:center;overflow-wrap:anywhere}`;

function structuredData(origin: string) {
  const graph = offices.map(({ title, phone, address, hours }) => ({
    '@type': 'Dentist',
    name: title,
    url: `${origin}/`,
    image: origin + picturePath('office'),
    telephone: phone,
    address: {
      '@type': 'PostalAddress',
      streetAddress: address.lines.join(', '),
      addressLocality: address.town,
      addressRegion: address.region,
      postalCode: address.postalCode,
      addressCountry: 'US',
    },
    openingHours: hours.map((h) => `${h.day[0]}${h.day[1]?.toLowerCase()} ${h.opens}-${h.closes}`),
  }));
  const json = JSON.stringify({ '@context': 'https://schema.org', '@graph': graph });
  return raw(`<script type="application/ld+json">${json}</script>`);
}

function figureOf({ picture, caption, alt }: Figure, shown: Shown) {
  const src = picturePath(picture);
  const text = shown('altText', alt, src);
  return html`<figure>
    <img src="${src}" width="640" height="360" ${text && html`alt="${text}"`} />
    <figcaption>${caption}</figcaption>
  </figure>`;
}

const footer = offices.map(
  ({ title, address, phone }) =>
    html`<address>
      <strong>${title}</strong><br />
      ${address.lines.join(', ')}, ${address.town}, ${address.region} ${address.postalCode}<br />
      <a href="tel:+1${phone.replace(/\D/g, '')}">${phone}</a>
    </address>`,
);

export function renderPage(page: Page, origin: string, shown: Shown) {
  const title = shown('metaTitle', page.title);
  const description = shown('metaDescription', page.description);
  const canonical = shown('canonical', page.canonical === false ? undefined : origin + page.path);
  const links = page.links?.map(([path, label]) => html`<li><a href="${path}">${label}</a></li>`);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${title && html`<title>${title}</title>`}
        ${description && html`<meta name="description" content="${description}" />`}
        ${canonical && html`<link rel="canonical" href="${canonical}" />`}
        <meta property="og:title" content="${page.heading}" />
        <meta property="og:description" content="${page.paragraphs[0]}" />
        <meta property="og:image" content="${origin + picturePath('office')}" />
        <link rel="icon" href="${picturePath('tooth')}" />
        ${raw(`<style>${styles}</style>`)} ${page.path === '/' && structuredData(origin)}
      </head>
      <body>
        <aside>
          Sample website of an invented practice. To fix it, connect the webhook
          <code>${origin + WEBHOOK_PATH}</code> with the secret <code>${WEBHOOK_SECRET}</code>
        </aside>
        <header>
          <a class="brand" href="/">${name}</a>
          <nav>${menu.map(([path, label]) => html`<a href="${path}">${label}</a>`)}</nav>
        </header>
        <main>
          <article>
            <h1>${page.heading}</h1>
            ${page.paragraphs.map((text) => html`<p>${text}</p>`)}
            ${
              links &&
              html`<ul class="links">
                ${links}
              </ul>`
            }
          </article>
          ${page.figure && figureOf(page.figure, shown)}
        </main>
        <footer>${footer}</footer>
      </body>
    </html>`;
}
