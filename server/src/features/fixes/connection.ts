import type { CmsConnection, CmsSettings } from '@local-seo/core/api/cms';
import { cmsNames } from '@local-seo/core/cms';
import { AppError, found } from '@local-seo/core/errors';
import { and, eq } from 'drizzle-orm';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import type { Scope } from '../../platform/database/tenancy';
import { CmsError, type Cms, type CmsContext } from '../../providers/cms/cms';
import { openCms } from '../../providers/cms/open-cms';
import { announcedWebhook } from '../../providers/cms/webhook';
import { findSite } from '../sites/lookup';
import { recordActivity } from '../workspaces/activity';
import { openSettings, removeCmsConnections } from './revocation';
import { cmsConnections } from './schema';

type Row = typeof cmsConnections.$inferSelect;

export const cmsContext = ({ dispatcher, clock }: Deps, siteUrl: string): CmsContext => ({
  dispatcher,
  siteUrl,
  now: clock.now,
});

const ofSite = (siteId: string) => eq(cmsConnections.siteId, siteId);

function present({ type, endpoint, status, problem, abilities, testedAt }: Row): CmsConnection {
  // A webhook's address may carry a key of its own.
  const address = endpoint.replace(/\?.*/, '');
  return { type, endpoint: address, status, problem, abilities, testedAt: testedAt.toISOString() };
}

/** A site and, if it is connected, its CMS. */
export async function openSite(deps: Deps, scope: Scope, siteId: string) {
  const { site, row } = await deps.db.tenant(scope, async (tx) => ({
    site: await findSite(tx, siteId),
    row: (await tx.select().from(cmsConnections).where(ofSite(siteId)))[0],
  }));
  if (!row) return { site, link: undefined };
  const settings = openSettings(deps, row.settingsSealed);
  return { site, link: { row, cms: openCms(cmsContext(deps, site.url), settings) } };
}

export type Link = NonNullable<Awaited<ReturnType<typeof openSite>>['link']>;

export async function getConnection(deps: Deps, actor: Actor, siteId: string) {
  const { link } = await openSite(deps, actor, siteId);
  return { connection: link ? present(link.row) : null };
}

export async function suggestConnection(deps: Deps, actor: Actor, siteId: string) {
  const { site } = await openSite(deps, actor, siteId);
  const announced = await announcedWebhook(cmsContext(deps, site.url));
  if (announced) return { type: 'other' as const, ...announced };
  return { type: site.cmsType, endpoint: new URL(site.url).origin, note: null };
}

async function examine({ clock }: Deps, cms: Cms) {
  const testedAt = clock.now();
  try {
    return { status: 'ready', problem: null, abilities: await cms.test(), testedAt } as const;
  } catch (error) {
    if (!(error instanceof CmsError)) throw error;
    const status = error.details.needsPlugin ? 'needsPlugin' : 'broken';
    return { status, problem: error.message, abilities: null, testedAt } as const;
  }
}

/** The operator's own private origins aside, a password never travels in the clear. */
export function requireHttps({ config }: Deps, endpoint: string) {
  const url = URL.parse(endpoint);
  if (url?.protocol === 'https:' || config.ALLOWED_PRIVATE_ORIGINS.includes(url?.origin ?? '')) {
    return;
  }
  const message = 'Use an address that starts with https://, so that the credential stays secret.';
  throw new AppError('invalid_input', message, { endpoint: message });
}

/** A connection that does not work never replaces one that does. */
export async function connect(deps: Deps, actor: Actor, siteId: string, settings: CmsSettings) {
  const { site } = await openSite(deps, actor, siteId);
  const { type, endpoint } = settings;
  requireHttps(deps, endpoint);
  const result = await examine(deps, openCms(cmsContext(deps, site.url), settings));
  if (result.status === 'broken') throw new AppError('provider_failed', result.problem);

  const settingsSealed = deps.secrets.seal(JSON.stringify(settings));
  const set = { ...result, type, endpoint, settingsSealed };
  return deps.db.tenant(actor, async (tx) => {
    const [saved] = await tx
      .insert(cmsConnections)
      .values({ ...set, siteId, workspaceId: actor.workspaceId })
      .onConflictDoUpdate({ target: cmsConnections.siteId, set })
      .returning();
    const summary = `connected ${site.label} through ${cmsNames[type]}`;
    await recordActivity(deps, tx, actor, { kind: 'access', summary });
    return present(saved!);
  });
}

export async function retest(deps: Deps, scope: Scope, { row, cms }: Link) {
  const result = await examine(deps, cms);
  const isSame = and(ofSite(row.siteId), eq(cmsConnections.settingsSealed, row.settingsSealed));
  await deps.db.tenant(scope, (tx) => tx.update(cmsConnections).set(result).where(isSame));
  return present({ ...row, ...result });
}

export async function testConnection(deps: Deps, actor: Actor, siteId: string) {
  const { link } = await openSite(deps, actor, siteId);
  return retest(deps, actor, found(link, 'connection'));
}

export async function disconnect(deps: Deps, actor: Actor, siteId: string) {
  const { site, link } = await openSite(deps, actor, siteId);
  found(link, 'connection');
  await deps.db.tenant(actor, async (tx) => {
    await removeCmsConnections(deps, tx, ofSite(siteId));
    const summary = `disconnected the CMS of ${site.label}`;
    await recordActivity(deps, tx, actor, { kind: 'access', summary });
  });
}

/** For `catch`, in a request: what a CMS or a page refused becomes the answer. */
export function asAppError(error: unknown): never {
  throw error instanceof CmsError ? new AppError('provider_failed', error.message) : error;
}
