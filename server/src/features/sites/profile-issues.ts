// Issues that compare the site with a linked Google profile.
import type { Business } from '@local-seo/audit/audit-result';
import { sameAddress } from '@local-seo/core/business-details/address';
import { findPhone } from '@local-seo/core/business-details/phone';
import { formatAddress } from '@local-seo/core/profile';

import type { issues } from './schema';

type Issue = Pick<typeof issues.$inferSelect, 'rule' | 'element' | 'currentValue' | 'detail'>;

/** Whether an issue is about this profile: it still has the quoted value, or now has the site's. */
const isAbout: Record<string, (issue: Issue, profile: Business) => boolean> = {
  'phone-mismatch': ({ element, currentValue }, { phone, country }) =>
    phone !== null &&
    findPhone([element ?? '', ...(currentValue ?? '').split(', ')], phone, country)!.same,
  'address-mismatch': ({ element, currentValue }, { address, country }) =>
    address !== null &&
    (formatAddress(address) === element || sameAddress(address, currentValue ?? '', country)),
  'profile-link-broken': ({ detail }, { title }) => detail?.includes(title) ?? false,
};

export const profileRules = Object.keys(isAbout);

/** Once its profile is unlinked or archived, such an issue is gone without anybody fixing it. */
export const hasLostItsProfile = (issue: Issue, linked: Business[]) =>
  issue.rule in isAbout && !linked.some((profile) => isAbout[issue.rule]!(issue, profile));
