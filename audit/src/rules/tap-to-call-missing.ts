import { dialsOn, markedOn } from '../local/sightings';
import type { Rule } from '../rule';

export const tapToCallMissing: Rule = {
  id: 'tap-to-call-missing',
  type: 'other',
  severity: 'low',
  title: 'Site has no tap-to-call link',
  why: 'Most local customers are on a phone, and one tap brings more calls than a number to copy.',
  fix: 'Make your phone number a link whose address is “tel:” and the number.',
  on: 'start',
  checkSite(_home, site) {
    const phones = [
      ...site.businesses.map(({ phone }) => phone),
      ...markedOn(site).flatMap(({ thing }) => thing.phones),
    ];
    return phones.some(Boolean) && dialsOn(site).length === 0 && {};
  },
};
