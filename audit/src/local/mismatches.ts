import type { Business } from '../audit-result';
import { ProfileComparison } from './profile-comparison';
import { perPage } from './sightings';

/** A rule's check that one detail of each linked profile agrees with the site. */
export const mismatches = (
  comparison: 'differingPhone' | 'differingAddress',
  onProfile: (business: Business) => string | null,
) =>
  perPage((site) =>
    site.businesses.flatMap((business) => {
      const found = new ProfileComparison(business, site)[comparison]();
      if (!found) return [];
      const value = onProfile(business);
      const detail = `The Google profile of ${business.title} has ${value}.`;
      const thing = { element: value, current: found.thing, proposed: value, detail };
      return { page: found.page, thing };
    }),
  );
