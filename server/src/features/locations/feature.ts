import { locationsApi } from '@local-seo/core/api/locations';

import { implement, onEvent, onJob, onSchedule, type Feature } from '../../platform/feature';
import { connectionChanged } from '../connections/events';
import { listProfilesJob } from './events';
import { createGroup, deleteGroup, listGroups, updateGroup } from './groups';
import { getProfileListing, importLocations, refreshProfileListing } from './import';
import { enqueueDueListings, followConnection, listConnectionProfiles } from './listing';
import { purgeStaleProfiles } from './purge';
import { deleteLocation, listLocations, setArchived } from './service';

export const locationsFeature: Feature = {
  routes: implement(locationsApi, {
    'GET /profiles': ({ deps, actor }) => getProfileListing(deps, actor),
    'POST /profiles/refresh': ({ deps, actor }) => refreshProfileListing(deps, actor),
    'POST /locations/import': ({ deps, actor, body }) =>
      importLocations(deps, actor, body.googleNames),
    'GET /locations': ({ deps, actor }) => listLocations(deps, actor),
    'PATCH /locations/{locationId}': ({ deps, actor, params, body }) =>
      setArchived(deps, actor, params.locationId, body.archived),
    'DELETE /locations/{locationId}': ({ deps, actor, params }) =>
      deleteLocation(deps, actor, params.locationId),
    'GET /groups': ({ deps, actor }) => listGroups(deps, actor),
    'POST /groups': ({ deps, actor, body }) => createGroup(deps, actor, body),
    'PATCH /groups/{groupId}': ({ deps, actor, params, body }) =>
      updateGroup(deps, actor, params.groupId, body),
    'DELETE /groups/{groupId}': ({ deps, actor, params }) =>
      deleteGroup(deps, actor, params.groupId),
  }),
  jobs: [
    onEvent(connectionChanged, 'follow-connection', followConnection),
    onJob(listProfilesJob, listConnectionProfiles),
    onSchedule('* * * * *', 'sweep-profile-listings', enqueueDueListings),
    onSchedule('0 * * * *', 'purge-profiles', purgeStaleProfiles),
  ],
};
