import type { InputScores } from '@local-seo/core/score';
import { date, index, json, pgTable, uuid } from 'drizzle-orm/pg-core';

import { locationPolicy } from '../locations/schema';
import { metricHistories } from '../performance/schema';
import { workspaceId } from '../workspaces/schema';

/** A location's scores. They go with the history that they were made from. */
export const scores = pgTable(
  'scores',
  {
    locationId: uuid()
      .primaryKey()
      .references(() => metricHistories.locationId, { onDelete: 'cascade' }),
    workspaceId: workspaceId(),
    /** The Monday of its newest fully settled week. */
    week: date().notNull(),
    /** Up to twelve weeks, newest first. Empty while it is collecting data. */
    signals: json()
      .$type<[discovery: number, engagement: number, conversion: number][]>()
      .notNull(),
    /** Of the newest week. */
    inputs: json().$type<InputScores>(),
    expectedOn: date(),
  },
  (table) => [index().on(table.workspaceId), locationPolicy()],
);
