import { sql, type SQLWrapper } from 'drizzle-orm';
import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** Has no default: times come from the clock that is passed in. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** `inArray` as one parameter, so that a list may be of any length. */
export const anyOf = (column: SQLWrapper, values: readonly string[]) =>
  sql`${column} = any(${sql.param(values)})`;

/** In an upsert, the value that the column would have been inserted with. */
export const excluded = (column: string) => sql`excluded.${sql.identifier(column)}`;
