import { html } from 'hono/html';

interface PlainPage {
  heading: string;
  title: string;
  description?: string | null;
  images: { path: string; alt: string | null }[];
  links: string[];
}

/** The public side of a hosted CMS, where only the tags matter. */
export const plainPage = ({ heading, title, description, images, links }: PlainPage) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${description && html`<meta name="description" content="${description}" />`}
      </head>
      <body>
        <h1>${heading}</h1>
        <p>This page belongs to a stand-in, and holds just enough text to be read as a page.</p>
        ${images.map(({ path, alt }) => html`<img src="${path}" ${alt && html`alt="${alt}"`} />`)}
        ${links.map((path) => html`<a href="${path}">${path}</a>`)}
      </body>
    </html>`;
