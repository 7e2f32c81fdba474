import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';

import type { Config } from '../platform/config';
import type { Database } from '../platform/database/database';
import type { Log } from '../platform/log';
import { SetupError } from '../platform/setup-error';

/** Runs one task on the configured database. Only `restore` may make a new one. */
async function withDatabase(
  task: (db: Database, config: Config, log: Log) => Promise<string>,
  { mayCreate = false } = {},
) {
  const { readConfig } = await import('../platform/config');
  const { openDatabase } = await import('../platform/database/database');
  const { createLog } = await import('../platform/log');
  const config = readConfig(process.env);
  if (!mayCreate && !config.DATABASE_URL && !existsSync(join(config.DATA_DIR, 'database'))) {
    throw new SetupError(
      `There is no database in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  const log = createLog('error');
  const db = await openDatabase(config, log);
  console.log(await task(db, config, log).finally(db.close));
}

const keyPlace = ({ SECRET_KEY, DATA_DIR }: Config) =>
  SECRET_KEY ? 'SECRET_KEY' : join(DATA_DIR, 'secret.key');

export const backupCommand = new Command('backup')
  .description('write the database to a file. With the embedded one, stop the server first')
  .argument('<file>')
  .action((file: string) =>
    withDatabase(async (db, config) => {
      const { writeBackup } = await import('../platform/backup');
      await writeBackup(db.system, file);
      return [
        `Wrote ${file}.`,
        `Its tokens and credentials are encrypted, and the key is not in it: keep ${keyPlace(config)} safe, elsewhere.`,
        "It holds Google's content, so delete it within 30 days of when that was fetched.",
      ].join('\n');
    }),
  );

export const restoreCommand = new Command('restore')
  .description('load a backup into a new database of either kind, all or nothing')
  .argument('<file>')
  .action((file: string) =>
    withDatabase(
      async (db, config, log) => {
        const { loadBackup } = await import('../platform/backup');
        const { registerKey } = await import('../platform/key-rotation');
        const { openQueue } = await import('../platform/queue');
        const { createSecrets } = await import('../platform/secrets');
        const { jobHandlers } = await import('../server');
        const queue = await openQueue(config, db, log, jobHandlers);
        await db.system
          .transaction(async (tx) => {
            await loadBackup(tx, file, async ({ name, data, delaySeconds }) => {
              // Sweeps and the queue's own jobs come round again by themselves.
              const handler = jobHandlers.find(({ job, cron }) => job.name === name && !cron);
              if (handler) await queue.enqueue(tx, handler.job, data, { delaySeconds });
            });
            await registerKey(tx, createSecrets(config));
          })
          .finally(queue.close);
        return `Restored ${file}.`;
      },
      { mayCreate: true },
    ),
  );

export const rotateKeyCommand = new Command('rotate-key')
  .description(
    'encrypt stored secrets again with SECRET_KEY, reading them with PREVIOUS_SECRET_KEYS',
  )
  .action(() =>
    withDatabase(async (db, config) => {
      const { registerKey, rotateKey } = await import('../platform/key-rotation');
      const { createSecrets } = await import('../platform/secrets');
      const secrets = createSecrets(config);
      await registerKey(db.system, secrets);
      const count = await rotateKey(db.system, secrets);
      return `Encrypted ${count} values again. Removing PREVIOUS_SECRET_KEYS now signs out the sessions that began under them.`;
    }),
  );
