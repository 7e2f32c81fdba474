import { setTimeout as sleep } from 'node:timers/promises';

import { Hono } from 'hono';

import type { Database } from '../database/database';

const READY_WITHIN_MS = 3000;

/** `/healthz`: the process is up. `/readyz`: its database answers too. */
export const createHealth = ({ pool }: Database) =>
  new Hono()
    .get('/healthz', (http) => http.json({ status: 'ok' }))
    .get('/readyz', async (http) => {
      const answer = pool.query('select').then(Boolean, () => false);
      const isReady = await Promise.race([answer, sleep(READY_WITHIN_MS, false, { ref: false })]);
      return isReady
        ? http.json({ status: 'ok' })
        : http.json({ status: 'database unavailable' }, 503);
    });
