/** @jsxImportSource hono/jsx */
import { AppError } from '@local-seo/core/errors';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';

import type { Deps } from '../../deps';
import { startFlow } from '../../features/auth/flows';
import { rateLimit } from '../../platform/http/rate-limit';
import { digest, randomToken } from '../../platform/secrets';
import { SESSION_LIFE, signInStaff, signOutStaff, staffOfSession } from '../access';
import { Layout } from '../ui/layout';
import { Card } from '../ui/parts';
import { BASE, cookieOptions, type Http, type Office } from '../visit';

const SESSION_COOKIE = 'staff_session';
const VERIFIER_COOKIE = 'staff_verifier';

const signInPage = (http: Http, problem?: string) =>
  http.render(
    <Layout title="Back office">
      <Card>
        <p>
          For the staff who fulfil orders. Customers use <a href="/">the app</a>.
        </p>
        {problem && (
          <p class="notice negative" role="alert">
            {problem}
          </p>
        )}
        {/* A link, since the content policy lets no form lead to another site. */}
        <a class="button primary" href={`${BASE}/sign-in/google`} autofocus>
          Continue with Google
        </a>
      </Card>
    </Layout>,
  );

export function addSignIn(office: Office, deps: Deps) {
  const limit = rateLimit(deps, 'staff sign-in', 60);
  const options = cookieOptions(deps);

  office.get('/sign-in', (http) => signInPage(http));

  office.get('/sign-in/google', async (http) => {
    await limit(http);
    const verifier = randomToken();
    const { url } = await startFlow(deps, {
      provider: 'google',
      intent: 'staff',
      platform: 'web',
      returnTo: `${deps.publicUrl}${BASE}/sign-in/finish`,
      challenge: digest(verifier),
      userId: null,
    });
    setCookie(http, VERIFIER_COOKIE, verifier, options);
    return http.redirect(url);
  });

  office.get('/sign-in/finish', async (http) => {
    const verifier = deleteCookie(http, VERIFIER_COOKIE, options) ?? '';
    try {
      const token = await signInStaff(deps, http.req.query('ticket') ?? '', verifier);
      setCookie(http, SESSION_COOKIE, token, { ...options, maxAge: SESSION_LIFE / 1000 });
      return http.redirect(BASE);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      http.status(error.status);
      const isStranger = error.code === 'forbidden';
      return signInPage(http, isStranger ? 'That account is not on the staff.' : error.message);
    }
  });

  office.use(async (http, next) => {
    const token = getCookie(http, SESSION_COOKIE);
    const staff = token && (await staffOfSession(deps, token));
    if (!staff) return http.redirect(`${deps.publicUrl}${BASE}/sign-in`, 303);
    http.set('staff', staff);
    return next();
  });

  office.post('/sign-out', async (http) => {
    await signOutStaff(deps, deleteCookie(http, SESSION_COOKIE, options)!);
    return http.redirect(`${BASE}/sign-in`, 303);
  });
}
