import type { StoredTerm } from '@local-seo/core/answers/search-terms';
import type { ProfileEdit } from '@local-seo/core/api/answers';
import { googleProblems } from '@local-seo/core/google-problems';
import { index, json, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';

import { id, instant } from '../../platform/database/columns';
import { locationId, locationPolicy } from '../locations/schema';
import { workspaceId } from '../workspaces/schema';

/** A location's search terms of one month. A month for which Google lists none has no row. */
export const searchTerms = pgTable(
  'search_terms',
  {
    locationId: locationId(),
    /** `YYYY-MM`. */
    month: text().notNull(),
    workspaceId: workspaceId(),
    fetchedAt: instant().notNull(),
    terms: json().$type<StoredTerm[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.locationId, table.month] }),
    index().on(table.workspaceId, table.month),
    locationPolicy(),
  ],
);

/** How fetching last went. A location without a row is due. */
export const searchTermSyncs = pgTable(
  'search_term_syncs',
  {
    locationId: locationId().primaryKey(),
    workspaceId: workspaceId(),
    dueAt: instant().notNull(),
    problem: text({ enum: googleProblems }),
  },
  (table) => [index().on(table.workspaceId), locationPolicy()],
);

export const profileChanges = pgTable(
  'profile_changes',
  {
    id: id(),
    workspaceId: workspaceId(),
    locationId: locationId(),
    /** Stands for the day and the edits, so that a job that runs twice records them once. */
    key: text().notNull(),
    edits: json().$type<ProfileEdit[]>().notNull(),
    noticedAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.locationId, table.key),
    index().on(table.workspaceId, table.noticedAt),
    locationPolicy(),
  ],
);
