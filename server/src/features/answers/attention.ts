import type { AttentionEntry } from '@local-seo/core/api/answers';
import type { Selection } from '@local-seo/core/api/common';
import type { ProfileStatus } from '@local-seo/core/profile';
import { hasRole } from '@local-seo/core/roles';
import { and, countDistinct, eq, inArray, sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { anyOf } from '../../platform/database/columns';
import type { Tx } from '../../platform/database/database';
import { connections } from '../connections/schema';
import { fixes } from '../fixes/schema';
import { ordersWaitingOnCustomer } from '../growth/digest';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle } from '../locations/service';
import { loadReviewStandings } from '../reviews/figures';
import { selectedSites } from '../sites/lookup';
import { issues } from '../sites/schema';
import {
  connectionEntries,
  dropEntries,
  fixEntries,
  orderEntries,
  reviewEntries,
  statusEntries,
} from './attention-entries';
import { loadDrops } from './drops';

/** Fixes that an audit found undone, and whose issue nobody has fixed again or ignored since. */
async function loadLostFixes(tx: Tx, selection: Selection) {
  const sites = new Map((await selectedSites(tx, selection)).map((site) => [site.id, site.label]));
  if (sites.size === 0) return [];
  const rows = await tx
    .select({ id: fixes.siteId, count: countDistinct(fixes.targetKey) })
    .from(fixes)
    .innerJoin(issues, sql`${issues.id} = any(${fixes.issueIds})`)
    .where(
      and(
        anyOf(fixes.siteId, [...sites.keys()]),
        eq(fixes.state, 'reopened'),
        inArray(issues.state, ['open', 'failed']),
        eq(issues.ignored, false),
        eq(issues.retired, false),
      ),
    )
    .groupBy(fixes.siteId);
  return rows
    .map((row) => ({ ...row, title: sites.get(row.id)! }))
    .sort((a, b) => b.count - a.count);
}

/** First what stops all data or hides a listing, then what customers see, then our own work. */
export async function getAttention(deps: Deps, actor: Actor, selection: Selection) {
  const now = deps.clock.now();
  const { rows, standings, drops, lost } = await deps.db.tenant(actor, async (tx) => {
    const where = await selected(tx, selection);
    const found = await tx
      .select({
        id: locations.id,
        title: locations.title,
        status: sql<ProfileStatus | null>`${locations.profile} ->> 'status'`,
        isCutOff: sql<boolean>`${connections.id} is null or ${connections.deadSince} is not null`,
      })
      .from(locations)
      .leftJoin(connections, eq(connections.id, locations.connectionId))
      .where(where);
    const ids = found.map(({ id }) => id);
    return {
      rows: found,
      standings: await loadReviewStandings(tx, ids, now),
      drops: await loadDrops(tx, where, now),
      lost: await loadLostFixes(tx, selection),
    };
  });
  const waiting = await ordersWaitingOnCustomer(deps, actor, selection);

  const cutOff = rows.filter(({ isCutOff }) => isCutOff).sort(byTitle);
  const whose = (status: ProfileStatus) =>
    rows.filter((row) => row.status === status).sort(byTitle);
  const poor = rows
    .flatMap(({ id, title }) => {
      const { poorUnanswered: count, newestPoorId } = standings.get(id) ?? {};
      return count && newestPoorId ? { title, count, newestPoorId } : [];
    })
    .sort((a, b) => b.count - a.count || byTitle(a, b));
  const within = selection.group
    ? `group=${selection.group}`
    : `location=${selection.location ?? 'all'}`;

  const entries: AttentionEntry[] = [
    ...connectionEntries(cutOff, hasRole(actor.role, 'manager') && !actor.limits),
    ...statusEntries('suspended', whose('suspended'), within),
    ...reviewEntries(poor, { within, now, mayReply: hasRole(actor.role, 'responder') }),
    ...dropEntries(drops, within),
    ...fixEntries(lost),
    ...orderEntries(waiting, within),
    ...statusEntries('unverified', whose('unverified'), within),
  ];
  return { entries };
}
