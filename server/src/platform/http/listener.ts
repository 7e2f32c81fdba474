import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';

import { SetupError } from '../setup-error';

/** Takes the port before anything else starts, so that the address is known and a clash is early. */
export async function listen(host: string, port: number) {
  let handle: Hono['fetch'] = () => new Response('Starting', { status: 503 });
  const server = createServer(getRequestListener((request, env) => handle(request, env)));
  // Longer than the idle time of common proxies, which would otherwise reuse a closed socket.
  server.keepAliveTimeout = 75_000;
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
  });
  const shownHost = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const authority = shownHost.includes(':') ? `[${shownHost}]` : shownHost;

  return {
    url: `http://${authority}:${(server.address() as AddressInfo).port}`,
    serve: (app: Hono) => void (handle = app.fetch),
    /** Lets running requests finish, for a while. */
    async close() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), 10_000);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}

export type Listener = Awaited<ReturnType<typeof listen>>;
