import type { Selection } from '@local-seo/core/api/common';
import { sql } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Scope } from '../../platform/database/tenancy';
import { locations } from '../locations/schema';
import { selected } from '../locations/selection';
import { byTitle } from '../locations/service';

/** Google's own link, unchanged: every customer lands on the same form. */
export const listReviewLinks = ({ db }: Deps, scope: Scope, selection: Selection) =>
  db.tenant(scope, async (tx) => {
    const url = sql<string | null>`${locations.profile} ->> 'reviewUrl'`;
    const links = await tx
      .select({ locationId: locations.id, title: locations.title, url })
      .from(locations)
      .where(await selected(tx, selection));
    return links.sort(byTitle);
  });
