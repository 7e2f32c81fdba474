import type { Profile } from '@local-seo/core/profile';

import { defineEvent, defineJob } from '../../platform/jobs';

interface Locations {
  workspaceId: string;
  locationIds: string[];
}

/** Imported, unarchived or reconnected: their data should be fetched now. */
export const locationsActivated = defineEvent<Locations>('locations-activated');

/** They passed the 30-day limit: delete whatever was made from their Google content. */
export const locationsPurged = defineEvent<Locations>('locations-purged');

export const profileChanged = defineEvent<{
  workspaceId: string;
  locationId: string;
  before: Profile;
  after: Profile;
}>('profile-changed');

export const listProfilesJob = defineJob<{ workspaceId: string; connectionId: string }>(
  'list-profiles',
  { concurrency: 3, key: ({ connectionId }) => connectionId },
);
