import { AppError } from '@local-seo/core/errors';
import { z } from 'zod';

import type { Deps } from '../../deps';
import type { Actor } from '../../platform/actor';
import { MINUTE } from '../../platform/clock';
import { approvalUrl } from '../../providers/cms/wordpress';
import { asAppError, cmsContext, connect, openSite, requireHttps } from './connection';

export const APPROVAL_PATH = '/cms/wordpress/callback';

const LIFE = 20 * MINUTE;

/** Travels sealed: to WordPress as `state`, then with the login to the app as the ticket. */
const approvalSchema = z.object({
  userId: z.string(),
  siteId: z.string(),
  endpoint: z.string(),
  returnTo: z.string(),
  expiresAt: z.number(),
  login: z.object({ username: z.string(), password: z.string() }).optional(),
});

type Approval = z.output<typeof approvalSchema>;

const seal = ({ secrets }: Deps, approval: Approval) => secrets.seal(JSON.stringify(approval));

function unseal({ secrets }: Deps, sealed: string) {
  try {
    return approvalSchema.parse(JSON.parse(secrets.open(sealed)));
  } catch {
    throw new AppError('invalid_input', 'That approval is not valid. Start again from the app.');
  }
}

export async function startApproval(
  deps: Deps,
  actor: Actor,
  siteId: string,
  { endpoint, platform }: { endpoint: string; platform: string },
) {
  const { site } = await openSite(deps, actor, siteId);
  requireHttps(deps, endpoint);
  const state = seal(deps, {
    userId: actor.userId,
    siteId,
    endpoint,
    returnTo: `${platform === 'web' ? deps.publicUrl : 'localseo:/'}/seo/${siteId}/cms`,
    expiresAt: deps.clock.now().getTime() + LIFE,
  });
  const callback = `${deps.publicUrl}${APPROVAL_PATH}?state=${state}`;
  const url = await approvalUrl(cmsContext(deps, site.url), endpoint, callback).catch(asAppError);
  return { url };
}

/** Where to send the browser on to. The password leaves the address bar sealed. */
export function handleApproval(deps: Deps, query: Partial<Record<string, string>>) {
  const { state = '', user_login: username, password } = query;
  const approval = unseal(deps, state);
  const ticket = username && password && seal(deps, { ...approval, login: { username, password } });
  return `${approval.returnTo}?approval=${ticket || 'declined'}`;
}

/** A ticket works only for whoever began the approval, and only for that site. */
export function finishApproval(deps: Deps, actor: Actor, siteId: string, ticket: string) {
  const { login, endpoint, expiresAt, ...owner } = unseal(deps, ticket);
  const isTheirs = owner.userId === actor.userId && owner.siteId === siteId;
  if (!login || !isTheirs || expiresAt < deps.clock.now().getTime()) {
    throw new AppError('invalid_input', 'That approval has expired. Please approve again.');
  }
  return connect(deps, actor, siteId, { type: 'wordpress', endpoint, ...login });
}
