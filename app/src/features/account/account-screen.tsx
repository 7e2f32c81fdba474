import type { Account } from '@local-seo/core/api/account';
import Download from 'lucide-react-native/icons/download';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { go } from '../../navigation/go';
import { formatRelative } from '../../platform/format';
import { useServerInfo } from '../../platform/session';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Row } from '../../ui/stack';
import { useWrite } from '../../ui/use-write';
import { useAuthFlow } from '../auth/auth-flow';
import { AppleButton } from './apple-button';
import { api, useAccount } from './queries';

const providerNames = { google: 'Google', apple: 'Apple' };

export function AccountScreen() {
  const download = useWrite(() => api.download('GET /account/export'), { refresh: false });
  return (
    <Screen narrow>
      <QueryView query={useAccount()}>
        {({ identities, devices }) => (
          <>
            <Identities identities={identities} />
            <Devices devices={devices} />
          </>
        )}
      </QueryView>
      <Card
        title="Your data"
        subtitle="The export holds your account and every workspace that you own, without passwords or tokens."
      >
        <Row wrap>
          <Button
            write
            icon={Download}
            label="Export my data"
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
          <Button variant="danger" label="Delete account" onPress={() => go('DeleteAccount')} />
        </Row>
      </Card>
    </Screen>
  );
}

function Identities({ identities }: Pick<Account, 'identities'>) {
  const google = useAuthFlow('google', 'link');
  const unlinked = (useServerInfo().data?.providers ?? []).filter(
    (offered) => !identities.some(({ provider }) => provider === offered),
  );
  return (
    <Card flush title="Ways to sign in">
      {identities.map(({ provider, email }, index) => (
        <ListRow
          key={index}
          title={providerNames[provider]}
          subtitle={email ?? 'Email address not shared'}
          trailing={<Badge tone="positive" label="Linked" />}
        />
      ))}
      {unlinked.map((provider) => (
        <ListRow
          key={provider}
          title={providerNames[provider]}
          subtitle="Not linked"
          actions={
            provider === 'apple' ? (
              <AppleButton intent="link" />
            ) : (
              <Button
                write
                label="Continue with Google"
                busy={google.isPending}
                onPress={() => google.mutate()}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

function Devices({ devices }: Pick<Account, 'devices'>) {
  const revoke = useWrite(
    (deviceId: string) => api('DELETE /account/devices/{deviceId}', { params: { deviceId } }),
    { success: 'Device signed out' },
  );
  return (
    <Card flush title="Signed-in devices">
      {devices.map(({ id, name, platform, lastSeenAt, current }) => (
        <ListRow
          key={id}
          icon={platform === 'web' ? Monitor : Smartphone}
          title={name}
          subtitle={current ? 'This device' : `Last used ${formatRelative(lastSeenAt)}`}
          actions={
            !current && (
              <Button write variant="quiet" label="Revoke" onPress={() => revoke.mutate(id)} />
            )
          }
        />
      ))}
    </Card>
  );
}
