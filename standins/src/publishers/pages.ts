import { html, raw } from 'hono/html';

import { page } from '../http';

export const PROVIDER = 'directories and publishers';

/** How a site treats a request for the page. */
export const conditions = { up: 'Published', gone: 'Taken down', blocked: 'Blocks robots' };

export interface Publication {
  /** A business's name, or an article's title. */
  title: string;
  /** A listing has one of these. */
  address?: string;
  phone?: string;
  /** Some directories describe a listing in JSON-LD too. */
  structured?: boolean;
  text?: string;
  /** A guest post has these. */
  target?: string;
  anchor?: string;
  rel?: string;
  condition?: keyof typeof conditions;
}

function structuredData({ title: name, address, phone: telephone }: Publication) {
  const data = {
    '@context': 'https://schema.org',
    '@type': 'LocalBusiness',
    name,
    address,
    telephone,
  };
  return raw(
    `<script type="application/ld+json">${JSON.stringify(data).replaceAll('<', '\\u003c')}</script>`,
  );
}

export function renderPublication(publication: Publication) {
  const { title, address, phone, structured, text, target, anchor, rel } = publication;
  const paragraphs = [address, phone && `Phone: ${phone}`, ...(text?.split('\n') ?? [])];
  return page(
    PROVIDER,
    title,
    html`${structured && structuredData(publication)}
      ${paragraphs.map((paragraph) => paragraph && html`<p>${paragraph}</p>`)}
      ${/^https?:/.test(target ?? '') && html`<p>Read more at <a href="${target}" rel="${rel}">${anchor || target}</a>.</p>`}
      <footer class="muted">Questions? Call this site on (202) 555-0100.</footer>`,
  );
}

const wide = 'display:block;width:100%;padding:8px;font:inherit';

const field = (label: string, name: keyof Publication, value = '') =>
  html`<label style="display:block;margin-top:12px"
    >${label}
    ${
      name === 'text'
        ? html`<textarea name="text" rows="5" style="${wide}">${value}</textarea>`
        : html`<input name="${name}" value="${value}" style="${wide}" />`
    }</label
  >`;

export const kinds = {
  listing: {
    name: 'Directory listing',
    fields: { title: 'Business name', address: 'Address', phone: 'Phone' },
  },
  post: {
    name: 'Guest post',
    fields: { title: 'Article title', target: 'Link target', anchor: 'Anchor text', rel: 'rel' },
  },
  piece: { name: 'Blog post or landing page', fields: { title: 'Title', text: 'Text' } },
};
export type Kind = keyof typeof kinds;

export const renderDesk = (published: { path: string; title: string }[]) =>
  page(
    PROVIDER,
    'Publish something',
    html`<p>Make a page here, then deliver its address in the back office and watch the check.</p>
      <ul class="choices">
        ${Object.entries(kinds).map(([kind, { name }]) => html`<li><a href="/edit/${kind}/new">New: ${name}</a></li>`)}
        ${published.map(
          ({ path, title }) =>
            html`<li>
              <a href="/edit${path}">${title}<small>${path}</small></a>
            </li>`,
        )}
      </ul>`,
  );

export function renderEditor(kind: Kind, saved?: Publication, url?: string) {
  const { name, fields } = kinds[kind];
  const values = saved ?? { title: '', rel: 'sponsored', condition: 'up' };
  return page(
    PROVIDER,
    name,
    html`${url && html`<p>Deliver this address: <a href="${url}">${url}</a></p>`}
      <form method="post">
        ${Object.entries(fields).map(([key, label]) => field(label, key as 'title', values[key as 'title']))}
        ${Object.entries(conditions).map(
          ([value, label]) =>
            html`<label
              ><input
                type="radio"
                name="condition"
                value="${value}"
                ${value === values.condition && 'checked'}
              />${label}</label
            >`,
        )}
        <div class="actions"><button class="primary">Save</button></div>
      </form>
      <p><a href="/">All pages</a></p>`,
  );
}
