import { mismatches } from '../local/mismatches';
import type { Rule } from '../rule';

export const phoneMismatch: Rule = {
  id: 'phone-mismatch',
  type: 'other',
  severity: 'high',
  title: 'Phone number differs from your Google profile',
  why: 'Customers may ring an old number, and Google trusts a business less when its details disagree.',
  fix: 'Correct whichever is out of date: the site, its LocalBusiness markup or the profile. A call-tracking number can be ignored.',
  checkSite: mismatches('differingPhone', ({ phone }) => phone),
};
