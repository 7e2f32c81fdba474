import type { PgBoss } from 'pg-boss';

import type { Database } from './database/database';
import { policyOf, type Job, type JobRun } from './jobs';
import { describeError, type Log } from './log';

const POLL_MS = 2000;

/** Runs jobs in this process. A job has as many lanes as its `concurrency`. */
export function createWorkers(boss: PgBoss, db: Database, log: Log) {
  const running = new Set<AbortController>();
  const lanes: { name: string; workerId: string }[] = [];
  let isClosing = false;
  let poll: NodeJS.Timeout | undefined;

  /** Nothing announces that a delay has passed. One look for all lanes keeps an idle server idle. */
  async function wakeLanes() {
    await db.pool
      .query<{ name: string }>(
        `select distinct name from pgboss.job where state < 'active' and not blocked and start_after <= now()`,
      )
      .then(({ rows }) => {
        for (const { name, workerId } of lanes) {
          if (rows.some((row) => row.name === name)) boss.notifyWorker(workerId);
        }
      })
      .catch((err: unknown) => log.warn({ err }, 'job queue'));
    if (!isClosing) poll?.refresh();
  }

  async function work(job: Job, run: (data: object, run: JobRun) => Promise<unknown>) {
    const options = { notifyPollingIntervalSeconds: 60, ...(job.key && { groupConcurrency: 1 }) };
    poll ??= setTimeout(() => void wakeLanes(), POLL_MS);
    for (let lane = 0; lane < (job.concurrency ?? 1); lane++) {
      const workerId: string = await boss.work<object>(job.name, options, async ([task]) => {
        const { id, data, signal, retryCount } = task!;
        const closing = new AbortController();
        running.add(closing);
        if (isClosing) closing.abort();
        try {
          await run(data, {
            signal: AbortSignal.any([signal, closing.signal]),
            isRetry: retryCount > 0,
            isLastAttempt: retryCount >= policyOf(job).retryLimit,
          });
        } catch (err) {
          log[isClosing ? 'info' : 'error']({ err, job: job.name, id }, 'job failed');
          // pg-boss stores what is thrown.
          throw describeError(err);
        } finally {
          running.delete(closing);
          // Otherwise the worker would wait for its next poll before taking another.
          boss.notifyWorker(workerId);
        }
      });
      lanes.push({ name: job.name, workerId });
    }
  }

  return {
    work,
    interrupt() {
      isClosing = true;
      clearTimeout(poll);
      for (const closing of running) closing.abort();
    },
  };
}
