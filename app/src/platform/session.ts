import type { authApi } from '@local-seo/core/api/auth';
import { hasRole, type Role } from '@local-seo/core/roles';
import { useQuery } from '@tanstack/react-query';

import { client, hasCode } from './api';
import { currentMe, forgetUser, scopeOf, setIdentity } from './identity';
import { useAppState } from './store';

const api = client<typeof authApi>();

/** What this server offers, and its notice. */
export const useServerInfo = () => useQuery(api.query('GET /server'));

/** Null when signed out. */
export const useOptionalMe = () => useAppState((state) => state.session.me);

/** For screens and slots that are only shown to someone signed in. */
export function useMe() {
  const me = useOptionalMe();
  if (!me) throw new Error('useMe needs a session; a public screen takes useOptionalMe.');
  return me;
}

/** Mirrors an endpoint's `access` and `wholeWorkspace`. */
export function useCan(role: Role, { wholeWorkspace = false } = {}) {
  const workspace = useOptionalMe()?.workspace;
  return !!workspace && hasRole(workspace.role, role) && !(wholeWorkspace && workspace.limited);
}

export async function switchWorkspace(workspace: string | null) {
  const me = await api('GET /me', { workspace });
  setIdentity(me);
  return me;
}

/** Asks who is signed in. Someone who has lost their workspace moves to their first. */
export async function refreshMe() {
  const scope = scopeOf(currentMe());
  const me = await api('GET /me').catch((error: unknown) => {
    if (hasCode(error, 'not_a_member')) {
      return api('GET /me', { workspace: null });
    }
    throw error;
  });
  // A switch or a sign-out made meanwhile stands.
  if (scope === scopeOf(currentMe())) setIdentity(me);
}

export async function signOut() {
  await api('POST /auth/sign-out').catch((error: unknown) => {
    if (!hasCode(error, 'unauthenticated')) throw error;
  });
  await forgetUser();
}
