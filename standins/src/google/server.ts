import { Hono } from 'hono';
import { listen } from '../http';
import type { ListenOptions } from '../http';
import { authorize } from './authorize';
import { businessRoutes } from './business';
import { createDirectory } from './directory';
import type { Directory } from './directory';
import { errors } from './errors';
import { createGate } from './gate';
import { oauthRoutes } from './oauth';
import { performanceRoutes } from './performance';
import { createReviewStore } from './review-store';
import { reviewRoutes } from './reviews';
import { openState } from './state';
import { CLIENT_ID, CLIENT_SECRET, createTokens } from './tokens';
import type { GoogleUser } from './types';

interface GoogleOptions extends ListenOptions {
  /** The clock for data: today's date, review times, moderation. Tokens and quota use real time. */
  now?: () => Date;
  /** For each API, over a sliding window. */
  quotaPerMinute?: number;
  /** How long a new reply stays pending. */
  moderationMs?: number;
  users?: GoogleUser[];
  /** Keeps replies and revocations across restarts. */
  stateFile?: string;
}

/** Google's sign-in and Business Profile APIs, with all of their hosts on one origin. */
export async function startGoogle(options: GoogleOptions = {}) {
  const { now = () => new Date(), quotaPerMinute = 300, moderationMs = 10 * 60_000 } = options;
  const state = openState(options.stateFile);
  const reviews = createReviewStore(state, now, (id) => directory.location(id));
  const directory: Directory = createDirectory(reviews.adopt);
  const tokens = createTokens(state);
  const gate = createGate(directory, tokens, quotaPerMinute);
  options.users?.forEach(directory.controls.addUser);

  const app = new Hono()
    .use(...gate.middleware)
    .route('/', oauthRoutes(directory, tokens))
    .route('/', performanceRoutes(directory, now))
    .route('/', businessRoutes(directory))
    .route('/', reviewRoutes(directory, reviews, { now, moderationMs }))
    .notFound(() => errors.notFound().getResponse());

  return {
    ...(await listen(app, options)),
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    ...directory.controls,
    ...reviews.controls,
    ...gate.controls,
    authorize,
    /** As when the user removes the app from their Google account. */
    revokeGrant: (email: string) => tokens.revoke(directory.user(email).sub),
    grantedScopes: (email: string) => tokens.grantedScopes(directory.user(email).sub),
    expireAccessTokens: () => tokens.expireAccessTokens(),
  };
}
