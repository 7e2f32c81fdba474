import type { authApi, AuthIntent, AuthProvider } from '@local-seo/core/api/auth';
import { AppError } from '@local-seo/core/errors';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { currentPath, goToPath } from '../../navigation/go';
import { client, messageOf } from '../../platform/api';
import { deviceName, platform } from '../../platform/device';
import { openHostedPage } from '../../platform/hosted-page';
import { currentMe } from '../../platform/identity';
import { queryClient } from '../../platform/query-cache';
import { refreshMe, switchWorkspace } from '../../platform/session';
import { setSessionToken } from '../../platform/session-token';
import { deviceStorage } from '../../platform/storage';
import { createSignal } from '../../ui/signal';
import { toast } from '../../ui/toast';
import { useWrite } from '../../ui/use-write';

const api = client<typeof authApi>();

/** Kept on the device, since a browser's tab leaves the app meanwhile. */
interface Attempt {
  intent: AuthIntent;
  verifier: string;
  returnTo: string;
}

const ATTEMPT = 'auth-attempt';

/** Why the last sign-in did not finish. The Sign-in screen shows it. */
export const signInProblem = createSignal<string | null>(null);

function report(intent: AuthIntent, message: string) {
  if (intent === 'signIn') signInProblem.set(message);
  else toast(message, 'negative');
}

const cancelled = (intent: AuthIntent) =>
  intent === 'signIn'
    ? 'Sign-in was cancelled. Try again whenever you are ready.'
    : 'That was cancelled, so nothing has changed.';

/** Remembers an attempt and returns its challenge. `finishAuth` redeems the ticket that it earns. */
async function beginAttempt(intent: AuthIntent, returnTo = currentPath()) {
  const verifier = randomUUID() + randomUUID();
  signInProblem.set(null);
  deviceStorage.write(ATTEMPT, { intent, verifier, returnTo } satisfies Attempt);
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return hash.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/**
 * `mutate()` leaves for the provider's page, and comes back to `returnTo`: by default, here.
 * A native sheet may take the page's place as `open`.
 */
export function useAuthFlow(
  provider: AuthProvider,
  intent: AuthIntent,
  returnTo?: string,
  open = openHostedPage,
) {
  return useWrite(
    async () => {
      const challenge = await beginAttempt(intent, returnTo);
      const { url } = await api('POST /auth/start', {
        body: { provider, intent, platform, challenge },
      });
      const path = await open(url);
      if (path) goToPath(path);
      else report(intent, cancelled(intent));
    },
    { refresh: false, onError: (error) => report(intent, messageOf(error)) },
  );
}

async function redeem({ intent, verifier, returnTo }: Attempt, ticket: string) {
  const result = await api('POST /auth/finish', {
    body: { ticket, verifier, deviceName: deviceName() },
  });
  if (result.token) await setSessionToken(result.token);
  await (intent === 'signIn' ? switchWorkspace(null) : refreshMe());
  queryClient.removeQueries({ queryKey: ['GET /profiles'] });
  void queryClient.invalidateQueries();
  if (intent === 'connect' && !result.connectionId) {
    report(
      intent,
      'Google was not connected. Tick the box for your business listings and try again.',
    );
  }
  const workspace = currentMe()?.workspace;
  if (returnTo !== '/' && returnTo !== '/sign-in' && returnTo !== '/connect') return returnTo;
  if (workspace?.hasLocations) return '/';
  return workspace?.googleConnected ? '/import' : '/connect';
}

/** Ends the remembered attempt, and returns the path to go on to. */
export async function finishAuth({ ticket, error }: { ticket?: string; error?: string }) {
  const attempt = deviceStorage.read<Attempt>(ATTEMPT);
  deviceStorage.write(ATTEMPT, undefined);
  try {
    if (attempt && ticket) return await redeem(attempt, ticket);
    if (attempt && error === 'cancelled') report(attempt.intent, cancelled(attempt.intent));
    else if (attempt || !currentMe()) throw new AppError('sign_in_failed');
  } catch (failure) {
    report(attempt?.intent ?? 'signIn', messageOf(failure));
  }
  return attempt?.returnTo ?? '/';
}
