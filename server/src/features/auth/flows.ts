import type { AuthProvider } from '@local-seo/core/api/auth';
import { AppError } from '@local-seo/core/errors';
import { and, eq, gt } from 'drizzle-orm';

import type { Deps } from '../../deps';
import { later, MINUTE } from '../../platform/clock';
import { digest, randomToken } from '../../platform/secrets';
import type { BusinessGrant } from '../../providers/google/oauth';
import type { AuthChecks, Identity } from '../../providers/identity';
import { authFlows } from './schema';

type Flow = typeof authFlows.$inferSelect;
type FlowRequest = Pick<
  Flow,
  'provider' | 'intent' | 'platform' | 'returnTo' | 'challenge' | 'userId'
>;

/** What a provider vouches for. */
export interface Proof {
  identity: Identity;
  business?: BusinessGrant | null;
  revocation?: string;
}

/** What the provider sends back with the browser. */
export type Callback = Partial<Record<'state' | 'code' | 'error' | 'user', string>>;

const FLOW_LIFE = 20 * MINUTE;
const TICKET_LIFE = 2 * MINUTE;

export const callbackPath = (provider: AuthProvider) => `/auth/${provider}/callback`;

export const finishUrl = ({ publicUrl }: Deps, platform: Flow['platform']) =>
  platform === 'web' ? `${publicUrl}/auth/finish` : 'localseo://auth/finish';

function appleOf({ apple }: Deps) {
  if (!apple) throw new AppError('not_set_up', 'Sign in with Apple is not set up on this server.');
  return apple;
}

/** Returns the provider's page. The browser comes back to `returnTo` with a ticket or an error. */
export async function startFlow(deps: Deps, request: FlowRequest) {
  const { provider, intent } = request;
  const checks: AuthChecks = {
    redirectUri: deps.publicUrl + callbackPath(provider),
    state: randomToken(),
    nonce: randomToken(),
    codeVerifier: randomToken(),
  };
  const url =
    provider === 'apple'
      ? appleOf(deps).authorizationUrl(checks)
      : await deps.google.oauth.authorizationUrl(checks, {
          business: intent === 'signIn' || intent === 'connect',
          // Only a fresh consent yields a refresh token.
          consent: intent === 'connect',
        });
  await deps.db.system.insert(authFlows).values({
    ...request,
    state: checks.state,
    nonce: checks.nonce,
    payloadSealed: deps.secrets.seal(checks.codeVerifier),
    expiresAt: later(deps.clock.now(), FLOW_LIFE),
  });
  return { url };
}

/** Ends the provider's part, once. Its `prove` checks the answer; the result waits under a ticket. */
async function completeFlow(
  deps: Deps,
  provider: AuthProvider,
  state: string,
  prove: (checks: AuthChecks) => Promise<Proof | 'cancelled'>,
) {
  const { db, clock, secrets } = deps;
  const isOpen = and(eq(authFlows.state, state), eq(authFlows.provider, provider));
  const [flow] = await db.system.update(authFlows).set({ state: null }).where(isOpen).returning();
  if (!flow || flow.expiresAt < clock.now()) return { returnTo: flow?.returnTo, error: 'failed' };

  const { returnTo, nonce } = flow;
  const redirectUri = deps.publicUrl + callbackPath(provider);
  const codeVerifier = secrets.open(flow.payloadSealed);
  const proof = await prove({ redirectUri, state, nonce, codeVerifier }).catch((err: unknown) => {
    deps.log.warn({ err, provider }, 'sign-in failed');
    return 'failed' as const;
  });
  if (typeof proof === 'string') return { returnTo, error: proof };

  const ticket = randomToken();
  await db.system
    .update(authFlows)
    .set({
      ticketDigest: digest(ticket),
      payloadSealed: secrets.seal(JSON.stringify(proof)),
      expiresAt: later(clock.now(), TICKET_LIFE),
    })
    .where(eq(authFlows.id, flow.id));
  return { returnTo, ticket };
}

/** Answers a provider's callback with the address to send the browser on to. */
export async function handleCallback(deps: Deps, provider: AuthProvider, callback: Callback) {
  const { state = '', code, error, user } = callback;
  const { returnTo, ...outcome } = await completeFlow(deps, provider, state, async (checks) => {
    if (error === 'access_denied' || error === 'user_cancelled_authorize') return 'cancelled';
    if (!code) throw new Error('The provider sent no code.');
    return provider === 'apple'
      ? appleOf(deps).exchange(code, checks, user)
      : deps.google.oauth.exchange(code, checks);
  });
  const query = outcome.ticket ? `ticket=${outcome.ticket}` : `error=${outcome.error}`;
  return `${returnTo ?? finishUrl(deps, 'web')}?${query}`;
}

export async function handleAppleSheet(
  deps: Deps,
  input: { state: string; code: string; name: string | null },
) {
  const apple = appleOf(deps);
  const { ticket } = await completeFlow(deps, 'apple', input.state, (checks) =>
    apple.exchangeNative(input.code, checks, input.name),
  );
  if (!ticket) throw new AppError('sign_in_failed');
  return { ticket };
}

/** A ticket works once, and only with the verifier of whoever began the flow. */
export async function redeemTicket({ db, clock, secrets }: Deps, ticket: string, verifier: string) {
  const [flow] = await db.system
    .delete(authFlows)
    .where(and(eq(authFlows.ticketDigest, digest(ticket)), gt(authFlows.expiresAt, clock.now())))
    .returning();
  if (flow?.challenge !== digest(verifier)) throw new AppError('sign_in_failed');
  return { flow, proof: JSON.parse(secrets.open(flow.payloadSealed)) as Proof };
}
