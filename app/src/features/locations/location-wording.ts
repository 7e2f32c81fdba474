import type { Location } from '@local-seo/core/api/locations';
import type { ProfileStatus } from '@local-seo/core/profile';

/** Nothing for an open profile, which needs no remark. */
export const statusLabels: Record<ProfileStatus, string | undefined> = {
  open: undefined,
  unverified: 'Unverified',
  suspended: 'Suspended',
  closedTemporarily: 'Temporarily closed',
  closedPermanently: 'Closed',
};

/** What tells apart the branches of a chain, which share a name. */
export const describeLocation = ({ storeCode, address }: Pick<Location, 'storeCode' | 'address'>) =>
  [storeCode, address ?? 'No public address'].filter(Boolean).join(' · ');
