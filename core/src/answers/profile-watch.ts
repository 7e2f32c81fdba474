import type { ProfileEdit } from '../api/answers';
import { formatHours } from '../opening-hours';
import { formatAddress, type Profile, type ProfileStatus } from '../profile';

export const profileGaps = ['hours', 'description', 'categories', 'website'] as const;
export type ProfileGap = (typeof profileGaps)[number];

/** A business that has closed for good has nothing left to complete. */
export const gapsOf = (profile: Profile): ProfileGap[] =>
  profile.status === 'closedPermanently' ? [] : profileGaps.filter((gap) => !profile[gap]?.length);

export const watchedFields = ['name', 'address', 'phone', 'website', 'hours', 'status'] as const;
type WatchedField = (typeof watchedFields)[number];

export const fieldLabels: Record<WatchedField, string> = {
  name: 'Name',
  address: 'Address',
  phone: 'Phone',
  website: 'Website',
  hours: 'Hours',
  status: 'Status',
};

export const statusNames: Record<ProfileStatus, string> = {
  open: 'Open',
  unverified: 'Unverified',
  suspended: 'Suspended',
  closedTemporarily: 'Temporarily closed',
  closedPermanently: 'Permanently closed',
};

function watched({ title, address, phone, website, hours, status }: Profile) {
  const inOrder = [...hours].sort((a, b) => a.opens.localeCompare(b.opens));
  return {
    name: title,
    address: address && formatAddress(address),
    phone,
    website,
    hours: hours.length > 0 ? formatHours(inOrder) : null,
    status: statusNames[status],
  } satisfies Record<WatchedField, string | null>;
}

export function editsBetween(before: Profile, after: Profile): ProfileEdit[] {
  const [was, is] = [watched(before), watched(after)];
  return watchedFields
    .map((field) => ({ field, before: was[field] || null, after: is[field] || null }))
    .filter((edit) => edit.before !== edit.after);
}

export function describeEdits(edits: ProfileEdit[], locationTitle: string) {
  const what = edits.length === 1 ? fieldLabels[edits[0]!.field] : 'Profile';
  const lines = edits.map(
    ({ field, before, after }) => `${fieldLabels[field]}: ${before ?? 'none'} → ${after ?? 'none'}`,
  );
  return { title: `${what} changed at ${locationTitle}`, body: lines.join('\n') };
}
