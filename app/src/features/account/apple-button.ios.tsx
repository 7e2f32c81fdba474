import type { authApi, AuthIntent } from '@local-seo/core/api/auth';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as Style,
  AppleAuthenticationButtonType as Type,
  AppleAuthenticationScope as Scope,
  signInAsync,
} from 'expo-apple-authentication';
import { useColorScheme } from 'react-native';

import { client } from '../../platform/api';
import { radius } from '../../ui/tokens';
import { useAuthFlow } from '../auth/auth-flow';

const api = client<typeof authApi>();

/** Shows Apple's sheet in place of the page at `url`, and returns the path that the page would end at. */
async function showSheet(url: string) {
  const query = new URL(url).searchParams;
  const [state, nonce] = [query.get('state') ?? '', query.get('nonce') ?? ''];
  const credential = await signInAsync({
    requestedScopes: [Scope.FULL_NAME, Scope.EMAIL],
    state,
    nonce,
  }).catch((error: { code?: string }) =>
    error.code === 'ERR_REQUEST_CANCELED' ? 'cancelled' : 'failed',
  );
  if (typeof credential === 'string') return `/auth/finish?error=${credential}`;

  const { authorizationCode, fullName } = credential;
  const name =
    [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ').slice(0, 100) || null;
  const { ticket } = await api('POST /auth/apple', {
    body: { state, code: authorizationCode ?? '', name },
  });
  return `/auth/finish?ticket=${ticket}`;
}

export function AppleButton({ intent }: { intent: AuthIntent }) {
  const flow = useAuthFlow('apple', intent, undefined, showSheet);
  return (
    <AppleAuthenticationButton
      testID="apple-button"
      buttonType={Type.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? Style.WHITE : Style.BLACK}
      cornerRadius={radius.control}
      style={{ height: 48, minWidth: 220 }}
      onPress={() => flow.isPending || flow.mutate()}
    />
  );
}
