import { strFromU8, unzipSync } from 'fflate';
import type pg from 'pg';

type Query = (text: string) => Promise<pg.QueryResultRow[]>;

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export const idsIn = (value: unknown) => JSON.stringify(value).match(UUID) ?? [];

/** Every row of every table as `<table> <JSON>`. It asks the database, so none can be missed. */
export async function allRows(query: Query, schemas = ['public']): Promise<string[]> {
  const tables = await query(`select oid::regclass::text as name from pg_class
    where relkind in ('r', 'p') and not relispartition
      and relnamespace::regnamespace::text in ('${schemas.join("', '")}')`);
  const selects = tables.map(
    ({ name }) => `select '${name} ' || to_jsonb(t)::text as row from ${name} t`,
  );
  return (await query(selects.join(' union all '))).map(({ row }) => String(row)).sort();
}

export const tableOf = (row: string) => row.slice(0, row.indexOf(' '));

/** The rows that were added, changed or removed. */
export function difference(before: string[], after: string[]) {
  const [old, now] = [new Set(before), new Set(after)];
  return [...before.filter((row) => !now.has(row)), ...after.filter((row) => !old.has(row))];
}

/** What gives something away: some words, and ids. */
export function tracer(words: string[], ids: string[]) {
  const known = new Set(ids);
  const find = (text: string): string[] => [
    ...words.filter((word) => text.toLowerCase().includes(word)),
    ...(text.match(UUID) ?? []).filter((id) => known.has(id)),
  ];
  return {
    find,
    /** Learns the id of every row that mentions it, and of the rows that mention those. */
    follow(rows: string[]) {
      const parsed = rows.map((row) => ({ row, id: JSON.parse(row.slice(row.indexOf(' '))).id }));
      for (let size = -1; size < known.size;) {
        size = known.size;
        for (const { row, id } of parsed) if (!known.has(id) && find(row).length > 0) known.add(id);
        known.delete(undefined!);
      }
    },
  };
}

export const unzip = (bytes: Uint8Array) =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, file]) => [name, strFromU8(file)]),
  );

/** A reply with its headers and body as one text, and an archive unpacked. */
export async function readReply(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isZip = response.headers.get('content-type') === 'application/zip';
  const body = isZip ? Object.entries(unzip(bytes)).join('\n') : bytes.toString();
  const { status, ok } = response;
  return { status, ok, body, text: `${response.headers.get('content-disposition')}\n${body}` };
}
