import { Hono } from 'hono';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Database } from './database/database';

/** Prometheus metrics. They are served on a port of their own, never on the public one. */
export function createMonitoring({ pool }: Database) {
  const registry = new Registry();
  const registers = [registry];

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    registers,
  });
  const jobs = new Gauge({
    name: 'jobs',
    help: 'Unfinished and failed jobs',
    labelNames: ['name', 'state'],
    registers,
  });
  const delay = new Gauge({
    name: 'job_wait_seconds',
    help: 'How long the oldest ready job has waited',
    labelNames: ['name'],
    registers,
  });
  const waiting = new Gauge({
    name: 'database_waiting_queries',
    help: 'Queries that wait for a connection',
    registers,
  });

  async function measure() {
    const { rows } = await pool.query<{
      name: string;
      state: string;
      count: number;
      waited: number;
    }>(
      `select name, state, count(*)::int, greatest(0, extract(epoch from now() - min(start_after)))::float as waited
       from pgboss.job where state not in ('completed', 'cancelled') group by name, state`,
    );
    jobs.reset();
    delay.reset();
    for (const { name, state, count, waited } of rows) {
      jobs.set({ name, state }, count);
      if (state === 'created') delay.set({ name }, waited);
    }
    waiting.set(pool.waitingCount);
  }

  return {
    observeRequest: (route: string, status: number, milliseconds: number) =>
      requests.observe({ route, status }, milliseconds / 1000),
    createMetricsApp() {
      collectDefaultMetrics({ register: registry });
      return new Hono().get('/metrics', async (http) => {
        await measure();
        return http.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType });
      });
    },
  };
}
