import { ProfileComparison } from '../local/profile-comparison';
import { perPage } from '../local/sightings';
import type { Rule } from '../rule';

export const phoneMismatch: Rule = {
  id: 'phone-mismatch',
  type: 'other',
  severity: 'high',
  title: 'Phone number differs from your Google profile',
  why: 'Customers may ring an old number, and Google trusts a business less when its details disagree.',
  fix: 'Correct whichever is out of date: the site, its LocalBusiness markup or the profile. A call-tracking number can be ignored.',
  checkSite: perPage((site) =>
    site.businesses.flatMap((business) => {
      const found = new ProfileComparison(business, site).differingPhone();
      if (!found) return [];
      const { phone, title } = business;
      const detail = `The Google profile of ${title} has ${phone}.`;
      return {
        page: found.page,
        thing: { element: phone, current: found.thing, proposed: phone, detail },
      };
    }),
  ),
};
