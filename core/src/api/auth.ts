import { z } from 'zod';

import { roles } from '../roles';
import { idSchema } from './common';
import { defineApi } from './endpoint';

export const authProviders = ['google', 'apple'] as const;
export type AuthProvider = (typeof authProviders)[number];

export const platforms = ['web', 'ios', 'android'] as const;
export type Platform = (typeof platforms)[number];

/** `connect` adds a Google account's profiles to the workspace; `link` adds a way to sign in. */
export const authIntents = ['signIn', 'connect', 'link'] as const;
export type AuthIntent = (typeof authIntents)[number];

const meSchema = z.object({
  user: z.object({ id: idSchema, email: z.string().nullable(), name: z.string().nullable() }),
  /** The one named by the `X-Workspace` header; without it, the oldest that has locations. */
  workspace: z.object({
    id: idSchema,
    name: z.string(),
    role: z.enum(roles),
    limited: z.boolean(),
    googleConnected: z.boolean(),
    hasLocations: z.boolean(),
  }),
  workspaces: z.array(z.object({ id: idSchema, name: z.string(), role: z.enum(roles) })),
});
export type Me = z.output<typeof meSchema>;

export const authApi = defineApi({
  'GET /server': {
    summary: 'What this server offers',
    access: 'public',
    response: z.object({
      /** A line for every screen to show, such as the demo's sample data banner. */
      notice: z.string().nullable(),
      providers: z.array(z.enum(authProviders)),
    }),
  },
  'POST /auth/start': {
    summary: 'Begin signing in, connecting Google or linking a provider',
    access: 'public',
    body: z.object({
      provider: z.enum(authProviders),
      intent: z.enum(authIntents),
      platform: z.enum(platforms),
      /** Base64url SHA-256 of a verifier that only the app holds. */
      challenge: z.string().regex(/^[\w-]{43}$/),
    }),
    /**
     * The browser visits `url` and comes back to `/auth/finish` (`localseo://auth/finish` on a
     * phone) with `?ticket=`, or with `?error=cancelled` or `?error=failed`.
     */
    response: z.object({ url: z.url() }),
  },
  'POST /auth/apple': {
    summary: "Trade the code from Apple's sheet on iOS for a ticket",
    access: 'public',
    /** The sheet is given the `state` and `nonce` of the address from `/auth/start`. */
    body: z.object({
      state: z.string().max(200),
      code: z.string().max(2000),
      name: z.string().max(100).nullable(),
    }),
    response: z.object({ ticket: z.string() }),
  },
  'POST /auth/finish': {
    summary: 'Redeem a one-time ticket. Connecting and linking need a session',
    access: 'public',
    body: z.object({
      ticket: z.string().max(200),
      verifier: z.string().min(43).max(128),
      deviceName: z.string().trim().min(1).max(100),
    }),
    response: z.object({
      intent: z.enum(authIntents),
      /** A new session's bearer token, on phones only: the web gets an HttpOnly cookie. */
      token: z.string().nullable(),
      /** The Google connection that was made or renewed; null if business access was declined. */
      connectionId: idSchema.nullable(),
    }),
  },
  'POST /auth/sign-out': { summary: 'End this session', access: 'self' },
  'GET /me': { summary: 'The signed-in user and workspace', access: 'self', response: meSchema },
});
