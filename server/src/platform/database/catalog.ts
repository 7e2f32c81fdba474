import { sql } from 'drizzle-orm';

import type { Tx } from './database';

export type Table = {
  name: string;
  /** Without generated ones. */
  columns: { name: string; type: string }[];
  key: string[];
  /** Whether tenant transactions can read it. */
  hasPolicy: boolean;
};

/** Our tables as the database knows them, for work that must not miss a new one. */
export async function listTables(tx: Tx) {
  const { rows } = await tx.execute<Table>(sql`
    select relname as name, relrowsecurity as "hasPolicy",
      (select json_agg(json_build_object('name', attname, 'type', atttypid::regtype::text) order by attnum)
        from pg_attribute
        where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
      (select coalesce(json_agg(attname order by array_position(conkey, attnum)), '[]')
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
        where conrelid = t.oid and contype = 'p') as key
    from pg_class t
    where relkind = 'r' and relnamespace = 'public'::regnamespace
    order by relname`);
  return rows;
}

export const columnList = (names: string[]) =>
  sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );

const PAGE_SIZE = 2000;

/** A table's rows as JSON texts, a page at a time. `run` gives each page its transaction. */
export async function* readRows(
  table: Table,
  columns: string[],
  run: <T>(work: (tx: Tx) => Promise<T>) => Promise<T>,
  where = sql`true`,
) {
  const name = sql.identifier(table.name);
  const key = columnList(table.key);
  let after = sql`true`;
  for (;;) {
    const { rows } = await run((tx) =>
      tx.execute<{ json: string; place: string }>(sql`
        select (select to_json(shown) from (select ${columnList(columns)}) shown)::text as json,
          (select to_json(place) from (select ${key}) place)::text as place
        from ${name} where ${where} and ${after} order by ${key} limit ${PAGE_SIZE}`),
    );
    if (rows.length > 0) yield rows.map(({ json }) => json);
    if (rows.length < PAGE_SIZE) return;
    after = sql`(${key}) > (select ${key} from json_populate_record(null::${name}, ${rows.at(-1)!.place}))`;
  }
}
