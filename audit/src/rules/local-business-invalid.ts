import { markedOn, perPage } from '../local/sightings';
import type { Rule } from '../rule';

export const localBusinessInvalid: Rule = {
  id: 'local-business-invalid',
  type: 'other',
  severity: 'medium',
  title: 'LocalBusiness markup is incomplete',
  why: 'Google uses the markup only if it has both a name and an address.',
  fix: 'Fill in the business’s name and address in your SEO plugin or JSON-LD block.',
  checkSite: perPage((site) => {
    const hidesAddress = site.businesses.some(({ serviceAreaOnly }) => serviceAreaOnly);
    return markedOn(site).flatMap(({ page, thing: { name, lacks } }) => {
      const lacking = lacks.filter((property) => property !== 'address' || !hidesAddress);
      const detail = `It has no ${lacking.join(' and no ')}.`;
      return lacking.length > 0 ? { page, thing: { element: name, current: name, detail } } : [];
    });
  }),
};
