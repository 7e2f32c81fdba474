import { dayOf } from '@local-seo/core/days';
import { AppError, type FieldErrors } from '@local-seo/core/errors';
import { and, desc, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { findSite } from '../sites/lookup';
import { readDay, readProvider, readRating, Refusal } from './cells';
import { domainRatings } from './schema';

const { rating, provider, day } = domainRatings;

/** Newest first. */
export const listRatings = (tx: Tx, siteId: string) =>
  tx
    .select({ rating, provider, day })
    .from(domainRatings)
    .where(eq(domainRatings.siteId, siteId))
    .orderBy(desc(day), provider);

/** Takes the values as typed. A second rating by one provider on one day replaces the first. */
export async function addRating(
  { clock }: Deps,
  tx: Tx,
  input: { siteId: string; day: string; rating: string; provider: string },
) {
  const { id: siteId, workspaceId } = await findSite(tx, input.siteId);
  const today = dayOf(clock.now());
  const known = await listRatings(tx, siteId);
  const read = {
    day: input.day.trim() ? readDay(input.day, { today }) : today,
    rating: readRating(input.rating),
    provider: readProvider(
      input.provider,
      known.map((row) => row.provider),
    ),
  };
  const fields: FieldErrors = {};
  for (const [name, value] of Object.entries(read)) {
    if (value instanceof Refusal) fields[name] = value.message;
  }
  if (
    read.day instanceof Refusal ||
    read.rating instanceof Refusal ||
    read.provider instanceof Refusal
  ) {
    throw new AppError('invalid_input', Object.values(fields).join(' '), fields);
  }
  const row = { day: read.day, rating: read.rating, provider: read.provider };
  await tx
    .insert(domainRatings)
    .values({ siteId, workspaceId, ...row })
    .onConflictDoUpdate({ target: [domainRatings.siteId, provider, day], set: row });
  return row;
}

export async function removeRating(tx: Tx, key: { siteId: string; provider: string; day: string }) {
  await tx
    .delete(domainRatings)
    .where(and(eq(domainRatings.siteId, key.siteId), eq(provider, key.provider), eq(day, key.day)));
}

/** Providers' scales differ, so a site's trend holds only the ratings of its latest provider. */
export async function trendsOf(tx: Tx, siteNames: Map<string, string>) {
  const rows = await tx
    .select({ siteId: domainRatings.siteId, rating, provider, day })
    .from(domainRatings)
    .where(anyOf(domainRatings.siteId, [...siteNames.keys()]))
    .orderBy(desc(day), provider);
  const trends = new Map<string, Omit<(typeof rows)[number], 'siteId'>[]>();
  for (const { siteId, ...point } of rows) {
    const ratings = trends.get(siteId);
    if (!ratings) trends.set(siteId, [point]);
    else if (ratings[0]?.provider === point.provider) ratings.unshift(point);
  }
  return [...siteNames].map(([siteId, site]) => ({
    siteId,
    site,
    ratings: trends.get(siteId) ?? [],
  }));
}
