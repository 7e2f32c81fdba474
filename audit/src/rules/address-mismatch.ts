import { formatAddress } from '@local-seo/core/profile';
import { ProfileComparison } from '../local/profile-comparison';
import { perPage } from '../local/sightings';
import type { Rule } from '../rule';

export const addressMismatch: Rule = {
  id: 'address-mismatch',
  type: 'other',
  severity: 'high',
  title: 'Address differs from your Google profile',
  why: 'Customers may go to the wrong door, and Google trusts a business less when its details disagree.',
  fix: 'Correct whichever is out of date: the site, its LocalBusiness markup or the profile.',
  checkSite: perPage((site) =>
    site.businesses.flatMap((business) => {
      const found = new ProfileComparison(business, site).differingAddress();
      if (!found || !business.address) return [];
      const address = formatAddress(business.address);
      const detail = `The Google profile of ${business.title} has ${address}.`;
      return {
        page: found.page,
        thing: { element: address, current: found.thing, proposed: address, detail },
      };
    }),
  ),
};
