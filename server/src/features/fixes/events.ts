import { defineJob } from '../../platform/jobs';

export interface SiteScope {
  workspaceId: string;
  siteId: string;
}

/** Works through a site's due fixes. One at a time for a site, so that its writes never cross. */
export const runFixesJob = defineJob<SiteScope>('run-fixes', {
  key: ({ siteId }) => siteId,
  concurrency: 4,
});

/** Starts `runFixesJob` later. Delaying that job itself would hold up new fixes for the site. */
export const wakeFixesJob = defineJob<SiteScope>('wake-fixes');

export const revokeCmsJob = defineJob<{ settingsSealed: string }>('revoke-cms');
