import { addDays, dayOf } from '@local-seo/core/days';
import { HISTORY_DAYS } from '@local-seo/core/periods';
import { sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { listTables, readRows, type Table } from '../../platform/database/catalog';
import type { Tx } from '../../platform/database/database';
import { zipStream, type ZipEntry } from '../../platform/zip';
import { dailyFiguresCsv } from '../performance/daily-csv';
import { ownedWorkspaceIds } from './service';

const has = (table: Table, column: string) => table.columns.some(({ name }) => name === column);

/** No credential leaves, and packed counts leave as `daily-figures.csv`. */
const shownColumns = (table: Table) =>
  table.columns
    .filter(({ name, type }) => !/_(sealed|digest)$|token$/.test(name) && type !== 'bytea')
    .map(({ name }) => name);

async function* jsonLines(pages: AsyncIterable<string[]>) {
  for await (const rows of pages) yield `${rows.join('\n')}\n`;
}

async function* entries(deps: Deps, { userId }: Actor): AsyncIterable<ZipEntry> {
  const { db, clock } = deps;
  const tables = await listTables(db.system);
  const file = (
    folder: string,
    table: Table,
    run: Parameters<typeof readRows>[2],
    where = sql`true`,
  ) => ({
    name: `${folder}/${table.name}.jsonl`,
    content: jsonLines(readRows(table, shownColumns(table), run, where)),
  });

  for (const table of tables) {
    const column = table.name === 'users' ? 'id' : 'user_id';
    if (!has(table, column) || table.name === 'auth_flows') continue;
    yield file('you', table, (work) => work(db.system), sql`${sql.identifier(column)} = ${userId}`);
  }

  const today = dayOf(clock.now());
  const range = { from: addDays(today, -HISTORY_DAYS - 30), to: today };
  for (const { id: workspaceId } of await ownedWorkspaceIds(db.system, userId)) {
    const folder = `workspace-${workspaceId}`;
    const run = <T>(work: (tx: Tx) => Promise<T>) => db.tenant({ workspaceId }, work);
    for (const table of tables) if (table.hasPolicy) yield file(folder, table, run);
    yield {
      name: `${folder}/daily-figures.csv`,
      content: await dailyFiguresCsv(deps, { workspaceId }, {}, range),
    };
  }
}

/** Walks the database's own list of tables, so that a new feature's data is in it unasked. */
export const exportAccount = (deps: Deps, actor: Actor) => ({
  name: `local-seo-export-${dayOf(deps.clock.now())}.zip`,
  content: zipStream(entries(deps, actor)),
});
