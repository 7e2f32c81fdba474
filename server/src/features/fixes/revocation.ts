import type { CmsSettings } from '@local-seo/core/api/cms';
import type { SQL } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Tx } from '../../platform/database/database';
import { CmsError } from '../../providers/cms/cms';
import { openCms } from '../../providers/cms/open-cms';
import { revokeCmsJob } from './events';
import { cmsConnections } from './schema';

export const openSettings = ({ secrets }: Deps, sealed: string) =>
  JSON.parse(secrets.open(sealed)) as CmsSettings;

/** Deletes connections, and has any password that WordPress issued for us alone revoked. */
export async function removeCmsConnections({ queue }: Deps, tx: Tx, where: SQL) {
  for (const { type, settingsSealed } of await tx.delete(cmsConnections).where(where).returning()) {
    if (type === 'wordpress') await queue.enqueue(tx, revokeCmsJob, { settingsSealed });
  }
}

export async function revokeCms(deps: Deps, { settingsSealed }: { settingsSealed: string }) {
  const settings = openSettings(deps, settingsSealed);
  const context = { dispatcher: deps.dispatcher, now: deps.clock.now, siteUrl: settings.endpoint };
  try {
    await openCms(context, settings).revoke?.();
  } catch (err) {
    // Only an outage is worth another try: a refusal mostly means that it is revoked already.
    if (!(err instanceof CmsError) || err.details.retryAfterMs !== undefined) throw err;
    deps.log.warn({ err }, 'CMS credential not revoked');
  }
}
