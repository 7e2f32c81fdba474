import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import { html, raw } from 'hono/html';

export interface ListenOptions {
  host?: string;
  port?: number;
}

export interface Listening {
  url: string;
  close: () => Promise<void>;
}

/** Serves a stand-in, by default on a free loopback port. */
export async function listen(
  app: Pick<Hono, 'fetch'>,
  { host = '127.0.0.1', port = 0 }: ListenOptions = {},
): Promise<Listening> {
  // Stand-ins share a process with the code under test, so they leave its globals alone.
  const handle = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void handle(request, response));
  // A busy client could otherwise reuse a connection at the moment that it is closed.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

const styles = `
:root{color-scheme:light dark;--canvas:#f6f7f9;--surface:#fff;--line:#e2e5ea;--outline:#7a8494;--text:#151a23;--muted:#566070;--accent:#2453d6;--on-accent:#fff;--notice:#8a5600}
@media(prefers-color-scheme:dark){:root{--canvas:#0e1116;--surface:#171b22;--line:#2a303b;--outline:#737e90;--text:#edf0f5;--muted:#a2acbb;--accent:#8aabff;--on-accent:#0e1116;--notice:#edb95a}}
*{box-sizing:border-box}
body{margin:0;padding:16px;background:var(--canvas);color:var(--text);font:16px/24px system-ui,sans-serif;overflow-wrap:anywhere}
main{max-width:440px;margin:8vh auto;padding:24px;background:var(--surface);border:1px solid var(--line);border-radius:12px}
h1{margin:0 0 8px;font-size:24px;line-height:32px;font-weight:600}
small,.muted{color:var(--muted);font-size:14px;line-height:20px}
.notice{margin:0 0 24px;padding:8px 12px;border:1px dashed;border-radius:8px;color:var(--notice);font-size:14px;line-height:20px}
.choices{margin:16px 0 0;padding:0;list-style:none}
.choices a{display:grid;min-height:48px;padding:12px 8px;border-top:1px solid var(--line);color:inherit;text-decoration:none}
.choices a:hover{background:var(--canvas)}
label{display:flex;gap:12px;align-items:center;min-height:48px}
input[type=checkbox]{flex:none;width:24px;height:24px;margin:0;accent-color:var(--accent)}
.actions{display:flex;flex-wrap:wrap;gap:12px;margin-top:24px}
button{flex:1 1 auto;min-height:48px;padding:0 24px;border:1px solid var(--outline);border-radius:8px;background:none;color:inherit;font:inherit;font-weight:600;cursor:pointer}
button.primary{border-color:var(--accent);background:var(--accent);color:var(--on-accent)}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}`;

/**
 * A hosted page, marked so that nobody takes it for the provider's own.
 * Classes: `muted`, `choices` (a list of links), `actions` (a row of buttons), `primary`.
 */
export const page = (provider: string, title: string, body: ReturnType<typeof html>) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} (stand-in for ${provider})</title>
        ${raw(`<style>${styles}</style>`)}
      </head>
      <body>
        <main>
          <p class="notice">This page is a stand-in for ${provider}. Nothing here is real.</p>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
