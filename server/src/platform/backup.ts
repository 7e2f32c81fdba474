import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { columnList, listTables, readRows, type Table } from './database/catalog';
import type { Tx } from './database/database';
import { SetupError } from './setup-error';

// A backup is gzipped lines of `<name> <JSON>`: `local-seo-backup`, pages of each table's rows,
// `job` for each unfinished job, and `end`. Both engines read and write the same.
const HEADER = 'local-seo-backup';
const headerSchema = z.object({ format: z.literal(1), migration: z.string() });

/** These hold nothing worth keeping, and a new database has rows in them already. */
const SKIPPED = ['pacers', 'rate_limits', 'auth_flows'];

export type SavedJob = { name: string; data: object; delaySeconds: number };

const savedTables = async (tx: Tx) =>
  (await listTables(tx)).filter(({ name }) => !SKIPPED.includes(name));
const columnsOf = (table: Table) => table.columns.map(({ name }) => name);

async function newestMigration(tx: Tx) {
  const { rows } = await tx.execute<{ at: string }>(
    sql`select max(created_at)::text as at from drizzle.__drizzle_migrations`,
  );
  return rows[0]!.at;
}

async function* backupLines(tx: Tx) {
  yield `${HEADER} ${JSON.stringify({ format: 1, migration: await newestMigration(tx) })}\n`;
  for (const table of await savedTables(tx)) {
    for await (const rows of readRows(table, columnsOf(table), (work) => work(tx))) {
      // A `json` column may hold line breaks between its values.
      yield `${table.name} [${rows.join().replace(/[\r\n]/g, ' ')}]\n`;
    }
  }
  const jobs = await tx.execute<SavedJob>(sql`
    select name, data, greatest(0, extract(epoch from start_after - now()))::int as "delaySeconds"
    from pgboss.job where state not in ('completed', 'cancelled') order by created_on`);
  for (const job of jobs.rows) yield `job ${JSON.stringify(job)}\n`;
  yield 'end {}\n';
}

/** Writes one consistent snapshot. The file appears only when it is whole. */
export async function writeBackup(db: Tx, path: string) {
  if (existsSync(path)) throw new SetupError(`${path} exists already. Choose another name.`);
  const draft = `${path}.part`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          backupLines(tx),
          createGzip(),
          createWriteStream(draft, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

async function* readLines(path: string) {
  const input = createGunzip();
  // A failure reaches the reader below, through `input`.
  pipeline(createReadStream(path), input).catch(() => {});
  try {
    for await (const line of createInterface({ input })) {
      const space = line.indexOf(' ');
      yield { name: line.slice(0, space), json: line.slice(space + 1) };
    }
  } catch (error) {
    throw new SetupError(`${path} cannot be read as a backup: ${(error as Error).message}.`);
  }
}

/** Lifts the foreign keys, so that tables can load in any order, and checks them all at the end. */
async function withoutForeignKeys(tx: Tx, load: () => Promise<void>) {
  const { rows } = await tx.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const { drop } of rows) await tx.execute(sql.raw(drop));
  await load();
  for (const { add } of rows) await tx.execute(sql.raw(add));
}

async function advanceSequences(tx: Tx) {
  const { rows } = await tx.execute<{ statement: string }>(sql`
    select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
    from information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) sequence
    where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`);
  for (const { statement } of rows) await tx.execute(sql.raw(statement));
}

/** Loads a backup into a database without users, in the caller's transaction. */
export async function loadBackup(tx: Tx, path: string, enqueue: (job: SavedJob) => Promise<void>) {
  if ((await tx.execute(sql`select from users limit 1`)).rows.length > 0) {
    throw new SetupError('This database is in use. Restore into a new database or DATA_DIR.');
  }
  const lines = readLines(path);
  const first = (await lines.next()).value;
  const header = first?.name === HEADER && headerSchema.safeParse(JSON.parse(first.json)).data;
  if (!header) throw new SetupError(`${path} is not a backup that this release can read.`);
  if (header.migration !== (await newestMigration(tx))) {
    throw new SetupError(
      'That backup is from another release. Restore it with that one, then upgrade.',
    );
  }

  const tables = await savedTables(tx);
  await withoutForeignKeys(tx, async () => {
    for (const { name } of tables) await tx.execute(sql`delete from ${sql.identifier(name)}`);
    for await (const { name, json } of lines) {
      if (name === 'end') return;
      const table = tables.find((known) => known.name === name);
      if (table) {
        const [target, columns] = [sql.identifier(name), columnList(columnsOf(table))];
        await tx.execute(sql`insert into ${target} (${columns}) overriding system value
          select ${columns} from json_populate_recordset(null::${target}, ${json})`);
      } else if (name === 'job') await enqueue(JSON.parse(json) as SavedJob);
      else throw new SetupError(`${path} holds an unknown table, ${name}.`);
    }
    throw new SetupError(`${path} is cut short.`);
  });
  await advanceSequences(tx);
}
