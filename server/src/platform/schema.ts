import { bigint, integer, pgTable, text, timestamp, varchar } from 'drizzle-orm/pg-core';

export const pacers = pgTable('pacers', {
  key: text().primaryKey(),
  nextSlot: timestamp({ withTimezone: true }).notNull(),
});

/** The keys that stored values may be sealed with, by an id that reveals nothing of them. */
export const secretKeys = pgTable('secret_keys', { id: text().primaryKey() });

/** In the layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
