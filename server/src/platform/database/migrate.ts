import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as runMigrations } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

import { assetPath } from '../assets';
import { TENANT_ROLE } from './tenancy';

// Roles belong to the whole cluster, so a migration cannot own this one.
const createRole = `do $$ begin
  if not exists (select from pg_roles where rolname = '${TENANT_ROLE}') then
    create role ${TENANT_ROLE} nologin;
  end if;
  begin
    set local role ${TENANT_ROLE};
    reset role;
  exception when insufficient_privilege then
    grant ${TENANT_ROLE} to current_user;
  end;
exception when unique_violation or duplicate_object then null;
end $$`;

const grantTables = `do $$ declare name text; begin
  grant usage on schema public, pgboss to ${TENANT_ROLE};
  grant select, insert on all tables in schema pgboss to ${TENANT_ROLE};
  for name in select distinct tablename from pg_policies where schemaname = 'public' loop
    execute format('grant select, insert, update, delete on %I to ${TENANT_ROLE}', name);
  end loop;
end $$`;

/** Safe to run from several processes at once. `installQueue` is the queue's SQL for a new database. */
export async function migrate(pool: pg.Pool, installQueue: string) {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('local-seo migrations'))`);
    await client.query(createRole);
    await runMigrations(drizzle(client), { migrationsFolder: assetPath('server/migrations') });
    const queue = await client.query(`select from pg_namespace where nspname = 'pgboss'`);
    if (queue.rows.length === 0) await client.query(installQueue);
    await client.query(grantTables);
  } finally {
    await client.query('select pg_advisory_unlock_all()').finally(() => client.release());
  }
}
