import { sql } from 'drizzle-orm';

import { listTables } from './database/catalog';
import type { Tx } from './database/database';
import { secretKeys } from './schema';
import type { Secrets } from './secrets';
import { SetupError } from './setup-error';

/** Refuses a process that could not read what the database holds, and notes the key that it adds. */
export async function registerKey(tx: Tx, secrets: Secrets) {
  const used = await tx.select().from(secretKeys);
  const missing = used.find(({ id }) => !secrets.verifyingKey(id));
  if (missing) {
    throw new SetupError(
      `SECRET_KEY: this database holds values sealed with another key (id ${missing.id}). Set SECRET_KEY to that key or, when changing keys, list it in PREVIOUS_SECRET_KEYS.`,
    );
  }
  await tx.insert(secretKeys).values({ id: secrets.keyId }).onConflictDoNothing();
}

/** Seals everything again with the current key, and returns how many values that was. */
export const rotateKey = (db: Tx, secrets: Secrets) =>
  db.transaction(async (tx) => {
    const reseal = (sealed: string) => secrets.seal(secrets.open(sealed));
    const current = `${secrets.keyId}.%`;
    let count = 0;

    for (const { name, columns } of await listTables(tx)) {
      for (const sealed of columns.filter((column) => column.name.endsWith('_sealed'))) {
        const [table, column] = [sql.identifier(name), sql.identifier(sealed.name)];
        const { rows } = await tx.execute<{ old: string }>(
          sql`select ${column} as old from ${table} where ${column} not like ${current} for update`,
        );
        const old = rows.map((row) => row.old);
        await tx.execute(sql`update ${table} set ${column} = pair.resealed
          from unnest(${sql.param(old)}::text[], ${sql.param(old.map(reseal))}::text[]) as pair(sealed, resealed)
          where ${column} = pair.sealed`);
        count += old.length;
      }
    }

    const { rows: inJobs } = await tx.execute<{ id: string; key: string; value: string }>(sql`
      select id, key, value from pgboss.job, jsonb_each_text(data)
      where state <> 'completed' and key like '%Sealed' and value not like ${current}`);
    for (const { id, key, value } of inJobs) {
      await tx.execute(
        sql`update pgboss.job set data = data || ${JSON.stringify({ [key]: reseal(value) })} where id = ${id}`,
      );
    }

    await tx.delete(secretKeys).where(sql`${secretKeys.id} <> ${secrets.keyId}`);
    return count + inJobs.length;
  });
