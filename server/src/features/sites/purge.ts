import { and, eq, inArray } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { anyOf } from '../../platform/database/columns';
import { profileRules } from './profile-issues';
import { issues, siteLocations } from './schema';
import { lockSite, retallyPages, retallySite } from './tally';

/** These issues hold Google's content. Any that a site's other profiles cause return with its next audit. */
export const purgeProfileIssues = (
  { db }: Deps,
  { workspaceId, locationIds }: { workspaceId: string; locationIds: string[] },
) =>
  db.tenant({ workspaceId }, async (tx) => {
    const linked = await tx
      .selectDistinct({ siteId: siteLocations.siteId })
      .from(siteLocations)
      .where(anyOf(siteLocations.locationId, locationIds))
      .orderBy(siteLocations.siteId);
    for (const { siteId } of linked) {
      await lockSite(tx, siteId);
      const gone = await tx
        .delete(issues)
        .where(and(eq(issues.siteId, siteId), inArray(issues.rule, profileRules)))
        .returning({ pageId: issues.pageId });
      if (gone.length === 0) continue;
      await retallyPages(tx, [...new Set(gone.map(({ pageId }) => pageId))]);
      await retallySite(tx, siteId);
    }
  });
