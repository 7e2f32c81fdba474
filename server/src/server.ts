import { createApp } from './app';
import { openDeps, type DepsOptions } from './deps';
import { features } from './features/all';
import { onSchedule } from './platform/feature';
import { createHealth } from './platform/http/health';
import { listen, type Listener } from './platform/http/listener';

export type ServerRole = 'api' | 'worker' | 'all';

interface ServerOptions extends Omit<DepsOptions, 'localUrl'> {
  role: ServerRole;
  /** Off where the caller starts the sweeps itself. */
  schedule?: boolean;
  warmUp?: boolean;
}

export const jobHandlers = [
  ...features.flatMap((feature) => feature.jobs ?? []),
  onSchedule('45 * * * *', 'remove-finished-jobs', ({ queue }) => queue.removeFinished()),
];

export async function startServer(listener: Listener, options: ServerOptions) {
  const { role, schedule = true } = options;
  const deps = await openDeps({ ...options, localUrl: listener.url }, jobHandlers);
  const { queue, db } = deps;

  // A live server must not stall at its first payment. Tests and the demo would rather start soon.
  if (options.warmUp) await deps.square?.warmUp();

  if (role !== 'api') {
    await queue.reclaimAbandoned();
    for (const { job, run } of jobHandlers) {
      await queue.work(job, (data, attempt) => run(deps, data, attempt));
    }
    if (schedule) await queue.schedule();
  }
  listener.serve(role === 'worker' ? createHealth(db) : createApp(deps));
  const { METRICS_HOST, METRICS_PORT } = deps.config;
  const metrics = METRICS_PORT === undefined ? null : await listen(METRICS_HOST, METRICS_PORT);
  metrics?.serve(deps.monitoring.createMetricsApp());

  return {
    deps,
    async close() {
      await listener.close();
      await queue.close();
      await metrics?.close();
      await deps.dispatcher.destroy();
      await db.close();
    },
  };
}
