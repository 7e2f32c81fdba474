import { authApi, authProviders } from '@local-seo/core/api/auth';
import { bodyLimit } from 'hono/body-limit';

import { implement, onSchedule, type Feature } from '../../platform/feature';
import { callbackPath, handleAppleSheet, handleCallback, type Callback } from './flows';
import { finishAuth, getMe, startAuth } from './service';
import { removeExpired, setSessionCookie, signOut } from './sessions';

export const authFeature: Feature = {
  routes: implement(authApi, {
    'GET /server': ({ deps }) => ({
      notice: deps.notice,
      providers: authProviders.filter((provider) => deps[provider]),
    }),
    'POST /auth/start': ({ deps, actor, body }) => startAuth(deps, actor, body),
    'POST /auth/apple': ({ deps, body }) => handleAppleSheet(deps, body),
    'POST /auth/finish': async ({ deps, actor, body, http }) => {
      const { platform, ...result } = await finishAuth(deps, actor, body);
      if (platform !== 'web' || !result.token) return result;
      setSessionCookie(deps, http, result.token);
      return { ...result, token: null };
    },
    'POST /auth/sign-out': ({ deps, actor, http }) => signOut(deps, http, actor.sessionId!),
    'GET /me': ({ deps, actor }) => getMe(deps, actor),
  }),
  jobs: [onSchedule('*/20 * * * *', 'remove-expired-sessions', removeExpired)],
  mount(app, deps) {
    app.get(callbackPath('google'), async (http) =>
      http.redirect(await handleCallback(deps, 'google', http.req.query())),
    );
    // Apple's cross-site post carries no cookies, which is why flows are kept on the server.
    app.post(callbackPath('apple'), bodyLimit({ maxSize: 65_536 }), async (http) => {
      const form: Callback = Object.fromEntries(new URLSearchParams(await http.req.text()));
      return http.redirect(await handleCallback(deps, 'apple', form), 303);
    });
  },
};
