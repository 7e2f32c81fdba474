import { googleProblems } from '@local-seo/core/google-problems';
import { date, index, pgTable, smallint, text } from 'drizzle-orm/pg-core';

import { bytes, instant } from '../../platform/database/columns';
import { locationId, locationPolicy } from '../locations/schema';
import { workspaceId } from '../workspaces/schema';

/** One row holds a location's whole history, which every sync replaces. See `history.ts`. */
export const metricHistories = pgTable(
  'metric_histories',
  {
    locationId: locationId().primaryKey(),
    workspaceId: workspaceId(),
    firstDay: date().notNull(),
    /** As of the fetch: zeros that were unfinished then stay provisional until the next one. */
    settledDay: date().notNull(),
    /** Null for a location that has never had a view. */
    firstViewDay: date(),
    bytesPerCount: smallint().notNull(),
    fetchedAt: instant().notNull(),
    counts: bytes().notNull(),
  },
  (table) => [index().on(table.workspaceId), locationPolicy()],
);

/** How fetching last went. A location without a row is due. */
export const metricSyncs = pgTable(
  'metric_syncs',
  {
    locationId: locationId().primaryKey(),
    workspaceId: workspaceId(),
    triedAt: instant().notNull(),
    dueAt: instant().notNull(),
    failures: smallint().notNull(),
    problem: text({ enum: googleProblems }),
  },
  (table) => [index().on(table.workspaceId), locationPolicy()],
);
