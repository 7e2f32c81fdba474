import { bigint, integer, pgTable, text, timestamp, varchar } from 'drizzle-orm/pg-core';

export const pacers = pgTable('pacers', {
  key: text().primaryKey(),
  nextSlot: timestamp({ withTimezone: true }).notNull(),
});

/** In the layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
