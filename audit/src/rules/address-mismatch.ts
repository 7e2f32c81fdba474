import { formatAddress } from '@local-seo/core/profile';
import { mismatches } from '../local/mismatches';
import type { Rule } from '../rule';

export const addressMismatch: Rule = {
  id: 'address-mismatch',
  type: 'other',
  severity: 'high',
  title: 'Address differs from your Google profile',
  why: 'Customers may go to the wrong door, and Google trusts a business less when its details disagree.',
  fix: 'Correct whichever is out of date: the site, its LocalBusiness markup or the profile.',
  checkSite: mismatches('differingAddress', ({ address }) => address && formatAddress(address)),
};
