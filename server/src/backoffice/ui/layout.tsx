/** @jsxImportSource hono/jsx */
import { deleteCookie, getCookie } from 'hono/cookie';
import type { Child, PropsWithChildren } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';

import { BASE, cookieOptions, type OfficeEnv } from '../visit';
import { Form } from './form';

const sections = [
  { name: 'Queue', path: '/orders', key: 'q' },
  { name: 'Refunds', path: '/refunds', key: 'r' },
  { name: 'Prices', path: '/prices', key: 'p' },
  { name: 'Directories', path: '/directories', key: 'd' },
  { name: 'Failed jobs', path: '/jobs', key: 'f' },
  { name: 'Staff', path: '/staff', key: 's' },
  { name: 'Audit trail', path: '/audit', key: 'a' },
];

const shortcuts = {
  '/': 'search',
  'j k': 'next and previous row',
  o: 'open',
  x: 'select',
  b: 'bulk update',
  'Ctrl Enter': 'save',
};

function Header({ email }: { email: string }) {
  const here = useRequestContext().req.path;
  return (
    <header>
      <a class="unseen" href="#content">
        Skip to content
      </a>
      <strong>Back office</strong>
      <nav aria-label="Sections">
        {sections.map(({ name, path, key }) => (
          <a
            href={BASE + path}
            data-key={key}
            aria-current={here.startsWith(BASE + path) ? 'page' : undefined}
          >
            {name}
          </a>
        ))}
      </nav>
      <Form action="/sign-out">
        <span class="muted">{email}</span>
        <button class="quiet">Sign out</button>
      </Form>
    </header>
  );
}

const Shortcuts = () => (
  <footer class="muted">
    <p class="row">
      {Object.entries(shortcuts).map(([keys, what]) => (
        <span>
          <kbd>{keys}</kbd> {what}
        </span>
      ))}
      <span>
        <kbd>g</kbd> then a section’s first letter goes there
      </span>
    </p>
  </footer>
);

export function Layout({
  title,
  actions,
  children,
}: PropsWithChildren<{ title: string; actions?: Child }>) {
  const http = useRequestContext<OfficeEnv>();
  const { deps, staff, refusal } = http.var;
  const done = getCookie(http, 'staff_notice');
  if (done) deleteCookie(http, 'staff_notice', cookieOptions(deps));
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{title} · Back office</title>
        <link rel="icon" href="/icon.svg" />
        <link rel="stylesheet" href={`${BASE}/assets/style.css`} />
        <script type="module" src={`${BASE}/assets/keys.js`} />
      </head>
      <body>
        {staff && <Header email={staff.email} />}
        <main id="content" class={staff ? undefined : 'narrow'}>
          {deps.notice && <p class="notice warning">{deps.notice}</p>}
          <div class="row">
            <h1>{title}</h1>
            {actions}
          </div>
          {done && (
            <p class="notice positive" role="status">
              {done}
            </p>
          )}
          {refusal && (
            <p class="notice negative" role="alert">
              Nothing was changed. {refusal.error.message}
            </p>
          )}
          {children}
        </main>
        {staff && <Shortcuts />}
      </body>
    </html>
  );
}
