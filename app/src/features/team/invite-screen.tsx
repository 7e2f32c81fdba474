import { useQuery } from '@tanstack/react-query';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Users from 'lucide-react-native/icons/users';

import { goToPath, useParams } from '../../navigation/go';
import { Slot } from '../../navigation/slot';
import { hasCode, messageOf } from '../../platform/api';
import { switchWorkspace, useOptionalMe } from '../../platform/session';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useWrite } from '../../ui/use-write';
import { signInProblem, useAuthFlow } from '../auth/auth-flow';
import { api } from './queries';
import { roleWording } from './role-wording';

const openApp = () => goToPath('/', { replace: true });

export function InviteScreen() {
  const body = { token: useParams('Invite').token };
  const preview = useQuery({
    ...api.query('POST /invitations/preview', { body }),
    meta: { persist: false },
  });
  const me = useOptionalMe();
  const accept = useWrite(
    async () => switchWorkspace((await api('POST /invitations/accept', { body })).workspaceId),
    {
      refresh: false,
      onSuccess: openApp,
    },
  );

  return (
    <Screen narrow>
      <Card style={{ marginTop: 48 }}>
        {hasCode(preview.error, 'not_found') && accept.isIdle ? (
          <EmptyState
            icon={Link2Off}
            title="This link no longer works"
            message={messageOf(preview.error)}
            action={{ label: 'Open the app', onPress: openApp }}
          />
        ) : (
          <QueryView query={preview}>
            {({ workspaceName, role, limited }) => (
              <EmptyState
                icon={Users}
                title={`Join ${workspaceName}`}
                message={`You are invited to Local SEO Dashboard as ${role === 'owner' ? 'an' : 'a'} ${roleWording[role].label.toLowerCase()}, for ${limited ? 'some of its' : 'all its'} locations.`}
              >
                <Stack gap={8} style={{ width: '100%', maxWidth: 360 }}>
                  {me ? (
                    <>
                      <Button
                        write
                        variant="primary"
                        label="Join workspace"
                        busy={accept.isPending}
                        onPress={() => accept.mutate()}
                      />
                      <Button variant="quiet" label="Not now" onPress={openApp} />
                      <Text variant="label" tone="muted" align="center">
                        Signed in as {me.user.email ?? me.user.name ?? 'an Apple user'}
                      </Text>
                    </>
                  ) : (
                    <SignInToJoin />
                  )}
                </Stack>
              </EmptyState>
            )}
          </QueryView>
        )}
      </Card>
    </Screen>
  );
}

function SignInToJoin() {
  const google = useAuthFlow('google', 'signIn');
  const problem = signInProblem.useValue();
  return (
    <>
      {!!problem && <Banner tone="warning" message={problem} />}
      <Button
        write
        variant="primary"
        label="Continue with Google"
        busy={google.isPending}
        onPress={() => google.mutate()}
      />
      <Slot name="signIn" />
      <Text variant="label" tone="muted" align="center">
        Google also asks about your own business listings. To join, you can leave that box unticked.
      </Text>
    </>
  );
}
