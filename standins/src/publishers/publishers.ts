import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { Hono } from 'hono';
import { html } from 'hono/html';

import { listen, page, type ListenOptions } from '../http';
import {
  kinds,
  PROVIDER,
  renderDesk,
  renderEditor,
  renderPublication,
  type Kind,
  type Publication,
} from './pages';

/** Directories, guest-post sites and blogs, on which a visitor or a test publishes pages. */
export async function startPublishers({
  stateFile,
  ...options
}: ListenOptions & { stateFile?: string } = {}) {
  const saved = stateFile && existsSync(stateFile) ? readFileSync(stateFile, 'utf8') : '[]';
  const published = new Map(JSON.parse(saved) as [string, Publication][]);

  function save(path: string, publication: Publication) {
    published.set(path, { condition: 'up', ...publication });
    if (stateFile) writeFileSync(stateFile, JSON.stringify([...published]));
    return path;
  }
  const add = (kind: Kind, publication: Publication) =>
    save(`/${kind}/${published.size + 1}`, publication);

  const app = new Hono();
  app.get('/', (c) =>
    c.html(renderDesk([...published].map(([path, { title }]) => ({ path, title })))),
  );
  app.on(['GET', 'POST'], '/edit/:kind/:id', async (c) => {
    const kind = c.req.param('kind') as Kind;
    if (!Object.hasOwn(kinds, kind)) return c.notFound();
    const path = `/${kind}/${c.req.param('id')}`;
    const existing = published.get(path);
    if (c.req.method === 'GET') {
      return c.html(renderEditor(kind, existing, existing && new URL(path, c.req.url).href));
    }
    const typed = { title: '', ...Object.fromEntries(new URLSearchParams(await c.req.text())) };
    return c.redirect(`/edit${existing ? save(path, typed) : add(kind, typed)}`, 303);
  });
  app.get('/:kind/:id', (c) => {
    const publication = published.get(c.req.path);
    if (!publication || publication.condition === 'gone') return c.notFound();
    const isRobot = /bot/i.test(c.req.header('user-agent') ?? 'bot');
    if (publication.condition === 'blocked' && isRobot) {
      return c.html(page(PROVIDER, 'Just a moment…', html`<p>Checking your browser.</p>`), 403);
    }
    return c.html(renderPublication(publication));
  });
  app.notFound((c) => c.html(page(PROVIDER, 'Page not found', html``), 404));

  const server = await listen(app, options);
  return {
    ...server,
    /** Returns the new page's address. */
    publish: (kind: Kind, publication: Publication) => server.url + add(kind, publication),
    change(url: string, changes: Partial<Publication>) {
      const { pathname } = new URL(url);
      save(pathname, { ...published.get(pathname)!, ...changes });
    },
  };
}
